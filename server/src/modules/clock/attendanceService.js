import { and, between, gt, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { publishedShifts } from '../../db/schema/rota.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';
import { groupBy } from '../../lib/collections.js';
import { addDays } from '../../lib/dates.js';
import { createForbiddenError } from '../../lib/errors.js';
import { hasPermission } from '../../lib/permissions.js';
import { toInstant, toLocalDate, toLocalDateTime } from '../../lib/timeZones.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { isAssigneeAway } from '../absences/absenceRules.js';
import { resolveBranchIds } from '../branches/branchLookup.js';
import { listMembersByIds } from '../members/memberLookup.js';
import { canViewTime } from '../timeEntries/entryAccess.js';
import { ATTENDANCE_STATUSES, getAttendance } from './attendance.js';

const isAtBranches = (table) => sql`${table.branchId} = any(${sql.placeholder('branchIds')})`;
const isFromYesterdayOrToday = (table) =>
  between(table.date, sql.placeholder('yesterday'), sql.placeholder('today'));

const selectShifts = defineStatement('select_attendance_shifts', (db) =>
  db
    .select()
    .from(publishedShifts)
    .where(
      and(
        isAtBranches(publishedShifts),
        isFromYesterdayOrToday(publishedShifts),
        isNotNull(publishedShifts.membershipId),
        gt(publishedShifts.end, sql.placeholder('dayStart')),
      ),
    )
    .orderBy(publishedShifts.start),
);

const selectEntries = defineStatement('select_attendance_entries', (db) =>
  db
    .select()
    .from(timeEntries)
    .where(
      and(
        isAtBranches(timeEntries),
        isNull(timeEntries.voidedAt),
        or(isFromYesterdayOrToday(timeEntries), sql`${timeEntries.status} = 'open'`),
      ),
    )
    .orderBy(timeEntries.clockIn),
);

/** Loads the shifts and entries that touch today, which includes last night's. */
async function loadDay(context, timezone, branchIds) {
  const today = toLocalDate(context.getCurrentTime(), timezone);
  const yesterday = addDays(today, -1);
  const dayStart = toInstant(today, '00:00', timezone);
  const shifts = await selectShifts(context, {
    branchIds,
    yesterday,
    today,
    dayStart: dayStart.toISOString(),
  });
  const entries = await selectEntries(context, { branchIds, yesterday, today });
  const absences = await listAbsences(context, {
    membershipIds: shifts.map((shift) => shift.membershipId),
    fromDate: yesterday,
    toDate: addDays(today, 1),
  });
  const shiftIds = new Set(shifts.map(({ id }) => id));

  return {
    shifts: shifts.filter((shift) => !isAssigneeAway(shift, absences)),
    entries: entries.filter(
      ({ clockOut, shiftId }) => clockOut === null || clockOut > dayStart || shiftIds.has(shiftId),
    ),
  };
}

function describeAttendance(actor, member, { status, since, lateMinutes, shift, entry }) {
  const { date, time } = toLocalDateTime(since, actor.organisation.timezone);
  return {
    membershipId: member.id,
    name: member.name,
    branchId: (entry ?? shift).branchId,
    status,
    since,
    sinceDate: date,
    sinceTime: time,
    lateMinutes,
    shift: shift ? { id: shift.id, startTime: shift.startTime, endTime: shift.endTime } : null,
    entryId: entry && canViewTime(actor, entry) ? entry.id : null,
  };
}

const compareAttendance = (first, second) =>
  ATTENDANCE_STATUSES.indexOf(first.status) - ATTENDANCE_STATUSES.indexOf(second.status) ||
  first.since - second.since ||
  first.name.localeCompare(second.name);

/** Lists everyone who is rostered or has clocked in today, at `branchId` or at all the actor's branches. */
export async function listAttendance(context, actor, branchId) {
  const branchIds = await resolveBranchIds(context, actor, branchId);
  if (!['time.approve', 'staff.view'].some((permission) => hasPermission(actor, permission))) {
    throw createForbiddenError();
  }
  const { shifts, entries } = await loadDay(context, actor.organisation.timezone, branchIds);
  const shiftsByMember = groupBy(shifts, (shift) => shift.membershipId);
  const entriesByMember = groupBy(entries, (entry) => entry.membershipId);
  const members = await listMembersByIds(context, actor.orgId, [
    ...shiftsByMember.keys(),
    ...entriesByMember.keys(),
  ]);

  return members
    .map((member) => {
      const day = {
        shifts: shiftsByMember.get(member.id) ?? [],
        entries: entriesByMember.get(member.id) ?? [],
      };
      return describeAttendance(actor, member, getAttendance(day, context.getCurrentTime()));
    })
    .sort(compareAttendance);
}
