import { formatDate, formatDateWithYear } from './dateFormats';
import { countDaysBetween } from './dates';

const NAMES_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MAX_DAYS_WITHOUT_YEAR = 180;

/** `Today, 17:00`, `Fri 15 Jan, 09:00`, or for a distant date `15 Jan 2026, 09:00` */
export function formatRelativeDateTime({ date, time }, today) {
  const dayOffset = countDaysBetween(today, date);
  const formatAbsoluteDate = Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? formatDateWithYear : formatDate;
  return `${NAMES_BY_DAY_OFFSET[dayOffset] ?? formatAbsoluteDate(date)}, ${time}`;
}
