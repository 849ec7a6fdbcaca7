import { addDays } from '../../lib/dates.js';
import { formatHours } from '../../lib/formatting.js';
import { countMinutesBetween, toInstant } from '../../lib/timeZones.js';

const MAX_SHIFT_MINUTES = 16 * 60;

/** A shift whose `endTime` is before its `startTime` ends on the next day. */
export const getShiftEndDate = ({ date, startTime, endTime }) =>
  endTime < startTime ? addDays(date, 1) : date;

export function resolveShiftInstants(shift, timezone) {
  return {
    start: toInstant(shift.date, shift.startTime, timezone),
    end: toInstant(getShiftEndDate(shift), shift.endTime, timezone),
  };
}

/** Elapsed time less the break, so a clock change alters the length of a night shift. */
export const calculateShiftMinutes = ({ start, end, breakMin }) =>
  countMinutesBetween(start.valueOf(), end.valueOf()) - breakMin;

/** Touching ranges do not overlap. */
export const doRangesOverlap = (first, second) => first.start < second.end && second.start < first.end;

/** Returns the field errors of a shift whose length is not over 0 and at most 16 h, or null. */
export function findLengthErrors(shift) {
  const minutes = calculateShiftMinutes(shift);
  if (shift.end <= shift.start) return { endTime: 'The shift has to end after it starts.' };
  if (minutes <= 0) return { breakMin: 'The break has to be shorter than the shift.' };
  if (minutes > MAX_SHIFT_MINUTES) {
    return {
      endTime: `That is ${formatHours(minutes)}. A shift can be ${formatHours(MAX_SHIFT_MINUTES)} at most.`,
    };
  }
  return null;
}
