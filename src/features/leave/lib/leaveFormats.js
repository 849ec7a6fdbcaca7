import { formatDateRange } from '../../../lib/dateFormats';
import { formatDateAs } from '../../../lib/dates';
import { formatCount } from '../../../lib/numberFormats';

export const LEAVE_TYPE_OPTIONS = [
  { value: 'annual', label: 'Annual' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'other', label: 'Other' },
];

/** `StatusLabel` props by request status. */
export const LEAVE_STATUS_LABELS = {
  pending: { label: 'Pending', tone: 'warning' },
  proposed: { label: 'New dates', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const formatLeaveType = (type) =>
  `${LEAVE_TYPE_OPTIONS.find(({ value }) => value === type).label} leave`;

/** `2.5` or `−2.5`, with a true minus sign. */
export const formatFigure = (days) => String(days).replace('-', '−');

/** `1 day` or `−2.5 days` */
export const formatDays = (days) => `${days < 0 ? '−' : ''}${formatCount(Math.abs(days), 'day')}`;

/** `Apr 2026 – Mar 2027` or `Jan – Dec 2027` */
export function formatLeaveYear({ startDate, endDate }) {
  const isCalendarYear = formatDateAs(startDate, 'YYYY') === formatDateAs(endDate, 'YYYY');
  return `${formatDateAs(startDate, isCalendarYear ? 'MMM' : 'MMM YYYY')} – ${formatDateAs(endDate, 'MMM YYYY')}`;
}

/** `25 – 26 Feb`, or `25 – 26 Feb 2027` with `showsYear`. */
export function formatLeaveDates({ startDate, endDate }, { showsYear = false } = {}) {
  const datesText = formatDateRange(startDate, endDate);
  return showsYear ? `${datesText} ${formatDateAs(endDate, 'YYYY')}` : datesText;
}

/** Returns null for whole days. */
export function describeHalfDays({ startDate, endDate, halfStart, halfEnd }) {
  if (!halfStart && !halfEnd) return null;
  if (startDate === endDate) return halfStart ? 'Afternoon' : 'Morning';
  if (halfStart && halfEnd) return 'Midday to midday';
  return halfStart ? 'From midday' : 'Until midday';
}
