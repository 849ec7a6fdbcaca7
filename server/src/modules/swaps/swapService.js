import { eq } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { swapRequests } from '../../db/schema/swaps.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError } from '../../lib/errors.js';
import { broadcastToManagers, broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { lockRotaWeeks } from '../rota/rotaWeekLookup.js';
import { loadSwapSchedules, requireWorkableSwap } from './swapAssessment.js';
import { completeSwap, setSwapStatus } from './swapCompletion.js';
import { getSwap } from './swapLookup.js';
import { buildAwaitingMessages, buildClosedMessages, buildOfferMessages } from './swapMessages.js';
import { requireSwappableShifts, resolveProposal } from './swapProposal.js';
import { describeSwapShift } from './swapResponses.js';
import {
  getAllowedActions,
  isApprover,
  isExpired,
  isParticipant,
  listApprovalBranchIds,
  listOtherParticipantIds,
  listParticipantIds,
  listSwapShifts,
} from './swapRules.js';
import { attachCurrentShifts } from './swapShiftLookup.js';

const buildSnapshot = (shift) =>
  shift && { ...describeSwapShift(shift), branchId: shift.branchId, rotaWeekId: shift.rotaWeekId };

const isColleague = (actor, swap) => actor.membershipId === swap.toMembershipId;

/** Swaps that share a shift share its rota week, so this serialises them too. */
async function lockSwapResources(tx, swap) {
  await lockRotaWeeks(
    tx,
    listSwapShifts(swap).map((shift) => shift.rotaWeekId),
  );
  await lockMemberships(tx, listParticipantIds(swap));
}

function broadcastSwapChange(tx, swap) {
  // A pending claim hides its open shift from everyone else.
  if (swap.toMembershipId === null) broadcastToOrganisation(tx, swap.orgId, ['swaps']);
  else broadcastToManagers(tx, swap.orgId, ['swaps'], listParticipantIds(swap));
}

/** Rechecks a locked, active swap, and returns it with its current shifts and the participants' schedules. */
async function recheckSwap(tx, actor, storedSwap) {
  const swap = await attachCurrentShifts(tx, actor, storedSwap);
  requireSwappableShifts(tx, listSwapShifts(swap));
  const schedules = await loadSwapSchedules(tx, actor, swap);
  requireWorkableSwap(actor, swap, schedules);
  return { swap, schedules };
}

/** Completes a swap that its participants have agreed, or passes it to a manager where a branch now requires that. */
async function advanceAgreedSwap(tx, actor, { swap, schedules }) {
  const approvalBranchIds = listApprovalBranchIds(swap);
  if (approvalBranchIds.length === 0) return completeSwap(tx, actor, swap, schedules);

  await tx.db
    .update(swapRequests)
    .set({ status: 'awaiting_manager', approvalBranchIds })
    .where(eq(swapRequests.id, swap.id));
  const participantIds = listOtherParticipantIds(actor, swap);
  const managerIds = await listPermissionHolderIds(tx, actor, 'rota.edit', approvalBranchIds);
  const approverIds = managerIds.filter((id) => !participantIds.includes(id));
  return notifyMembers(tx, buildAwaitingMessages(swap, { participantIds, approverIds }));
}

/** Returns the id of the new swap. One for an open shift needs no colleague, so it advances at once. */
export function requestSwap(context, actor, terms) {
  return runTransaction(context, async (tx) => {
    await lockSwapResources(tx, await resolveProposal(tx, actor, terms));
    const proposal = await resolveProposal(tx, actor, terms);
    const [{ id }] = await tx.db
      .insert(swapRequests)
      .values({
        ...proposal,
        orgId: actor.orgId,
        fromShift: buildSnapshot(proposal.fromShift),
        toShift: buildSnapshot(proposal.toShift),
        status: 'offered',
        createdAt: tx.getCurrentTime(),
      })
      .returning({ id: swapRequests.id });

    const { swap, schedules } = await recheckSwap(tx, actor, await getSwap(tx, actor, id));
    if (swap.toMembershipId) await notifyMembers(tx, buildOfferMessages(swap));
    else await advanceAgreedSwap(tx, actor, { swap, schedules });
    broadcastSwapChange(tx, swap);
    return id;
  });
}

/**
 * Calls `applyAction(tx, swap)` with the swap locked.
 *
 * @param {object} action
 * @param {(actor: object, swap: object) => boolean} action.isPermitted False gives 403.
 * @param {string} action.flag A key of `getAllowedActions`. False gives 409.
 */
function runSwapAction(context, actor, swapId, { isPermitted, flag, applyAction }) {
  return runTransaction(context, async (tx) => {
    const unlockedSwap = await getSwap(tx, actor, swapId);
    if (!isPermitted(actor, unlockedSwap))
      throw createForbiddenError('Someone else has to answer this swap.');
    await lockSwapResources(tx, unlockedSwap);

    const swap = await getSwap(tx, actor, swapId);
    if (isExpired(swap))
      throw createConflictError(
        'swap_expired',
        'A shift in this swap has started or changed since it was offered.',
      );
    if (!getAllowedActions(actor, swap)[flag])
      throw createConflictError('swap_not_pending', "This swap isn't waiting for your answer.");
    await applyAction(tx, swap);
    broadcastSwapChange(tx, swap);
  });
}

async function closeSwap(tx, actor, swap, status) {
  await setSwapStatus(tx, swap, status);
  await notifyMembers(tx, buildClosedMessages(actor, swap, listOtherParticipantIds(actor, swap), status));
}

export function acceptSwap(context, actor, swapId) {
  return runSwapAction(context, actor, swapId, {
    isPermitted: isColleague,
    flag: 'canAccept',
    applyAction: async (tx, swap) => advanceAgreedSwap(tx, actor, await recheckSwap(tx, actor, swap)),
  });
}

export function approveSwap(context, actor, swapId) {
  return runSwapAction(context, actor, swapId, {
    isPermitted: isApprover,
    flag: 'canApprove',
    async applyAction(tx, storedSwap) {
      const { swap, schedules } = await recheckSwap(tx, actor, storedSwap);
      await completeSwap(tx, actor, swap, schedules);
    },
  });
}

export function declineSwap(context, actor, swapId) {
  return runSwapAction(context, actor, swapId, {
    isPermitted: (caller, swap) => isColleague(caller, swap) || isApprover(caller, swap),
    flag: 'canDecline',
    applyAction: (tx, swap) => closeSwap(tx, actor, swap, 'declined'),
  });
}

export function cancelSwap(context, actor, swapId) {
  return runSwapAction(context, actor, swapId, {
    isPermitted: isParticipant,
    flag: 'canCancel',
    applyAction: (tx, swap) => closeSwap(tx, actor, swap, 'cancelled'),
  });
}
