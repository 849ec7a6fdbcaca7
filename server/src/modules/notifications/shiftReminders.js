import { and, eq, getTableColumns, gt, gte, sql } from 'drizzle-orm';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { formatDate, formatTimeRange } from '../../lib/formatting.js';
import { addMinutes, toLocalDate } from '../../lib/timeZones.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { isAssigneeAway } from '../absences/absenceRules.js';
import { getPreferences } from './preferenceService.js';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 40;

const selectUpcomingShifts = defineStatement('select_reminder_shifts', (db) =>
  db
    .select({ ...getTableColumns(publishedShifts), branchName: branches.name })
    .from(publishedShifts)
    .innerJoin(branches, eq(branches.id, publishedShifts.branchId))
    .where(
      and(
        eq(publishedShifts.membershipId, sql.placeholder('membershipId')),
        // The date condition is redundant, but is the one that the index covers.
        gte(publishedShifts.date, sql.placeholder('fromDate')),
        gt(publishedShifts.start, sql.placeholder('earliestStart')),
      ),
    )
    .orderBy(publishedShifts.start)
    .limit(MAX_REMINDER_COUNT),
);

function buildReminder(shift, reminderMinutes) {
  return {
    remindAt: addMinutes(shift.start, -reminderMinutes),
    title: `Your shift starts at ${shift.startTime}`,
    body: `${formatDate(shift.date)}, ${formatTimeRange(shift)} at ${shift.branchName}`,
    path: `/shifts/${shift.id}`,
  };
}

/** Lists the future reminders that the actor's phone schedules. A shift during an absence has none. */
export async function listShiftReminders(context, { membershipId, organisation }) {
  const { reminderMinutes } = await getPreferences(context, membershipId);
  if (reminderMinutes === null) return [];

  const earliestStart = addMinutes(context.getCurrentTime(), reminderMinutes);
  const fromDate = toLocalDate(earliestStart, organisation.timezone);
  const shifts = await selectUpcomingShifts(context, {
    membershipId,
    fromDate,
    earliestStart: earliestStart.toISOString(),
  });
  if (shifts.length === 0) return [];

  const absences = await listAbsences(context, {
    membershipIds: [membershipId],
    fromDate,
    toDate: shifts.at(-1).date,
  });
  return shifts
    .filter((shift) => !isAssigneeAway(shift, absences))
    .map((shift) => buildReminder(shift, reminderMinutes));
}
