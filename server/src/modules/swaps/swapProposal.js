import { createConflictError, createForbiddenError, createValidationError } from '../../lib/errors.js';
import { getFirstName } from '../../lib/formatting.js';
import { getMember } from '../members/memberLookup.js';
import { listActiveSwaps } from './swapLookup.js';
import { isSwappable, isUnclaimed, listApprovalBranchIds, listSwapShifts } from './swapRules.js';
import { attachCurrentShifts } from './swapShiftLookup.js';

const TERM_FIELDS = ['fromMembershipId', 'fromShiftId', 'toMembershipId', 'toShiftId'];

export const canTakeShift = (actor, shift) => actor.branchIds.includes(shift.branchId) || shift.isOffered;

export function requireOwnShift(actor, shift) {
  if (shift.membershipId !== actor.membershipId) throw createForbiddenError("That isn't your shift.");
}

export function requireSwappableShifts(context, shifts) {
  if (!shifts.every((shift) => isSwappable(shift, context.getCurrentTime()))) {
    throw createConflictError('shift_started', "A shift can't be swapped or claimed once it has started.");
  }
}

async function requireEligibleColleague(context, actor, { toMembershipId, fromShift }) {
  const colleague = await getMember(context, actor, toMembershipId);
  const firstName = getFirstName(colleague.name);
  if (colleague.id === actor.membershipId)
    throw createValidationError({ toMembershipId: 'Choose a colleague.' });
  if (!colleague.branchIds.includes(fromShift.branchId)) {
    throw createConflictError(
      'colleague_unavailable',
      `${firstName} doesn't work at ${fromShift.branchName}.`,
    );
  }
  if (!colleague.userId)
    throw createConflictError(
      'colleague_unavailable',
      `${firstName} doesn't use the app, so ask your manager to move the shift.`,
    );
}

function requireAvailableShift(actor, { toShift, toMembershipId }) {
  // A claim that timed out can have been committed before it is sent again.
  if (toShift.membershipId === actor.membershipId)
    throw createConflictError('shift_already_owned', 'That shift is already yours.');
  // Checked before the branch, because a claim deletes the offers that gave members of other branches access.
  if (toShift.membershipId !== toMembershipId)
    throw createConflictError('shift_taken', 'Someone else has that shift now.');
  if (!canTakeShift(actor, toShift)) throw createForbiddenError("That isn't one of your branches.");
}

async function requireNoEarlierRequest(context, actor, swap) {
  const activeSwaps = await listActiveSwaps(context, actor.orgId);
  if (activeSwaps.some((activeSwap) => TERM_FIELDS.every((field) => activeSwap[field] === swap[field]))) {
    throw createConflictError('duplicate_swap', "You've already asked for this.");
  }
  if (!swap.toMembershipId && !isUnclaimed(swap.toShift, activeSwaps)) {
    throw createConflictError('shift_taken', 'Someone else has already claimed that shift.');
  }
}

/** Builds an unsaved swap from a `SwapBody`, with its current shifts, and checks that `actor` can request it. */
export async function resolveProposal(context, actor, terms) {
  const swap = await attachCurrentShifts(context, actor, { ...terms, fromMembershipId: actor.membershipId });
  const shifts = listSwapShifts(swap);
  if (swap.toShift) requireAvailableShift(actor, swap);
  if (swap.fromShift) requireOwnShift(actor, swap.fromShift);
  if (swap.toMembershipId) await requireEligibleColleague(context, actor, swap);
  requireSwappableShifts(context, shifts);
  await requireNoEarlierRequest(context, actor, swap);
  return { ...swap, approvalBranchIds: listApprovalBranchIds(swap) };
}
