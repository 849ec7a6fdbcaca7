import { addDays } from '../../lib/dates.js';
import { formatTimeRange } from '../../lib/formatting.js';
import { doRangesOverlap, findLengthErrors, resolveShiftInstants } from '../shifts/shiftTimes.js';
import { convertItemToShift } from './patternItems.js';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function describeItem({ weekIndex, weekday, start, end }, weekCount) {
  const weekText = weekCount > 1 ? ` of week ${weekIndex + 1}` : '';
  return `${WEEKDAY_NAMES[weekday - 1]}${weekText}, ${formatTimeRange({ startTime: start, endTime: end })}`;
}

// UTC has no clock changes, so the result does not depend on the anchor week.
function buildNominalShift(item, anchorWeekStart) {
  const shift = convertItemToShift(item, addDays(anchorWeekStart, item.weekIndex * 7));
  return { ...shift, ...resolveShiftInstants(shift, 'UTC') };
}

function findShiftError(shift, earlierShifts) {
  const lengthErrors = findLengthErrors(shift);
  if (lengthErrors) return Object.values(lengthErrors)[0];
  const hasOverlap =
    shift.membershipId !== null &&
    earlierShifts.some((other) => other.membershipId === shift.membershipId && doRangesOverlap(shift, other));
  return hasOverlap ? 'That person already has a shift then.' : null;
}

/** Returns the field error of the first item that is outside the pattern, is not a valid shift or overlaps, or null. */
export function findItemErrors({ items, weekCount, anchorWeekStart }) {
  const earlierShifts = [];
  for (const [itemIndex, item] of items.entries()) {
    const shift = buildNominalShift(item, anchorWeekStart);
    const message =
      item.weekIndex < weekCount
        ? findShiftError(shift, earlierShifts)
        : `The pattern has no week ${item.weekIndex + 1}.`;
    if (message) return { [`items.${itemIndex}`]: `${describeItem(item, weekCount)}: ${message}` };
    earlierShifts.push(shift);
  }
  return null;
}
