import { WEEKDAYS } from './dateFormats';
import { formatList } from './textFormats';

const MIN_RANGE_LENGTH = 3;

/** `Every day`, `Every Monday`, `Mon – Fri` or `Mon, Wed and Sat`; `weekdays` is in ascending order. */
export function formatWeekdays(weekdays) {
  const days = weekdays.map((weekday) => WEEKDAYS[weekday - 1]);
  if (days.length === WEEKDAYS.length) return 'Every day';
  if (days.length === 1) return `Every ${days[0].name}`;
  const isRange = days.length >= MIN_RANGE_LENGTH && weekdays.at(-1) - weekdays[0] === days.length - 1;
  return isRange ? `${days[0].label} – ${days.at(-1).label}` : formatList(days.map(({ label }) => label));
}
