import { formatHours } from '../../../lib/formatting.js';
import { calculateShiftMinutes } from '../../shifts/shiftTimes.js';

export function checkRestBreak({ shift, limits }) {
  const { maxMinutesWithoutBreak, minBreakMinutes, qualifier } = limits;
  if (calculateShiftMinutes(shift) <= maxMinutesWithoutBreak || shift.breakMin >= minBreakMinutes)
    return null;
  return {
    code: 'rest_break',
    message: `A shift over ${formatHours(maxMinutesWithoutBreak)} needs a ${minBreakMinutes} min break${qualifier}.`,
  };
}
