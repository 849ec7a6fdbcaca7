import { addMinutes, countMinutesBetween } from '../../lib/timeZones.js';

const EARLY_WINDOW_MINUTES = 3 * 60;
// The window while the member's previous shift is still running.
const HANDOVER_WINDOW_MINUTES = 30;

/** Adds `matchFrom`, the first instant at which a clock-in belongs to the shift. `shifts` are in time order. */
export function addMatchWindows(shifts) {
  return shifts.map((shift, index) => {
    const gapMinutes = index > 0 ? countMinutesBetween(shifts[index - 1].end, shift.start) : Infinity;
    const windowMinutes = Math.min(EARLY_WINDOW_MINUTES, Math.max(HANDOVER_WINDOW_MINUTES, gapMinutes));
    return { ...shift, matchFrom: addMinutes(shift.start, -windowMinutes) };
  });
}

/** Without `branchId`, a shift at any branch can match. */
export function matchShift(shifts, { clockIn, branchId }) {
  return addMatchWindows(shifts).findLast(
    (shift) =>
      shift.matchFrom <= clockIn && clockIn < shift.end && (!branchId || shift.branchId === branchId),
  );
}

/** Only the first entry of a shift can be late, so clocking in again after lunch is not. */
export function countLateMinutes(entry, shift, nearbyEntries) {
  if (!shift) return 0;
  const hasEarlierEntry = nearbyEntries.some(
    (other) =>
      other.id !== entry.id &&
      other.shiftId === shift.id &&
      other.clockOut !== null &&
      other.clockOut <= entry.clockIn,
  );
  return hasEarlierEntry ? 0 : Math.max(0, countMinutesBetween(shift.start, entry.clockIn));
}

/** Returns the `StoredTimes` of a shift worked exactly as planned, with its break in the middle. */
export function buildPlannedTimes({ start, end, breakMin }) {
  const breakStart = addMinutes(start, Math.floor((countMinutesBetween(start, end) - breakMin) / 2));
  const plannedBreak = {
    start: breakStart.toISOString(),
    end: addMinutes(breakStart, breakMin).toISOString(),
  };
  return { clockIn: start, clockOut: end, breaks: breakMin > 0 ? [plannedBreak] : [] };
}
