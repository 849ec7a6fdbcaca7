import { eq } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { memberships } from '../../db/schema/memberships.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createNotFoundError } from '../../lib/errors.js';
import { broadcastToManagers, broadcastToMembers } from '../liveUpdates/broadcasts.js';
import { endMembership } from '../members/removalService.js';
import { getProfile } from '../profile/profileService.js';
import { activateMembership, listCurrentMemberships, lockUser } from './userMemberships.js';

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
export function updateAccount(context, authSession, { name, email, phone }) {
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
      broadcastToManagers(tx, orgId, ['members'], [id]);
      broadcastToMembers(tx, [id], ['profile']);
    }
    return getProfile(tx, authSession);
  });
}

export function switchMembership(context, authSession, membershipId) {
  return runTransaction(context, async (tx) => {
    const membership = await getCurrentMembership(tx, authSession.userId, membershipId);
    return activateMembership(tx, authSession, membership.id);
  });
}

/** Ends the session's membership, or withdraws its join request. */
export function leaveOrganisation(context, authSession) {
  return runTransaction(context, async (tx) => {
    await endMembership(tx, await getCurrentMembership(tx, authSession.userId, authSession.membershipId));
    return activateMembership(tx, authSession, null);
  });
}
