import { addDays } from '../../lib/dates.js';
import { formatCount, formatDate, formatDateRange, formatTimeRange } from '../../lib/formatting.js';
import { isBlockedByTimeEntry, listAffectedMembershipIds } from './draftDiff.js';

const describeShift = (shift) => `${formatDate(shift.date)}, ${formatTimeRange(shift)}`;

function describeChange({ before, after }, membershipId) {
  if (after?.membershipId !== membershipId) return `You no longer work ${describeShift(before)}.`;
  if (before?.membershipId !== membershipId) return `New shift: ${describeShift(after)}.`;
  if (describeShift(before) === describeShift(after)) return `New details for ${describeShift(after)}.`;
  return `${describeShift(before)} is now ${describeShift(after)}.`;
}

/** Lists those of `members` whom publishing `changes` notifies. A member without an account is excluded. */
export function listRecipients(changes, members) {
  const affectedIds = listAffectedMembershipIds(changes.filter((change) => !isBlockedByTimeEntry(change)));
  return members.filter(
    ({ id, userId, status }) => affectedIds.includes(id) && userId !== null && status === 'active',
  );
}

/** @param {object} rotaWeek The row as it was before publishing. */
export function buildPublishMessage({ rotaWeek, branch, workingShifts, changes, membershipId }) {
  const ownChanges = changes.filter((change) => listAffectedMembershipIds([change]).includes(membershipId));
  const weekText = formatDateRange(rotaWeek.weekStart, addDays(rotaWeek.weekStart, 6));
  const message = {
    membershipId,
    kind: 'rota',
    path: `/rota?branchId=${branch.id}&date=${rotaWeek.weekStart}`,
  };

  // Find cover publishes single shifts, so a draft week can contain a change to a published one.
  if (
    rotaWeek.status === 'draft' &&
    ownChanges.every(({ before }) => before?.membershipId !== membershipId)
  ) {
    const shiftCount = workingShifts.filter((shift) => shift.membershipId === membershipId).length;
    return {
      ...message,
      title: `Your rota for ${weekText} is ready`,
      body: `You have ${formatCount(shiftCount, 'shift')} at ${branch.name}.`,
    };
  }
  const body =
    ownChanges.length > 2
      ? `${ownChanges.length} of your shifts at ${branch.name} have changed.`
      : ownChanges.map((change) => describeChange(change, membershipId)).join(' ');
  return { ...message, title: `Your rota for ${weekText} has changed`, body };
}
