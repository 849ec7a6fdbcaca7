import { addDays, getWeekStart } from '../../../lib/dates.js';
import { formatHours } from '../../../lib/formatting.js';
import { countMinutesBetween, toInstant } from '../../../lib/timeZones.js';
import { doRangesOverlap } from '../../shifts/shiftTimes.js';

const MIN_WEEKLY_REST_MINUTES = 24 * 60;

/** Requires one unbroken rest period between Monday 00:00 and Sunday 24:00. */
export function checkWeeklyRest({ schedule, shift, otherShifts, name }) {
  const { timezone } = schedule.organisation;
  const weekStart = getWeekStart(shift.date);
  const week = {
    start: toInstant(weekStart, '00:00', timezone),
    end: toInstant(addDays(weekStart, 7), '00:00', timezone),
  };
  const weekShifts = [shift, ...otherShifts]
    .filter((weekShift) => doRangesOverlap(weekShift, week))
    .sort((first, second) => first.start - second.start);

  const restStarts = [week.start, ...weekShifts.map(({ end }) => end)];
  const restEnds = [...weekShifts.map(({ start }) => start), week.end];
  const hasRest = restStarts.some(
    (start, index) => countMinutesBetween(start, restEnds[index]) >= MIN_WEEKLY_REST_MINUTES,
  );
  if (hasRest) return null;
  return {
    code: 'weekly_rest',
    message: `Leaves ${name} without ${formatHours(MIN_WEEKLY_REST_MINUTES)} off in a row this week.`,
  };
}
