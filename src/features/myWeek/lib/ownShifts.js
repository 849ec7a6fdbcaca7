import { formatDate, formatDateRange } from '../../../lib/dateFormats';
import { addDays, countDaysBetween, getWeekStart, MINUTE_MS } from '../../../lib/dates';
import { formatDuration } from '../../../lib/numberFormats';

const COUNTDOWN_MINUTES = 180;

/** Lists the running and future shifts that the member has not worked. `todayEntries` includes unsent ones. */
export function listUpcomingShifts(shifts, todayEntries, currentTime) {
  const isWorked = (shift) =>
    shift.workedMinutes !== null || todayEntries.some(({ shiftId }) => shiftId === shift.id);
  return shifts.filter((shift) => Date.parse(shift.end) > currentTime.instantMs && !isWorked(shift));
}

/** `Next shift · starts in 19 min` */
export function describeShiftStart(shift, currentTime) {
  const minutesUntilStart = Math.round((Date.parse(shift.start) - currentTime.instantMs) / MINUTE_MS);
  if (minutesUntilStart < 0) return `Started ${formatDuration(-minutesUntilStart)} ago`;
  if (minutesUntilStart === 0) return 'Your shift starts now';
  if (minutesUntilStart <= COUNTDOWN_MINUTES)
    return `Next shift · starts in ${formatDuration(minutesUntilStart)}`;
  const dayText =
    ['today', 'tomorrow'][countDaysBetween(currentTime.date, shift.date)] ?? formatDate(shift.date);
  return `Next shift · ${dayText}`;
}

/** Groups `shifts` into the current week, even when it is empty, and each later week that has any. */
export function groupShiftsByWeek(shifts, today) {
  const currentWeekStart = getWeekStart(today);
  const laterWeekStarts = shifts
    .map((shift) => getWeekStart(shift.date))
    .filter((weekStart) => weekStart > currentWeekStart);

  return [currentWeekStart, ...new Set(laterWeekStarts)].map((weekStart) => {
    const weekShifts = shifts.filter((shift) => getWeekStart(shift.date) === weekStart);
    const weekIndex = countDaysBetween(currentWeekStart, weekStart) / 7;
    return {
      title: ['This week', 'Next week'][weekIndex] ?? formatDateRange(weekStart, addDays(weekStart, 6)),
      shifts: weekShifts,
      plannedMinutes: weekShifts.reduce((sum, shift) => sum + shift.minutes, 0),
    };
  });
}

/** Returns the branch of more than half of `shifts`, or undefined. */
export function findUsualBranchId(shifts) {
  const countShiftsAt = (branchId) => shifts.filter((shift) => shift.branchId === branchId).length;
  return shifts.find(({ branchId }) => countShiftsAt(branchId) > shifts.length / 2)?.branchId;
}
