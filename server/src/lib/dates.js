// Calendar arithmetic on `YYYY-MM-DD` strings, which compare correctly with `<` and `>`.
import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(isoWeek);

const toDateString = (day) => day.toISOString().slice(0, 10);

export const addDays = (date, dayCount) => toDateString(dayjs.utc(date).add(dayCount, 'day'));

export const addMonths = (date, monthCount) => toDateString(dayjs.utc(date).add(monthCount, 'month'));

/** Returns `toDate` minus `fromDate` in days. */
export const countDaysBetween = (fromDate, toDate) => dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');

/** Returns 1 for Monday to 7 for Sunday. */
export const getWeekday = (date) => dayjs.utc(date).isoWeekday();

export const getWeekStart = (date) => addDays(date, 1 - getWeekday(date));

/** Lists the dates from `fromDate` to `toDate` inclusive. */
export function listDates(fromDate, toDate) {
  return Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) =>
    addDays(fromDate, index),
  );
}
