import { and, eq, ne } from 'drizzle-orm';
import { authSessions } from '../../db/schema/auth.js';
import { joinCodes } from '../../db/schema/joinCodes.js';
import { memberships } from '../../db/schema/memberships.js';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError } from '../../lib/errors.js';
import { revokeAuthSessions } from '../auth/authSessionService.js';
import { lockMemberAndOwners } from '../members/ownerLocks.js';
import { applyRemoval } from '../members/removalService.js';
import { requireCurrentPassword } from './passwordService.js';
import { listCurrentMemberships, lockUser } from './userMemberships.js';

/** Nobody can run an organisation after its last Owner, so it must have no active member and gain none. */
async function closeOrganisation(tx, { id: ownerId, orgId }) {
  const otherMembers = await tx.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.orgId, orgId), ne(memberships.id, ownerId), ne(memberships.status, 'removed')));

  if (otherMembers.some(({ status }) => status === 'active')) {
    const [{ name }] = await tx.db.select().from(organisations).where(eq(organisations.id, orgId));
    throw createConflictError(
      'last_owner',
      `You're the only Owner of ${name}. In Team, make someone else an Owner or remove everyone else first.`,
    );
  }
  await tx.db.delete(joinCodes).where(eq(joinCodes.orgId, orgId));
  for (const pendingMember of otherMembers) await applyRemoval(tx, pendingMember);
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
