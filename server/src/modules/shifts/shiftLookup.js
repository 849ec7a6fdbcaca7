// Shift queries that other modules share.
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { createNotFoundError } from '../../lib/errors.js';

/** The columns of `shifts` or `publishedShifts`, with `hasTimeEntry`. */
export function getShiftColumns(table) {
  const hasTimeEntry = sql`exists (select from time_entries where time_entries.shift_id = ${table}.id)`;
  return { ...getTableColumns(table), hasTimeEntry };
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
