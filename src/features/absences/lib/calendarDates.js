import { addDays, addMonths, countDaysBetween, formatDateAs } from '../../../lib/dates';

export const getMonthStart = (date) => formatDateAs(date, 'YYYY-MM-01');

export function listMonthDates(monthStart) {
  const length = countDaysBetween(monthStart, addMonths(monthStart, 1));
  return Array.from({ length }, (_, index) => addDays(monthStart, index));
}

/** A later `date` extends a single selected date to a range. Any other press starts a new selection. */
export function selectRangeDate({ startDate, endDate }, date) {
  const isExtending = startDate !== null && startDate === endDate && date > startDate;
  return { startDate: isExtending ? startDate : date, endDate: date };
}
