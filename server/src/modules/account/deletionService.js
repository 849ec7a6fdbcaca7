import { and, eq, ne } from 'drizzle-orm';
import { authSessions } from '../../db/schema/auth.js';
import { joinCodes } from '../../db/schema/joinCodes.js';
import { memberships } from '../../db/schema/memberships.js';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError } from '../../lib/errors.js';
import { revokeAuthSessions } from '../auth/authSessionService.js';
import { canSignIn, lockMemberAndOwners } from '../members/ownerLocks.js';
import { applyRemoval } from '../members/removalService.js';
import { requireCurrentPassword } from './passwordService.js';
import { listCurrentMemberships, lockUser } from './userMemberships.js';

/** An organisation without an Owner cannot be administered, so no other login may have or gain access to it. */
async function closeOrganisation(tx, { id: ownerId, orgId }) {
  const otherMembers = await tx.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.orgId, orgId), ne(memberships.id, ownerId), ne(memberships.status, 'removed')));

  if (otherMembers.some(canSignIn)) {
    const [{ name }] = await tx.db.select().from(organisations).where(eq(organisations.id, orgId));
    throw createConflictError(
      'last_owner',
      `You're the only Owner of ${name}. In Team, first make someone else an Owner, or remove everyone who has an account.`,
    );
  }
  await tx.db.delete(joinCodes).where(eq(joinCodes.orgId, orgId));
  const applicants = otherMembers.filter(({ status }) => status === 'pending');
  for (const applicant of applicants) await applyRemoval(tx, applicant);
}

/** Deletes the login and its contact details. Each membership keeps its name and records for payroll. */
export async function deleteAccount(context, authSession, currentPassword, address) {
  await requireCurrentPassword(context, authSession, currentPassword, address);
  await runTransaction(context, async (tx) => {
    const user = await lockUser(tx, authSession.userId);
    for (const { id, orgId } of await listCurrentMemberships(tx, user.id)) {
      const member = await lockMemberAndOwners(tx, orgId, id);
      if (member.isLastOwner) await closeOrganisation(tx, member);
      await applyRemoval(tx, member);
    }
    await tx.db.update(memberships).set({ email: null, phone: null }).where(eq(memberships.userId, user.id));
    await revokeAuthSessions(tx, eq(authSessions.userId, user.id));
    await tx.db.delete(users).where(eq(users.id, user.id));
  });
}
