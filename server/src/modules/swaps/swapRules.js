import { canDecideForMember, hasBranchPermission } from '../../lib/permissions.js';

export const PENDING_STATUSES = ['offered', 'awaiting_manager'];

export const isExpired = (swap) => PENDING_STATUSES.includes(swap.status) && !swap.isActive;

export const needsApproval = (swap) => swap.approvalBranchIds.length > 0;

export function getSwapKind({ fromShift, toShift, toMembershipId }) {
  if (toMembershipId) return toShift ? 'exchange' : 'giveAway';
  return fromShift ? 'openExchange' : 'claim';
}

export const listSwapShifts = (swap) => [swap.fromShift, swap.toShift].filter(Boolean);

export const listSwapBranchIds = (swap) => listSwapShifts(swap).map((shift) => shift.branchId);

/** `swap` holds its current shifts, because a snapshot has no `swapNeedsApproval`. */
export const listApprovalBranchIds = (swap) =>
  listSwapShifts(swap)
    .filter((shift) => shift.swapNeedsApproval)
    .map((shift) => shift.branchId);

export const listParticipantIds = (swap) => [swap.fromMembershipId, swap.toMembershipId].filter(Boolean);

export const involvesShift = (swap, shiftId) => listSwapShifts(swap).some(({ id }) => id === shiftId);

/** The first valid claim of an open shift wins, also while it awaits approval. */
export const isUnclaimed = (shift, activeSwaps) =>
  shift.membershipId === null && !activeSwaps.some((swap) => involvesShift(swap, shift.id));

/** Pairs each shift with its assignee after the swap. `membershipId` is null for a shift that becomes open. */
export function listReassignments(swap) {
  return [
    { shift: swap.toShift, membershipId: swap.fromMembershipId, releasedShiftId: swap.fromShift?.id },
    { shift: swap.fromShift, membershipId: swap.toMembershipId, releasedShiftId: swap.toShift?.id },
  ].filter(({ shift }) => shift);
}

export const isParticipant = (actor, swap) => listParticipantIds(swap).includes(actor.membershipId);

export const listOtherParticipantIds = (actor, swap) =>
  listParticipantIds(swap).filter((id) => id !== actor.membershipId);

export const isSwapManager = (actor, swap) =>
  hasBranchPermission(actor, 'rota.edit', listSwapBranchIds(swap));

/** The swap is the own request of both participants, so neither approves it unless they are an Owner. */
export function isApprover(actor, swap) {
  return listParticipantIds(swap).every((id) =>
    canDecideForMember(actor, 'rota.edit', { id, branchIds: swap.approvalBranchIds }),
  );
}

/** A shift can be swapped until it starts or someone clocks in for it. */
export const isSwappable = (shift, currentTime) => shift.start > currentTime && !shift.hasTimeEntry;

export function getAllowedActions(actor, swap) {
  const canAccept = swap.isActive && swap.status === 'offered' && actor.membershipId === swap.toMembershipId;
  const canApprove = swap.isActive && swap.status === 'awaiting_manager' && isApprover(actor, swap);
  return {
    canAccept,
    canApprove,
    canDecline: canAccept || canApprove,
    canCancel: swap.isActive && isParticipant(actor, swap) && !canAccept,
  };
}
