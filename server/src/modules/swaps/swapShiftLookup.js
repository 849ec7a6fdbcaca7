// Published shifts with the branch details that a swap needs.
import { and, between, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../lib/errors.js';
import { getShiftColumns } from '../shifts/shiftLookup.js';

const MAX_OPEN_SHIFT_COUNT = 100;

const { id, orgId, branchId, membershipId, date, start } = publishedShifts;

const isOffered = sql`${id} = any(array(select shift_id from shift_offers where shift_offers.membership_id = ${sql.placeholder('membershipId')}))`;

const isAtBranchesInRange = and(
  sql`${branchId} = any(${sql.placeholder('branchIds')})`,
  between(date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
);

function buildShiftQuery(db, condition) {
  return db
    .select({
      ...getShiftColumns(publishedShifts),
      branchName: branches.name,
      swapNeedsApproval: branches.swapNeedsApproval,
      isOffered,
    })
    .from(publishedShifts)
    .innerJoin(branches, eq(branches.id, branchId))
    .where(condition)
    .orderBy(start, id);
}

const selectShift = defineStatement('select_swap_shift', (db) =>
  buildShiftQuery(db, and(eq(id, sql.placeholder('shiftId')), eq(orgId, sql.placeholder('orgId')))),
);

const selectBranchShifts = defineStatement('select_swap_branch_shifts', (db) =>
  buildShiftQuery(db, isAtBranchesInRange),
);

const selectOpenShifts = defineStatement('select_swap_open_shifts', (db) =>
  buildShiftQuery(
    db,
    and(isNull(membershipId), gt(start, sql.placeholder('currentTime')), or(isAtBranchesInRange, isOffered)),
  ).limit(MAX_OPEN_SHIFT_COUNT),
);

/** Throws 404 when the shift is not published in the actor's organisation. `isOffered` refers to the actor. */
export async function getSwapShift(context, actor, shiftId) {
  const [shift] = await selectShift(context, { ...actor, shiftId });
  if (!shift) throw createNotFoundError('shift');
  return shift;
}

export function listOwnBranchShifts(context, actor, { fromDate, toDate }) {
  return selectBranchShifts(context, { ...actor, fromDate, toDate });
}

/** Lists the next open shifts that are at the actor's branches or were offered to them. */
export function listOpenShifts(context, actor, fromDate) {
  return selectOpenShifts(context, {
    ...actor,
    fromDate,
    toDate: 'infinity',
    currentTime: context.getCurrentTime(),
  });
}

/** Replaces the snapshots of an active swap with the current shifts. */
export async function attachCurrentShifts(context, actor, swap) {
  return {
    ...swap,
    fromShift: swap.fromShiftId && (await getSwapShift(context, actor, swap.fromShiftId)),
    toShift: swap.toShiftId && (await getSwapShift(context, actor, swap.toShiftId)),
  };
}
