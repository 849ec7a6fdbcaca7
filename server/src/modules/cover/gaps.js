import { groupBy } from '../../lib/collections.js';
import { getWeekday, listDates } from '../../lib/dates.js';
import { formatTimeRange } from '../../lib/formatting.js';
import { addMinutes, countMinutesBetween, toLocalDateTime } from '../../lib/timeZones.js';
import { calculateCoverage } from '../rota/coverage.js';
import { doRangesOverlap, resolveShiftInstants } from '../shifts/shiftTimes.js';
import { trimElapsedTime } from './elapsedTime.js';
import { formatShortfall, listRemainingShortfalls, listShortfalls, providesRole } from './shortfalls.js';

/**
 * @typedef {object} Gap A need that one more person at work would meet or reduce.
 * @property {string} id Stable between requests.
 * @property {'shift' | 'shortfall' | 'headCount'} kind
 * @property {string} date
 * @property {Date} end
 * @property {string} title
 * @property {object} shift The unfilled shift, or the local values of a new shift that would fill the gap.
 * @property {boolean} [causesShortfall] For the kind `shift`.
 * @property {object} [coverage] The day's counts, for the kind `headCount`.
 */

const DEFAULT_TIMES = { startTime: '09:00', endTime: '17:00', breakMin: 30 };
const MAX_SUGGESTED_MINUTES = 12 * 60;
const MAX_SUGGESTED_MINUTES_WITHOUT_BREAK = 6 * 60;

/** An unfilled shift is named after the part of a shortfall that filling it would reduce. */
function describeShiftGap(shift, shortfalls) {
  const shortfall = shortfalls.find(
    (candidate) => doRangesOverlap(candidate, shift) && providesRole(shift, candidate.label),
  );
  if (!shortfall) {
    const title = `${shift.membershipId ? 'Cover needed' : 'Open shift'} ${formatTimeRange(shift)}`;
    return { title, causesShortfall: false };
  }
  const { startTime } = shift.start > shortfall.start ? shift : shortfall;
  const { endTime } = shift.end < shortfall.end ? shift : shortfall;
  return { title: formatShortfall({ ...shortfall, startTime, endTime }), causesShortfall: true };
}

function listShiftGaps({ fromDate, toDate }, unfilledShifts, shortfalls) {
  return unfilledShifts
    .filter(({ date }) => date >= fromDate && date <= toDate)
    .map((shift) => ({
      id: shift.id,
      kind: 'shift',
      date: shift.date,
      end: shift.end,
      shift,
      ...describeShiftGap(shift, shortfalls),
    }));
}

function suggestShortfallShift(shortfall, currentTime, timezone) {
  const { date, start, end, startTime, label } = trimElapsedTime(
    { ...shortfall, breakMin: 0 },
    currentTime,
    timezone,
  );
  const minutes = Math.min(countMinutesBetween(start, end), MAX_SUGGESTED_MINUTES);
  const endTime = toLocalDateTime(addMinutes(start, minutes), timezone).time;
  return {
    date,
    startTime,
    endTime,
    label,
    breakMin: minutes > MAX_SUGGESTED_MINUTES_WITHOUT_BREAK ? DEFAULT_TIMES.breakMin : 0,
  };
}

/** Lists the shortfalls that would remain with every unfilled shift filled. */
function listShortfallGaps({ timezone }, unfilledShifts, shortfalls, currentTime) {
  return shortfalls.flatMap((shortfall) =>
    listRemainingShortfalls(shortfall, unfilledShifts, timezone).map((remainder) => ({
      id: `${remainder.ruleId}_${remainder.start.getTime()}`,
      kind: 'shortfall',
      date: shortfall.date,
      end: remainder.end,
      title: formatShortfall(remainder),
      shift: suggestShortfallShift(remainder, currentTime, timezone),
    })),
  );
}

function findMostFrequentTimes(shifts) {
  const [largestGroup] = [...groupBy(shifts, formatTimeRange).values()].sort(
    (first, second) => second.length - first.length,
  );
  const { startTime, endTime, breakMin } = largestGroup?.[0] ?? DEFAULT_TIMES;
  return { startTime, endTime, breakMin };
}

/** Lists the days that would remain under `minCover` with every unfilled shift filled. */
function listHeadCountGaps({ branch, shifts, absences, fromDate, toDate, timezone }, currentTime) {
  const shiftsByDate = groupBy(shifts, (shift) => shift.date);
  return listDates(fromDate, toDate).flatMap((date) => {
    const dayShifts = shiftsByDate.get(date) ?? [];
    if (dayShifts.length >= (branch.minCover[getWeekday(date)] ?? 0)) return [];
    const coverage = calculateCoverage({ date, minCover: branch.minCover, shifts: dayShifts, absences });
    const times = { ...findMostFrequentTimes(dayShifts), date };
    const shift = { ...times, ...resolveShiftInstants(times, timezone), label: '' };
    return {
      id: `${branch.id}_${date}`,
      kind: 'headCount',
      date,
      end: shift.end,
      title: `${coverage.requiredCount - coverage.assignedCount} short`,
      shift: trimElapsedTime(shift, currentTime, timezone),
      coverage,
    };
  });
}

/**
 * Lists the gaps that have not ended by `currentTime`. A need that an unfilled shift explains is listed only as that shift.
 *
 * @param {import('./coverLookup.js').BranchCover} cover
 * @returns {Gap[]}
 */
export function listGaps(cover, currentTime) {
  const unfilledShifts = cover.shifts.filter((shift) => !shift.isCovering);
  const shortfalls = listShortfalls(cover);
  return [
    ...listShiftGaps(cover, unfilledShifts, shortfalls),
    ...listShortfallGaps(cover, unfilledShifts, shortfalls, currentTime),
    ...listHeadCountGaps(cover, currentTime),
  ].filter((gap) => gap.end > currentTime);
}
