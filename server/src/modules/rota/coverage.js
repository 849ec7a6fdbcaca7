import { getWeekday } from '../../lib/dates.js';
import { isAssigneeAway } from '../absences/absenceRules.js';

/** An open shift, or one whose assignee is absent, is not cover. */
export const isCoveringShift = (shift, absences) =>
  shift.membershipId !== null && !isAssigneeAway(shift, absences);

/** Counts a branch's shifts that start on `date` against its `minCover`. */
export function calculateCoverage({ date, minCover, shifts, absences }) {
  const dayShifts = shifts.filter((shift) => shift.date === date);
  const assignedCount = dayShifts.filter((shift) => isCoveringShift(shift, absences)).length;
  const unfilledCount = dayShifts.length - assignedCount;
  const requiredCount = minCover[getWeekday(date)] ?? 0;
  return {
    assignedCount,
    requiredCount,
    unfilledCount,
    isGap: assignedCount < requiredCount || unfilledCount > 0,
  };
}
