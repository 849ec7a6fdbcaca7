import { formatTimeRange } from '../../../lib/dateFormats';
import { MINUTE_MS } from '../../../lib/dates';
import { formatDuration } from '../../../lib/numberFormats';

const DAY_MINUTES = 24 * 60;
const SUGGESTED_BREAK_MINUTES = 30;

const toEpochMinutes = (instant) => Math.floor(new Date(instant) / MINUTE_MS);

/** Truncates both instants to the minute, as the server does. Never negative. */
export const countElapsedMinutes = (start, end) => Math.max(0, toEpochMinutes(end) - toEpochMinutes(start));

/** `09:00 – 17:00`, or `From 09:00` while the entry is open. */
export const formatEntryRange = (times) =>
  times.endTime ? formatTimeRange(times) : `From ${times.startTime}`;

/** `30 min break` or `No break` */
export const formatBreakTotal = ({ breakMinutes }) =>
  breakMinutes > 0 ? `${formatDuration(breakMinutes)} break` : 'No break';

/** Converts `EntryTimes` to the fields of the entry form. */
export const toTypedTimes = ({ date, startTime, endTime, breaks }) => ({
  date,
  startTime,
  endTime,
  breaks: breaks.map((range) => ({ startTime: range.startTime, endTime: range.endTime })),
});

const parseTime = (time) => Date.parse(`1970-01-01T${time}:00Z`) / MINUTE_MS;
const formatTime = (minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

/** Suggests a first break near the middle of the typed times. Any other break starts empty. */
export function suggestBreak({ startTime, endTime, breaks }) {
  if (!startTime || !endTime || breaks.length > 0) return { startTime: null, endTime: null };
  const lengthMinutes = (parseTime(endTime) - parseTime(startTime) + DAY_MINUTES) % DAY_MINUTES;
  const middleMinutes = parseTime(startTime) + lengthMinutes / 2;
  const startMinutes = Math.floor(middleMinutes / SUGGESTED_BREAK_MINUTES) * SUGGESTED_BREAK_MINUTES;
  return { startTime: formatTime(startMinutes), endTime: formatTime(startMinutes + SUGGESTED_BREAK_MINUTES) };
}
