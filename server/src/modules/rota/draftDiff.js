const TIME_FIELDS = ['date', 'startTime', 'endTime'];
export const COMPARED_FIELDS = [...TIME_FIELDS, 'membershipId', 'breakMin', 'label', 'note'];

const hasChangedField = (fields, before, after) => fields.some((field) => before[field] !== after[field]);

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
    .filter(({ before, after }) => !before || hasChangedField(COMPARED_FIELDS, before, after));
  const deletions = publishedShifts
    .filter(({ id }) => !workingIds.has(id))
    .map((before) => ({ before, after: null }));
  return [...additionsAndEdits, ...deletions].sort((first, second) => getStart(first) - getStart(second));
}

/** A shift with a time entry cannot be deleted, reassigned or moved to another date. */
export function isBlockedByTimeEntry({ before, after }) {
  if (!before?.hasTimeEntry) return false;
  return !after || hasChangedField(['membershipId', 'date'], before, after);
}

/** Returns the working-copy row that reverts a change. */
export const buildRestoredShift = ({ before, after }) => ({
  ...before,
  version: (after?.version ?? 0) + 1,
  sourceKey: after?.sourceKey,
});

/** A reassignment affects both members. */
export function listAffectedMembershipIds(changes) {
  return [
    ...new Set(changes.flatMap(({ before, after }) => [before?.membershipId, after?.membershipId])),
  ].filter(Boolean);
}

/** Returns the `previousTimes` to publish with a changed shift. */
export function getPreviousTimes({ before, after }) {
  if (before?.membershipId !== after.membershipId) return null;
  if (!hasChangedField(TIME_FIELDS, before, after)) return before.previousTimes;
  return { date: before.date, startTime: before.startTime, endTime: before.endTime };
}
