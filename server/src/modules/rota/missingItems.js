import { groupBy } from '../../lib/collections.js';

const buildSourceKey = ({ date, startTime, endTime, membershipId, label }) =>
  `${date} ${startTime} ${endTime} ${membershipId ?? label}`;

/**
 * Lists the `items` that `existingShifts` does not contain yet. Each shift accounts for one item: the one
 * that it was created from, even after an edit, or else an identical one.
 */
export function listMissingItems(items, existingShifts) {
  const keyedItems = items.map((item) => ({ ...item, sourceKey: buildSourceKey(item) }));
  const missingItemsByKey = groupBy(keyedItems, (item) => item.sourceKey);
  const removeItem = (sourceKey) => missingItemsByKey.get(sourceKey)?.shift();

  const unmatchedShifts = [];
  for (const shift of existingShifts) {
    if (!removeItem(shift.sourceKey)) unmatchedShifts.push(shift);
  }
  for (const shift of unmatchedShifts) removeItem(buildSourceKey(shift));
  return [...missingItemsByKey.values()].flat();
}
