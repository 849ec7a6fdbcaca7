import { formatDate, formatDateRange } from '../../../lib/dateFormats';
import { formatDateAs } from '../../../lib/dates';
import { formatCount } from '../../../lib/numberFormats';

/** `StatusLabel` props by episode status. */
export const EPISODE_STATUS_LABELS = {
  open: { label: 'Off sick', tone: 'brand' },
  ended: { label: 'Due back', tone: 'warning' },
  closed: { label: 'Returned', tone: 'success' },
};

/** `11 – 13 Jan`, with the year when it is not the current one, or `From Mon 11 Jan` with no end date. */
export function formatEpisodeDates({ startDate, endDate }, today) {
  if (!endDate) return `From ${formatDate(startDate)}`;
  const year = formatDateAs(endDate, 'YYYY');
  const datesText = formatDateRange(startDate, endDate);
  return today.startsWith(year) ? datesText : `${datesText} ${year}`;
}

export const formatSickDays = ({ days, endDate }) =>
  `${formatCount(days, 'working day')}${endDate ? '' : ' so far'}`;
