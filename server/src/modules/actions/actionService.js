import { getToday } from '../../lib/timeZones.js';
import { resolveBranchIds } from '../branches/branchLookup.js';
import { listGapActions } from '../cover/gapActions.js';
import { listExpenseActions } from '../expenses/expenseActions.js';
import { listLeaveActions } from '../leave/leaveActions.js';
import { listJoinRequestActions } from '../members/memberActions.js';
import { listSicknessActions } from '../sickness/sicknessActions.js';
import { listSwapActions } from '../swaps/swapActions.js';
import { listTimeActions } from '../timeEntries/timeActions.js';
import { sortByUrgency } from './actionOrder.js';

// Each source checks its own permission, and returns only what the actor can act on.
const ACTION_SOURCES = [
  listGapActions,
  listLeaveActions,
  listSwapActions,
  listJoinRequestActions,
  listTimeActions,
  listExpenseActions,
  listSicknessActions,
];

export async function listActions(context, actor, branchId) {
  const branchIds = await resolveBranchIds(context, actor, branchId);
  const itemLists = await Promise.all(
    ACTION_SOURCES.map((listItems) => listItems(context, actor, branchIds)),
  );
  return sortByUrgency(itemLists.flat(), getToday(context, actor.organisation));
}
