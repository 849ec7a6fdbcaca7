import { formatDateRange, formatDateWithYear } from '../../../lib/dateFormats';
import { addDays, addMonths, formatDateAs } from '../../../lib/dates';
import { formatCount, formatHoursMinutes, formatMoney } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';

/** `January 2027` for a calendar month, otherwise `4 – 10 Jan 2027` or `26 Dec 2026 – 25 Jan 2027`. */
export function formatPayPeriod({ startDate, endDate }) {
  const isCalendarMonth = startDate.endsWith('-01') && addMonths(startDate, 1) === addDays(endDate, 1);
  if (isCalendarMonth) return formatDateAs(startDate, 'MMMM YYYY');
  const endYear = formatDateAs(endDate, 'YYYY');
  if (startDate.startsWith(endYear)) return `${formatDateRange(startDate, endDate)} ${endYear}`;
  return `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`;
}

/** `£413.18`. Null `pence` means that the hourly rate is missing. */
export const formatPay = (pence, currency) =>
  pence === null ? 'No rate' : formatMoney(pence / 100, currency);

/** `6:10 overtime` with a no-break space, or null when there is none. */
export const describeOvertime = ({ overtimeMinutes }) =>
  overtimeMinutes > 0 ? `${formatHoursMinutes(overtimeMinutes)}\u00A0overtime` : null;

/** `2 leave days · 1 sick day`, leaving out what is zero or hidden. */
export function describeAbsence({ annualLeaveDays, unpaidLeaveDays, otherLeaveDays, sickDays }) {
  return joinDetails(
    annualLeaveDays > 0 && formatCount(annualLeaveDays, 'leave day'),
    unpaidLeaveDays > 0 && formatCount(unpaidLeaveDays, 'unpaid day'),
    otherLeaveDays > 0 && formatCount(otherLeaveDays, 'other day off', 'other days off'),
    sickDays > 0 && formatCount(sickDays, 'sick day'),
  );
}
