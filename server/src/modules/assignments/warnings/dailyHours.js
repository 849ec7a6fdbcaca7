import { sumBy } from '../../../lib/collections.js';
import { formatHours } from '../../../lib/formatting.js';
import { calculateShiftMinutes } from '../../shifts/shiftTimes.js';

export function checkDailyHours({ shift, otherShifts, limits, name }) {
  const dayMinutes = sumBy(
    [shift, ...otherShifts.filter(({ date }) => date === shift.date)],
    calculateShiftMinutes,
  );
  if (dayMinutes <= limits.maxDailyMinutes) return null;
  return {
    code: 'daily_hours',
    message: `Takes ${name} to ${formatHours(dayMinutes)} that day. The limit${limits.qualifier} is ${formatHours(limits.maxDailyMinutes)}.`,
  };
}
