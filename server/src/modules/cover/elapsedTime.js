import { toInstant, toLocalDateTime } from '../../lib/timeZones.js';
import { calculateShiftMinutes } from '../shifts/shiftTimes.js';

const MIN_MINUTES_WITH_BREAK = 4 * 60;

/** Moves the start of a shift in progress to `currentTime`, so that its cover is not counted late from the original start. */
export function trimElapsedTime(shift, currentTime, timezone) {
  if (shift.start >= currentTime) return shift;
  const { date, time: startTime } = toLocalDateTime(currentTime, timezone);
  const remainder = { ...shift, date, startTime, start: toInstant(date, startTime, timezone) };
  return calculateShiftMinutes(remainder) >= MIN_MINUTES_WITH_BREAK
    ? remainder
    : { ...remainder, breakMin: 0 };
}
