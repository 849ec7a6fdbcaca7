import { formatDate, formatTimeRange } from '../../../lib/dateFormats';
import { getFirstName, joinDetails } from '../../../lib/textFormats';

export const STATUS_LABELS = {
  offered: { label: 'Offered', tone: 'warning' },
  awaiting_manager: { label: 'With manager', tone: 'warning' },
  done: { label: 'Done', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

/** Names a swap from the side of its participant `membershipId`. */
export function formatSwapTitle({ kind, fromMember, toMember }, membershipId) {
  if (kind === 'claim') return 'Open shift';
  if (kind === 'openExchange') return 'Swap for an open shift';
  const isRequester = fromMember.id === membershipId;
  const otherName = getFirstName((isRequester ? toMember : fromMember).name);
  if (kind === 'exchange') return `Swap with ${otherName}`;
  return isRequester ? `Shift for ${otherName}` : `Shift from ${otherName}`;
}

export function formatSwapDates({ fromShift, toShift }) {
  const [firstShift, secondShift] = [fromShift, toShift]
    .filter(Boolean)
    .sort((first, second) => first.start.localeCompare(second.start));
  if (!secondShift) return joinDetails(formatDate(firstShift.date), formatTimeRange(firstShift));
  return [...new Set([firstShift.date, secondShift.date])].map(formatDate).join(' and ');
}

/** Returns the `Banner` props for a swap's status and next step. */
export function describeSwapProgress({ status, fromMember, toMember, needsApproval, canAccept, canApprove }) {
  const nextStep = needsApproval ? 'it goes to a manager to approve.' : 'the rota changes straight away.';
  if (canAccept)
    return {
      title: `${getFirstName(fromMember.name)} is waiting for your answer.`,
      message: `If you accept, ${nextStep}`,
    };
  if (canApprove)
    return {
      title: 'Waiting for your approval.',
      message: 'If you approve, the rota changes straight away.',
    };
  if (status === 'offered')
    return { title: `Waiting for ${getFirstName(toMember.name)}.`, message: `If they accept, ${nextStep}` };
  return {
    awaiting_manager: {
      title: 'Waiting for a manager.',
      message: 'The rota stays as it is until they approve.',
    },
    done: { tone: 'success', title: 'All done.', message: 'The rota has been updated.' },
    declined: { tone: 'danger', title: 'Declined.', message: "The rota hasn't changed." },
    cancelled: { tone: 'neutral', title: 'Cancelled.', message: "This didn't go ahead." },
    expired: {
      tone: 'neutral',
      title: 'Expired.',
      message: 'A shift started or changed before this was agreed.',
    },
  }[status];
}

/** The toast after a swap was requested, accepted or approved. */
export function formatSwapOutcome({ status, kind, toMember }) {
  if (status === 'offered') return `Sent to ${getFirstName(toMember.name)}`;
  if (status === 'awaiting_manager') return 'Sent to a manager to approve';
  return kind === 'claim' ? 'Shift claimed' : 'Swap done';
}
