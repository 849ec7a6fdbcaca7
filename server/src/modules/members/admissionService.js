// The changes of membership status that a manager makes.
import { eq } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError } from '../../lib/errors.js';
import { getFirstName } from '../../lib/formatting.js';
import { broadcastToOrganisation, disconnectMembers } from '../liveUpdates/broadcasts.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { canGrantMembership, requireManageableMember } from './memberAccess.js';
import { lockMemberAndOwners } from './ownerLocks.js';
import { endMembership } from './removalService.js';

const STATUS_DESCRIPTIONS = {
  pending: 'is waiting to join',
  active: 'is already on the team',
  removed: 'is no longer on the team',
};

async function activateMembership(tx, member, actor) {
  await tx.db
    .update(memberships)
    .set({ status: 'active', removedAt: null, formerBranchIds: null })
    .where(eq(memberships.id, member.id));
  await notifyMembers(tx, [
    {
      membershipId: member.id,
      kind: 'team',
      title: `Welcome to ${actor.organisation.name}`,
      body: `${getFirstName(actor.name)} has added you to the team.`,
      path: '/my-week',
    },
  ]);
  disconnectMembers(tx, [member.id]);
  broadcastToOrganisation(tx, member.orgId, ['members']);
}

function restoreMembership(tx, member, actor) {
  if (!member.removedAt) {
    throw createConflictError(
      'never_admitted',
      `${member.name} was never on the team, so they need to ask to join again.`,
    );
  }
  if (!canGrantMembership(actor, member)) {
    throw createForbiddenError(
      `${member.name} also worked at a branch that isn't yours. Ask an Owner to reinstate them.`,
    );
  }
  return activateMembership(tx, member, actor);
}

function changeStatus(context, actor, membershipId, { expectedStatus, applyChange }) {
  return runTransaction(context, async (tx) => {
    const member = await lockMemberAndOwners(tx, actor.orgId, membershipId);
    requireManageableMember(actor, member);
    if (member.status !== expectedStatus) {
      throw createConflictError(
        'member_status_changed',
        `${member.name} ${STATUS_DESCRIPTIONS[member.status]}.`,
      );
    }
    await applyChange(tx, member, actor);
  });
}

export const admitMember = (context, actor, membershipId) =>
  changeStatus(context, actor, membershipId, { expectedStatus: 'pending', applyChange: activateMembership });

export const declineMember = (context, actor, membershipId) =>
  changeStatus(context, actor, membershipId, { expectedStatus: 'pending', applyChange: endMembership });

export const removeMember = (context, actor, membershipId) =>
  changeStatus(context, actor, membershipId, { expectedStatus: 'active', applyChange: endMembership });

export const reinstateMember = (context, actor, membershipId) =>
  changeStatus(context, actor, membershipId, { expectedStatus: 'removed', applyChange: restoreMembership });
