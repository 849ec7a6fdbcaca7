// Calendar arithmetic on `YYYY-MM-DD` strings. Nothing here reads the phone's time zone.
import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(isoWeek);

export const MINUTE_MS = 60_000;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Formats `date` with a dayjs `template`. */
export const formatDateAs = (date, template) => dayjs.utc(date).format(template);

export const addDays = (date, dayCount) => dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);

export const addMonths = (date, monthCount) => dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);

/** Returns `toDate` minus `fromDate` in days. */
export const countDaysBetween = (fromDate, toDate) => dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');

/** Returns 1 for Monday to 7 for Sunday. */
export const getWeekday = (date) => dayjs.utc(date).isoWeekday();

export const getWeekStart = (date) => addDays(date, 1 - getWeekday(date));

/**
 * Converts an instant near the present to the organisation's local time.
 *
 * @param {string | number} instant
 * @param {{ from: string, offsetMinutes: number }[]} utcOffsets From the profile's organisation.
 */
export function toLocalDateTime(instant, utcOffsets) {
  const utcTime = dayjs.utc(instant);
  const { offsetMinutes } = utcOffsets.findLast(({ from }) => !utcTime.isBefore(from)) ?? utcOffsets[0];
  const localTime = utcTime.add(offsetMinutes, 'minute');
  return { date: localTime.format(DATE_FORMAT), time: localTime.format('HH:mm') };
}
