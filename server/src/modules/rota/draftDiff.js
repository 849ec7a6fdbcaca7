const TIME_FIELDS = ['date', 'startTime', 'endTime'];
const COMPARED_FIELDS = [...TIME_FIELDS, 'membershipId', 'breakMin', 'label', 'note'];

const differsIn = (fields, before, after) => fields.some((field) => before[field] !== after[field]);

/**
 * Lists the differences between a week's two copies, in time order.
 *
 * @returns {{ before: object | null, after: object | null }[]} `before` is null for an added shift, and
 *   `after` for a deleted one.
 */
export function listDraftChanges(workingShifts, publishedShifts) {
  const publishedById = new Map(publishedShifts.map((shift) => [shift.id, shift]));
  const workingIds = new Set(workingShifts.map(({ id }) => id));
  const getStart = ({ before, after }) => (after ?? before).start;

  const additionsAndEdits = workingShifts
    .map((after) => ({ before: publishedById.get(after.id) ?? null, after }))
    .filter(({ before, after }) => !before || differsIn(COMPARED_FIELDS, before, after));
  const deletions = publishedShifts
    .filter(({ id }) => !workingIds.has(id))
    .map((before) => ({ before, after: null }));
  return [...additionsAndEdits, ...deletions].sort((first, second) => getStart(first) - getStart(second));
}

/** A shift with a time entry cannot be deleted or reassigned. */
export function isBlockedByTimeEntry({ before, after }) {
  return Boolean(before?.hasTimeEntry) && after?.membershipId !== before.membershipId;
}

/** A reassignment affects both members. */
export function listAffectedMembershipIds(changes) {
  return [
    ...new Set(changes.flatMap(({ before, after }) => [before?.membershipId, after?.membershipId])),
  ].filter(Boolean);
}

/** Returns the `previousTimes` to publish with a changed shift. */
export function getPreviousTimes({ before, after }) {
  if (before?.membershipId !== after.membershipId) return null;
  if (!differsIn(TIME_FIELDS, before, after)) return before.previousTimes;
  return { date: before.date, startTime: before.startTime, endTime: before.endTime };
}
