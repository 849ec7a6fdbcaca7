// The sentences about leave that users read.
import { formatCount, formatDateRange, getFirstName } from '../../lib/formatting.js';
import { getAbsentPart } from '../absences/absenceRules.js';
import { getCurrentRange } from './leaveRules.js';
import { formatLeaveYear } from './leaveYears.js';

export const LEAVE_TYPE_LABELS = { annual: 'Annual leave', unpaid: 'Unpaid leave', other: 'Other leave' };

const STATUS_CONFLICT_MESSAGES = {
  pending: 'This request is still waiting for a decision.',
  proposed: 'Other dates have already been proposed for this request.',
  approved: 'This request has already been approved.',
  declined: 'This request has already been declined.',
  cancelled: 'This request has been cancelled.',
};

export const describeStatusConflict = (request) => STATUS_CONFLICT_MESSAGES[request.status];

/** `15 – 19 Feb` or `15 Feb, morning` */
export function formatLeaveRange(range) {
  const datesText = formatDateRange(range.startDate, range.endDate);
  const part = range.startDate === range.endDate ? getAbsentPart(range, range.startDate) : 'day';
  return part === 'day' ? datesText : `${datesText}, ${part}`;
}

/** Builds a notification that opens `request`. The note and the reason stay off the lock screen. */
export function buildLeaveMessage(title, request) {
  const days = request.status === 'proposed' ? request.proposedDays : request.days;
  return {
    title,
    body: `${LEAVE_TYPE_LABELS[request.type]} · ${formatLeaveRange(getCurrentRange(request))} · ${formatCount(days, 'day')}`,
    path: `/leave/requests/${request.id}`,
  };
}

export function describeOverlap(actor, member, otherRequest) {
  const subject =
    actor.membershipId === member.id ? 'You already have' : `${getFirstName(member.name)} already has`;
  const noun = otherRequest.status === 'approved' ? 'leave booked' : 'a request';
  return `${subject} ${noun} for ${formatLeaveRange(getCurrentRange(otherRequest))}.`;
}

function describeRemainingDays({ leaveYear, remainingDays }, namesYear) {
  const yearText = namesYear ? ` for ${formatLeaveYear(leaveYear)}` : '';
  if (remainingDays === null) return `No allowance is set${yearText}.`;
  if (remainingDays < 0) return `Goes ${formatCount(-remainingDays, 'day')} over the allowance${yearText}.`;
  return `Leaves ${formatCount(remainingDays, 'day')}${yearText}.`;
}

/** Summarises `balances`, which are those of the leave years that a request touches, with it included. */
export function describeBalanceEffect(type, balances, today) {
  if (type !== 'annual') return { message: "Doesn't use the annual allowance.", isOverBalance: false };
  const namesYear = balances.some(
    ({ leaveYear }) => leaveYear.startDate > today || leaveYear.endDate < today,
  );
  return {
    message: balances.map((balance) => describeRemainingDays(balance, namesYear)).join(' '),
    isOverBalance: balances.some(({ remainingDays }) => remainingDays !== null && remainingDays < 0),
  };
}
