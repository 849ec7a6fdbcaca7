import { sumBy } from '../../lib/collections.js';
import { calculateShiftMinutes } from '../shifts/shiftTimes.js';

/** Keeps one row for each shift id, preferring the working copy. */
export function removeDuplicateCopies(shifts) {
  const workingIds = new Set(shifts.filter((shift) => !shift.isPublishedCopy).map(({ id }) => id));
  return shifts.filter((shift) => !shift.isPublishedCopy || !workingIds.has(shift.id));
}

/** Totals one member's shifts of one week. A null `thresholdMinutes` means that there is no overtime. */
export function calculatePlannedHours(weekShifts, thresholdMinutes) {
  const plannedMinutes = sumBy(weekShifts, calculateShiftMinutes);
  const overtimeMinutes = Math.max(0, plannedMinutes - (thresholdMinutes ?? Infinity));
  return { plannedMinutes, thresholdMinutes, overtimeMinutes };
}
