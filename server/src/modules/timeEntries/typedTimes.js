import { addDays } from '../../lib/dates.js';
import { createValidationError } from '../../lib/errors.js';
import { toInstant, toLocalDateTime } from '../../lib/timeZones.js';
import { doRangesOverlap } from '../shifts/shiftTimes.js';

function listInstants({ clockIn, clockOut, breaks }) {
  return [clockIn, clockOut, ...breaks.flatMap(({ start, end }) => [start, end])]
    .filter(Boolean)
    .map((instant) => new Date(instant));
}

function findBreakErrors(breaks, { clockIn, clockOut }) {
  const fieldErrors = {};
  breaks.forEach((range, index) => {
    const addError = (field, message) => {
      fieldErrors[`breaks.${index}.${field}`] = message;
    };
    if (range.start < clockIn || range.start >= clockOut)
      addError('startTime', 'Start the break during the shift.');
    else if (range.end < range.start) addError('endTime', 'End the break after it starts.');
    else if (range.end > clockOut) addError('endTime', 'End the break during the shift.');
    else if (breaks.slice(0, index).some((other) => doRangesOverlap(range, other)))
      addError('startTime', 'This overlaps another break.');
  });
  return fieldErrors;
}

/**
 * Converts `typedTimesSchema` to `StoredTimes`, or throws 400. A time that `storedTimes` already has keeps its
 * instant, because in the repeated hour of a clock change the local time alone is ambiguous.
 */
export function resolveTypedTimes(typedTimes, timezone, storedTimes) {
  const storedInstants = storedTimes ? listInstants(storedTimes) : [];
  function resolveTime(time) {
    const date = time < typedTimes.startTime ? addDays(typedTimes.date, 1) : typedTimes.date;
    const storedInstant = storedInstants.find((instant) => {
      const local = toLocalDateTime(instant, timezone);
      return local.date === date && local.time === time;
    });
    return storedInstant ?? toInstant(date, time, timezone);
  }

  const clockIn = resolveTime(typedTimes.startTime);
  const clockOut = resolveTime(typedTimes.endTime);
  if (clockOut <= clockIn) throw createValidationError({ endTime: 'Finish after the start time.' });

  const breaks = typedTimes.breaks.map(({ startTime, endTime }) => ({
    start: resolveTime(startTime),
    end: resolveTime(endTime),
  }));
  const breakErrors = findBreakErrors(breaks, { clockIn, clockOut });
  if (Object.keys(breakErrors).length > 0) throw createValidationError(breakErrors);

  return {
    clockIn,
    clockOut,
    breaks: breaks
      .sort((first, second) => first.start - second.start)
      .map(({ start, end }) => ({ start: start.toISOString(), end: end.toISOString() })),
  };
}

export function requirePastTimes({ clockOut }, currentTime) {
  if (clockOut > currentTime) throw createValidationError({ endTime: "That time hasn't happened yet." });
}
