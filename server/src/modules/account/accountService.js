import { eq } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { memberships } from '../../db/schema/memberships.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createNotFoundError } from '../../lib/errors.js';
import { broadcastToMembers, broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { endMembership } from '../members/removalService.js';
import { getProfile } from '../profile/profileService.js';
import { requireCurrentPassword } from './passwordService.js';
import { listCurrentMemberships, lockUser, switchSessionMembership } from './userMemberships.js';

function createEmailTakenError() {
  const message = 'Another account uses that email.';
  return createConflictError('email_taken', message, { email: message });
}

async function getCurrentMembership(context, userId, membershipId) {
  const membership = (await listCurrentMemberships(context, userId)).find(({ id }) => id === membershipId);
  if (!membership) throw createNotFoundError('organisation');
  return membership;
}

/** The email, and a changed name, reach every current membership. The phone belongs to the active one alone. */
function saveAccount(context, authSession, { name, email, phone }) {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, authSession.userId);
    await mapConstraintErrors(tx.db.update(users).set({ name, email }).where(eq(users.id, user.id)), {
      users_email_unique: createEmailTakenError,
    });

    for (const { id, orgId } of await listCurrentMemberships(tx, user.id)) {
      await tx.db
        .update(memberships)
        .set({
          email,
          ...(name !== user.name && { name }),
          ...(id === authSession.membershipId && { phone }),
        })
        .where(eq(memberships.id, id));
      broadcastToOrganisation(tx, orgId, ['members']);
      broadcastToMembers(tx, [id], ['profile']);
    }
    return getProfile(tx, authSession);
  });
}

/** The email is the sign-in identifier, so changing it needs the password. */
export async function updateAccount(context, authSession, { currentPassword = '', ...values }, address) {
  const [user] = await context.db.select().from(users).where(eq(users.id, authSession.userId));
  if (values.email !== user?.email)
    await requireCurrentPassword(context, authSession, currentPassword, address);
  return saveAccount(context, authSession, values);
}

export function switchMembership(context, authSession, membershipId) {
  return runTransaction(context, async (tx) => {
    const membership = await getCurrentMembership(tx, authSession.userId, membershipId);
    return switchSessionMembership(tx, authSession, membership.id);
  });
}

/** Ends the session's membership, or withdraws its join request. */
export function leaveOrganisation(context, authSession) {
  return runTransaction(context, async (tx) => {
    await endMembership(tx, await getCurrentMembership(tx, authSession.userId, authSession.membershipId));
    return switchSessionMembership(tx, authSession, null);
  });
}
