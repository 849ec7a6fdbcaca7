import { WEEKDAYS } from '../../../lib/dateFormats';

/** `Mon – Fri` or `Mon, Wed, Sat`. `weekdays` is in ascending order. */
export function formatWeekdays(weekdays) {
  const labels = weekdays.map((weekday) => WEEKDAYS[weekday - 1].label);
  const isRange = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRange ? `${labels[0]} – ${labels.at(-1)}` : labels.join(', ');
}
