import { getAllowedActions, getSwapKind, isExpired, needsApproval } from './swapRules.js';

export function describeSwapShift({ id, date, startTime, endTime, start, end, label, branchName }) {
  return { id, date, startTime, endTime, start, end, label, branchName };
}

export function describeSwap(actor, swap) {
  return {
    id: swap.id,
    kind: getSwapKind(swap),
    status: isExpired(swap) ? 'expired' : swap.status,
    fromMember: { id: swap.fromMembershipId, name: swap.fromMemberName },
    toMember: swap.toMembershipId && { id: swap.toMembershipId, name: swap.toMemberName },
    fromShift: swap.fromShift && describeSwapShift(swap.fromShift),
    toShift: swap.toShift && describeSwapShift(swap.toShift),
    needsApproval: needsApproval(swap),
    createdAt: swap.createdAt,
    ...getAllowedActions(actor, swap),
  };
}
