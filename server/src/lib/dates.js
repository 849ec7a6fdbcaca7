// Calendar arithmetic on `YYYY-MM-DD` strings, which compare correctly with `<` and `>`.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// `Date` parses a date string as midnight UTC, where every day has this length.
const DAY_MS = 86_400_000;

const toDateString = (day) => day.toISOString().slice(0, 10);

export const addDays = (date, dayCount) => toDateString(new Date(Date.parse(date) + dayCount * DAY_MS));

export const addMonths = (date, monthCount) => toDateString(dayjs.utc(date).add(monthCount, 'month'));

/** Returns `toDate` minus `fromDate` in days. */
export const countDaysBetween = (fromDate, toDate) => (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

/** Returns 1 for Monday to 7 for Sunday. */
export const getWeekday = (date) => new Date(date).getUTCDay() || 7;

export const getWeekStart = (date) => addDays(date, 1 - getWeekday(date));

/** Lists the dates from `fromDate` to `toDate` inclusive. */
export function listDates(fromDate, toDate) {
  return Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) =>
    addDays(fromDate, index),
  );
}
