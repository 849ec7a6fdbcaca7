// Formats values inside the messages and notifications that users read.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** `Wed 13 Jan` */
export const formatDate = (date) => dayjs.utc(date).format('ddd D MMM');

/** `13 Jan`, `11 – 17 Jan` or `29 Mar – 4 Apr` */
export function formatDateRange(fromDate, toDate) {
  const endText = dayjs.utc(toDate).format('D MMM');
  if (fromDate === toDate) return endText;
  const isSameMonth = dayjs.utc(fromDate).isSame(dayjs.utc(toDate), 'month');
  return `${dayjs.utc(fromDate).format(isSameMonth ? 'D' : 'D MMM')} – ${endText}`;
}

/** `09:00 – 17:00` */
export const formatTimeRange = ({ startTime, endTime }) => `${startTime} – ${endTime}`;

/** `1 shift` or `3 shifts` */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

export const getFirstName = (name) => name.split(' ')[0];

/** `37.5 h` */
export const formatHours = (minutes) => `${Number((minutes / 60).toFixed(2))} h`;
