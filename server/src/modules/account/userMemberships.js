// A user's memberships across organisations. Joining, creating and password resets share these.
import { and, eq, ne } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { users } from '../../db/schema/users.js';
import { setActiveMembership } from '../auth/authSessionService.js';
import { createUnauthenticatedError } from '../auth/resolveAuthSession.js';
import { getProfile } from '../profile/profileService.js';

/** Serialises changes to one user's memberships and password, and returns the row. Take this lock first. */
export async function lockUser(tx, userId) {
  const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw createUnauthenticatedError();
  return user;
}

/** Lists the user's active and pending memberships, in the order in which to lock them. */
export function listCurrentMemberships(context, userId) {
  return context.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'removed')))
    .orderBy(memberships.orgId);
}

/** @param {{ orgId: string, roleId: string, branchIds: string[], status: string }} values */
export async function insertUserMembership(tx, user, values) {
  const createdAt = tx.getCurrentTime();
  const [membership] = await tx.db
    .insert(memberships)
    .values({
      ...values,
      userId: user.id,
      name: user.name,
      email: user.email,
      createdAt,
      linkedAt: createdAt,
    })
    .returning();
  return membership;
}

/** Switches the session to `membershipId`, or to no membership for null, and returns the new profile. */
export async function switchSessionMembership(tx, authSession, membershipId) {
  return getProfile(tx, await setActiveMembership(tx, authSession, membershipId));
}
