import { formatDateRange } from '../../../lib/dateFormats';
import { addDays, addMonths, formatDateAs } from '../../../lib/dates';
import { formatHoursMinutes, formatMoney } from '../../../lib/numberFormats';

/** `January 2027` for a calendar month, otherwise `4 – 10 Jan 2027`. */
export function formatPayPeriod({ startDate, endDate }) {
  const isCalendarMonth = startDate.endsWith('-01') && addMonths(startDate, 1) === addDays(endDate, 1);
  if (isCalendarMonth) return formatDateAs(startDate, 'MMMM YYYY');
  return `${formatDateRange(startDate, endDate)} ${formatDateAs(endDate, 'YYYY')}`;
}

/** `£413.18`. Null `pence` means that the hourly rate is missing. */
export const formatPay = (pence, currency) =>
  pence === null ? 'No rate' : formatMoney(pence / 100, currency);

/** `6:10 overtime`, or null when there is none. */
export const describeOvertime = ({ overtimeMinutes }) =>
  overtimeMinutes > 0 ? `${formatHoursMinutes(overtimeMinutes)} overtime` : null;
