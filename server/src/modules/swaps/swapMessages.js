import { formatDate, formatTimeRange, getFirstName } from '../../lib/formatting.js';
import { listParticipantIds } from './swapRules.js';

const formatShift = (shift) => `${formatDate(shift.date)}, ${formatTimeRange(shift)}`;

/** `You take Wed 13 Jan, 09:00 – 17:00. Tom takes Thu 14 Jan, 12:00 – 20:00.` */
function formatTerms(swap, recipientId) {
  function formatReassignment(shift, membershipId, memberName) {
    if (!shift) return null;
    if (!membershipId) return `${formatShift(shift)} becomes an open shift.`;
    return `${membershipId === recipientId ? 'You take' : `${getFirstName(memberName)} takes`} ${formatShift(shift)}.`;
  }
  return [
    formatReassignment(swap.toShift, swap.fromMembershipId, swap.fromMemberName),
    formatReassignment(swap.fromShift, swap.toMembershipId, swap.toMemberName),
  ]
    .filter(Boolean)
    .join(' ');
}

const getSubject = (swap) => (swap.fromShift ? 'swap' : 'claim');

function buildMessages(
  swap,
  membershipIds,
  title,
  formatBody = (membershipId) => formatTerms(swap, membershipId),
) {
  return membershipIds.map((membershipId) => ({
    membershipId,
    kind: 'swap',
    title,
    body: formatBody(membershipId),
    path: `/swaps/${swap.id}`,
  }));
}

export function buildOfferMessages(swap) {
  const requestText = swap.toShift ? 'wants to swap shifts' : 'is offering you a shift';
  return buildMessages(swap, [swap.toMembershipId], `${getFirstName(swap.fromMemberName)} ${requestText}`);
}

export function buildAwaitingMessages(swap, { participantIds, approverIds }) {
  return [
    ...buildMessages(swap, participantIds, 'Swap accepted, waiting for a manager'),
    ...buildMessages(swap, approverIds, `A shift ${getSubject(swap)} needs your approval`),
  ];
}

export function buildDoneMessages(actor, swap, { participantIds, managerIds, shortfallWarnings }) {
  const verb = actor.membershipId === swap.toMembershipId ? 'accepted' : 'approved';
  const managerTitle =
    shortfallWarnings.length > 0
      ? 'A swap has left a gap in cover'
      : `${getFirstName(swap.fromMemberName)} has taken an open shift`;
  return [
    ...buildMessages(swap, participantIds, `${getFirstName(actor.name)} ${verb} your ${getSubject(swap)}`),
    ...buildMessages(swap, managerIds, managerTitle, (membershipId) =>
      [...shortfallWarnings, formatTerms(swap, membershipId)].join(' '),
    ),
  ];
}

/** @param {'declined' | 'cancelled'} status */
export function buildClosedMessages(actor, swap, participantIds, status) {
  const title = `${getFirstName(actor.name)} ${status} the ${getSubject(swap)}`;
  return buildMessages(
    swap,
    participantIds,
    title,
    () => `Nothing changes for ${formatShift(swap.fromShift ?? swap.toShift)}.`,
  );
}

/** For a swap that a change to its shifts or a member's removal has cancelled. */
export function buildVoidedMessages(swap) {
  const body = `The ${getSubject(swap)} for ${formatShift(swap.fromShift ?? swap.toShift)} can no longer go ahead.`;
  return buildMessages(
    swap,
    listParticipantIds(swap),
    `A ${getSubject(swap)} has been cancelled`,
    () => body,
  );
}
