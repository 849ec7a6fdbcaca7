import { addDays } from '../../lib/dates.js';
import { canDecideForMember } from '../../lib/permissions.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { getLeaveInterval } from '../absences/absenceRules.js';
import { BANK_HOLIDAY_YEARS } from '../bankHolidays/bankHolidays.js';
import { doRangesOverlap } from '../shifts/shiftTimes.js';
import { UNDECIDED_STATUSES } from './leaveStatuses.js';

/** Returns the `LeaveRange` that `request` reserves: the proposed one while a proposal is unanswered. */
export function getCurrentRange(request) {
  if (request.status !== 'proposed') {
    const { startDate, endDate, halfStart, halfEnd } = request;
    return { startDate, endDate, halfStart, halfEnd };
  }
  return {
    startDate: request.proposedStart,
    endDate: request.proposedEnd,
    halfStart: request.proposedHalfStart,
    halfEnd: request.proposedHalfEnd,
  };
}

export const doLeaveRangesOverlap = (first, second) =>
  doRangesOverlap(getLeaveInterval(first), getLeaveInterval(second));

export function containsRange(outerRange, innerRange) {
  const outer = getLeaveInterval(outerRange);
  const inner = getLeaveInterval(innerRange);
  return outer.start <= inner.start && inner.end <= outer.end;
}

export const isSameRange = (first, second) => containsRange(first, second) && containsRange(second, first);

/** Returns the 0 to 2 parts of `range` that lie outside an inclusive date range which overlaps it. */
export function subtractDates(range, fromDate, toDate) {
  return [
    { ...range, endDate: addDays(fromDate, -1), halfEnd: false },
    { ...range, startDate: addDays(toDate, 1), halfStart: false },
  ].filter(({ startDate, endDate }) => startDate <= endDate);
}

/** Returns the field errors of a range whose bank holidays are not bundled, or null. */
export function findHolidayDataErrors({ startDate, endDate }, holidayRegion) {
  if (holidayRegion === 'none') return null;
  const { firstYear, lastYear } = BANK_HOLIDAY_YEARS;
  if (endDate > `${lastYear}-12-31`) {
    return {
      endDate: `Bank holidays are only known to the end of ${lastYear}, so later leave can't be counted yet.`,
    };
  }
  if (startDate < `${firstYear}-01-01`) {
    return {
      startDate: `Bank holidays are only known from ${firstYear}, so earlier leave can't be counted.`,
    };
  }
  return null;
}

export function getAllowedActions(actor, member, request, currentTime) {
  const isOwn = actor.membershipId === member.id;
  const isApprover = canDecideForMember(actor, 'leave.approve', member);
  const isApproved = request.status === 'approved';
  const isUndecided = UNDECIDED_STATUSES.includes(request.status);
  const { date, time } = toLocalDateTime(currentTime, actor.organisation.timezone);
  const hasBegun = getLeaveInterval(request).start <= `${date}T${time}`;

  return {
    canDecide: isApprover && request.status === 'pending',
    canAnswer: isOwn && request.status === 'proposed',
    canCancel: isApprover ? isUndecided || isApproved : isOwn && (isUndecided || (isApproved && !hasBegun)),
    canShorten: isApprover && isApproved,
  };
}
