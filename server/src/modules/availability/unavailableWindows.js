import { addDays, getWeekday, listDates } from '../../lib/dates.js';
import { getWindowEndDate } from '../assignments/dailyWindows.js';
import { doRangesOverlap, getShiftEndDate } from '../shifts/shiftTimes.js';

const appliesOnDate = ({ weekdays, startDate, endDate }, date) =>
  weekdays ? weekdays.includes(getWeekday(date)) : startDate <= date && date <= endDate;

const toLocalRange = (window) => ({
  start: `${window.date}T${window.startTime}`,
  end: `${getWindowEndDate(window)}T${window.endTime}`,
});

export const isAllDay = ({ startTime, endTime }) => startTime === '00:00' && endTime === '00:00';

/** Expands `periods` to one window for each date from `fromDate` to `toDate` on which they apply. */
export function listUnavailableWindows(periods, fromDate, toDate) {
  return listDates(fromDate, toDate).flatMap((date) =>
    periods
      .filter((period) => appliesOnDate(period, date))
      .map((period) => ({
        membershipId: period.membershipId,
        date,
        startTime: period.startTime,
        endTime: period.endTime,
        isAllDay: isAllDay(period),
      })),
  );
}

/** Returns the first window of `periods` that overlaps `shift`, including one from the previous night. */
export function findOverlappingWindow(periods, shift) {
  if (periods.length === 0) return undefined;
  return listUnavailableWindows(periods, addDays(shift.date, -1), getShiftEndDate(shift)).find((window) =>
    doRangesOverlap(toLocalRange(window), toLocalRange(shift)),
  );
}
