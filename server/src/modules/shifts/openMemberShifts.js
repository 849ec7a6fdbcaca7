import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { getShiftColumns } from './shiftLookup.js';

/**
 * Unassigns the member's shifts that have no time entry, in each copy by its own assignee.
 * The caller holds the membership lock.
 *
 * @param {{ fromDate: string, isAffected: (shift: object) => boolean }} filter
 */
export async function openMemberShifts(tx, member, { fromDate, isAffected }) {
  async function openShiftsIn(table, additionalValues) {
    const rows = await tx.db
      .select(getShiftColumns(table))
      .from(table)
      .where(and(eq(table.membershipId, member.id), gte(table.date, fromDate)));
    const shiftIds = rows.filter((shift) => !shift.hasTimeEntry && isAffected(shift)).map(({ id }) => id);
    await tx.db
      .update(table)
      .set({ membershipId: null, ...additionalValues })
      .where(inArray(table.id, shiftIds));
  }

  await openShiftsIn(shifts, { version: sql`${shifts.version} + 1` });
  await openShiftsIn(publishedShifts, { previousTimes: null });
  broadcastToOrganisation(tx, member.orgId, ['rota']);
}
