// Shift queries that other modules share.
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { createNotFoundError } from '../../lib/errors.js';

/** The columns of `shifts` or `publishedShifts`, with `hasTimeEntry`. */
export function getShiftColumns(table) {
  // PostgreSQL can plan an `exists` here as a hash of the whole table. An aggregate always uses the index.
  const hasTimeEntry = sql`(select count(*) > 0 from time_entries where time_entries.shift_id = ${table}.id)`;
  return { ...getTableColumns(table), hasTimeEntry };
}

/** `getShiftColumns` without those that a rota week's response does not use. */
export function getDisplayedShiftColumns(table) {
  const { orgId, branchId, rotaWeekId, sourceKey, previousTimes, ...columns } = getShiftColumns(table);
  return columns;
}

async function getShift(context, actor, table, shiftId) {
  const [shift] = await context.db
    .select(getShiftColumns(table))
    .from(table)
    .where(and(eq(table.id, shiftId), eq(table.orgId, actor.orgId)));
  if (!shift) throw createNotFoundError('shift');
  return shift;
}

export const getWorkingShift = (context, actor, shiftId) => getShift(context, actor, shifts, shiftId);

export const getPublishedShift = (context, actor, shiftId) =>
  getShift(context, actor, publishedShifts, shiftId);
