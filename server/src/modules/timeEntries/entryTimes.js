import { sumBy } from '../../lib/collections.js';
import { countMinutesBetween } from '../../lib/timeZones.js';
import { doRangesOverlap } from '../shifts/shiftTimes.js';

/**
 * @typedef {object} StoredTimes The times of an entry. In a JSON column every instant is an ISO string.
 * @property {Date | string} clockIn
 * @property {Date | string | null} clockOut
 * @property {{ start: string, end: string | null }[]} breaks
 */

/** An entry that has been open for this long counts as a forgotten clock-out. */
export const FORGOTTEN_CLOCK_OUT_MINUTES = 14 * 60;

const countElapsedMinutes = (start, end) => (end ? countMinutesBetween(new Date(start), new Date(end)) : 0);

/** @returns {StoredTimes} */
export const pickTimes = ({ clockIn, clockOut, breaks }) => ({ clockIn, clockOut, breaks });

/** A running break counts 0. */
export const countBreakMinutes = ({ breaks }) =>
  sumBy(breaks, ({ start, end }) => countElapsedMinutes(start, end));

/** An open entry counts 0. */
export const countWorkedMinutes = (times) =>
  times.clockOut ? countElapsedMinutes(times.clockIn, times.clockOut) - countBreakMinutes(times) : 0;

const toRange = ({ clockIn, clockOut }) => ({ start: clockIn, end: clockOut ?? Infinity });

/** Returns another of `entries` that shares at least one minute with `entry`. */
export function findOverlappingEntry(entry, entries) {
  const hasDuration = ({ start, end }) => start < end;
  if (!hasDuration(toRange(entry))) return undefined;
  return entries.find(
    (other) =>
      other.id !== entry.id && hasDuration(toRange(other)) && doRangesOverlap(toRange(entry), toRange(other)),
  );
}

/** Closes an entry at `clockOut`, which ends a running break and discards any break time after it. */
export function closeTimes({ clockIn, breaks }, clockOut) {
  const limit = clockOut.toISOString();
  return {
    clockIn,
    clockOut,
    breaks: breaks
      .filter(({ start }) => start < limit)
      .map(({ start, end }) => ({ start, end: end !== null && end < limit ? end : limit })),
  };
}
