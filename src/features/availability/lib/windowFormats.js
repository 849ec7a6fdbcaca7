import { formatTimeRange, WEEKDAYS } from '../../../lib/dateFormats';
import { formatList } from '../../../lib/textFormats';

const MIN_RANGE_LENGTH = 3;

/** `Every day`, `Every Monday`, `Mon – Fri` or `Mon, Wed and Sat`; `weekdays` is in ascending order. */
export function formatRecurrence(weekdays) {
  const days = weekdays.map((weekday) => WEEKDAYS[weekday - 1]);
  if (days.length === WEEKDAYS.length) return 'Every day';
  if (days.length === 1) return `Every ${days[0].name}`;
  const isRange = days.length >= MIN_RANGE_LENGTH && weekdays.at(-1) - weekdays[0] === days.length - 1;
  return isRange ? `${days[0].label} – ${days.at(-1).label}` : formatList(days.map(({ label }) => label));
}

/** `09:00 – 17:00`, `22:00 – 07:00 next day` or `All day` */
export function formatDailyWindow({ startTime, endTime }) {
  if (startTime === '00:00' && endTime === '00:00') return 'All day';
  return `${formatTimeRange({ startTime, endTime })}${endTime <= startTime ? ' next day' : ''}`;
}
