import { groupBy } from '../../lib/collections.js';
import { addDays, countDaysBetween, getWeekday } from '../../lib/dates.js';

/** Returns which of a pattern's weeks falls on `weekStart`. The cycle also extends before the anchor. */
export function getPatternWeekIndex({ anchorWeekStart, weekCount }, weekStart) {
  const weekOffset = countDaysBetween(anchorWeekStart, weekStart) / 7;
  return ((weekOffset % weekCount) + weekCount) % weekCount;
}

export function convertItemToShift({ weekday, start, end, breakMin, label, membershipId }, weekStart) {
  return {
    date: addDays(weekStart, weekday - 1),
    startTime: start,
    endTime: end,
    breakMin,
    label,
    membershipId,
  };
}

export function convertShiftToItem({ date, startTime, endTime, breakMin, label, membershipId }) {
  return {
    weekIndex: 0,
    weekday: getWeekday(date),
    start: startTime,
    end: endTime,
    breakMin,
    label,
    membershipId,
  };
}

/** Lists the dated shifts that `pattern` gives in `weekCount` weeks from `weekStart`. */
export function expandPattern(pattern, { weekStart, weekCount }) {
  const itemsByWeekIndex = groupBy(pattern.items, (item) => item.weekIndex);
  const targetWeekStarts = Array.from({ length: weekCount }, (_, weekOffset) =>
    addDays(weekStart, weekOffset * 7),
  );
  return targetWeekStarts.flatMap((targetWeekStart) => {
    const items = itemsByWeekIndex.get(getPatternWeekIndex(pattern, targetWeekStart)) ?? [];
    return items.map((item) => convertItemToShift(item, targetWeekStart));
  });
}
