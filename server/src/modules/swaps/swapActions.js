import { PAGE_SIZE } from '../../db/pagination.js';
import { formatDate, getFirstName } from '../../lib/formatting.js';
import { hasPermission } from '../../lib/permissions.js';
import { listActiveSwaps } from './swapLookup.js';
import { getAllowedActions, getSwapKind, listSwapShifts } from './swapRules.js';

const TITLES_BY_KIND = {
  exchange: 'Shift swap',
  giveAway: 'Shift given away',
  openExchange: 'Swap for an open shift',
  claim: 'Open shift claimed',
};

function buildSwapAction(swap) {
  const [date] = listSwapShifts(swap)
    .map((shift) => shift.date)
    .sort();
  const firstNames = [swap.fromMemberName, swap.toMemberName].filter(Boolean).map(getFirstName);
  return {
    kind: 'swap',
    id: swap.id,
    title: TITLES_BY_KIND[getSwapKind(swap)],
    detail: `${firstNames.join(' and ')} · ${formatDate(date)}`,
    memberName: swap.fromMemberName,
    date,
    path: `/swaps/${swap.id}`,
    canApprove: true,
  };
}

/** Lists the swaps at `branchIds` that await the actor's approval. */
export async function listSwapActions(context, actor, branchIds) {
  if (!hasPermission(actor, 'rota.edit')) return [];
  const swaps = await listActiveSwaps(context, actor.orgId);
  return swaps
    .filter((swap) => swap.approvalBranchIds.some((branchId) => branchIds.includes(branchId)))
    .filter((swap) => getAllowedActions(actor, swap).canApprove)
    .slice(0, PAGE_SIZE)
    .map(buildSwapAction);
}
