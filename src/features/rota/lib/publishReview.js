// The texts of the publish review.
import { formatTimeRange } from '../../../lib/dateFormats';
import { formatDateAs } from '../../../lib/dates';
import { formatCount } from '../../../lib/numberFormats';
import { formatList, joinDetails } from '../../../lib/textFormats';

const MAX_NAMED_MEMBER_COUNT = 8;

export function formatMemberNames(members) {
  const names = members.map(({ name }) => name).sort();
  const otherCount = names.length - MAX_NAMED_MEMBER_COUNT;
  return formatList(
    otherCount > 0 ? [...names.slice(0, MAX_NAMED_MEMBER_COUNT), formatCount(otherCount, 'other')] : names,
  );
}

function listEditDetails(before, after, getAssigneeName) {
  const previousValues = [
    before.membershipId !== after.membershipId && (before.membershipId ? getAssigneeName(before) : 'open'),
    before.date !== after.date && formatDateAs(before.date, 'dddd'),
    formatTimeRange(before) !== formatTimeRange(after) && formatTimeRange(before),
    before.breakMin !== after.breakMin && `${before.breakMin} min break`,
    before.label !== after.label && (before.label || 'no role'),
  ].filter(Boolean);
  return [
    previousValues.length > 0 && `Was ${previousValues.join(', ')}`,
    before.note !== after.note && 'Note changed',
  ];
}

function getChangeStatus({ before, after, isBlockedByTimeEntry }) {
  if (isBlockedByTimeEntry) return { label: 'Stays', tone: 'warning' };
  if (!before) return { label: 'New', tone: 'success' };
  return after ? { label: 'Changed', tone: 'info' } : { label: 'Deleted', tone: 'danger' };
}

/** Describes one item of a `DraftDiff`'s `changes`. */
export function describeChange(change, members) {
  const { before, after, isBlockedByTimeEntry } = change;
  const getAssigneeName = ({ membershipId }) =>
    members.find(({ id }) => id === membershipId)?.name ?? 'Open shift';
  const shift = isBlockedByTimeEntry ? before : (after ?? before);

  const lines = [joinDetails(formatTimeRange(shift), shift.label)];
  if (isBlockedByTimeEntry) lines.push("They've clocked in, so your change will be dropped.");
  else if (before && after) lines.push(joinDetails(...listEditDetails(before, after, getAssigneeName)));
  return {
    id: shift.id,
    date: shift.date,
    title: getAssigneeName(shift),
    lines,
    status: getChangeStatus(change),
  };
}

/** Lists the days that lack cover, each with its `reasons`. */
export function listGapDays(days, shortfalls) {
  const listReasons = ({ date, assignedCount, requiredCount, unfilledCount }) => [
    assignedCount < requiredCount && `${assignedCount} of ${formatCount(requiredCount, 'person', 'people')}`,
    unfilledCount > 0 && `${formatCount(unfilledCount, 'shift needs', 'shifts need')} cover`,
    ...shortfalls.filter((shortfall) => shortfall.date === date).map(({ message }) => message),
  ];
  return days
    .map((day) => ({ date: day.date, reasons: listReasons(day).filter(Boolean) }))
    .filter(({ reasons }) => reasons.length > 0);
}
