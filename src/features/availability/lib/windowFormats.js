import { formatTimeRange } from '../../../lib/dateFormats';

/** `09:00 – 17:00`, `22:00 – 07:00 next day` or `All day` */
export function formatDailyWindow({ startTime, endTime }) {
  if (startTime === '00:00' && endTime === '00:00') return 'All day';
  return `${formatTimeRange({ startTime, endTime })}${endTime <= startTime ? ' next day' : ''}`;
}
