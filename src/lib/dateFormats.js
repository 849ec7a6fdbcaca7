import { formatDateAs } from './dates';

/** Options for the ISO weekdays. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({
    value: index + 1,
    name,
    label: name.slice(0, 3),
  }),
);

/** `Wed 13 Jan` */
export const formatDate = (date) => formatDateAs(date, 'ddd D MMM');

/** `Wednesday 13 January` */
export const formatLongDate = (date) => formatDateAs(date, 'dddd D MMMM');

/** `13 Jan 2027` */
export const formatDateWithYear = (date) => formatDateAs(date, 'D MMM YYYY');

/** `13 Jan`, `11 – 17 Jan` or `29 Mar – 4 Apr` */
export function formatDateRange(fromDate, toDate) {
  const endText = formatDateAs(toDate, 'D MMM');
  if (fromDate === toDate) return endText;
  const isSameMonth = formatDateAs(fromDate, 'YYYY-MM') === formatDateAs(toDate, 'YYYY-MM');
  return `${formatDateAs(fromDate, isSameMonth ? 'D' : 'D MMM')} – ${endText}`;
}

/** `09:00 – 17:00` */
export const formatTimeRange = ({ startTime, endTime }) => `${startTime} – ${endTime}`;
