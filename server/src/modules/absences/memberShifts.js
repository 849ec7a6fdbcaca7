import { and, between, eq } from 'drizzle-orm';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { addDays } from '../../lib/dates.js';
import { getShiftColumns } from '../shifts/shiftLookup.js';
import { isShiftDuringAbsence } from './absenceRules.js';

/** Lists a member's rows of `shifts` or `publishedShifts` in an inclusive date range, with `branchName`. */
export function listMemberShifts(context, table, membershipId, fromDate, toDate) {
  return context.db
    .select({ ...getShiftColumns(table), branchName: branches.name })
    .from(table)
    .innerJoin(branches, eq(branches.id, table.branchId))
    .where(and(eq(table.membershipId, membershipId), between(table.date, fromDate, toDate)))
    .orderBy(table.start);
}

export async function listRosteredDates(context, membershipId, fromDate, toDate) {
  const memberShifts = await listMemberShifts(context, publishedShifts, membershipId, fromDate, toDate);
  return memberShifts.map((shift) => shift.date);
}

/** Lists the shifts that approving `leave` would open, which can include a night shift of the previous date. */
export async function listShiftsToOpen(context, table, leave) {
  const { membershipId, startDate, endDate } = leave;
  const memberShifts = await listMemberShifts(context, table, membershipId, addDays(startDate, -1), endDate);
  return memberShifts.filter((shift) => !shift.hasTimeEntry && isShiftDuringAbsence(shift, leave));
}

/** Converts a row of `listMemberShifts` to `memberShiftSchema`. */
export const describeMemberShift = ({ id, date, startTime, endTime, label, branchName }) => ({
  id,
  date,
  startTime,
  endTime,
  label,
  branchName,
});
