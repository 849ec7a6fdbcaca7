const buildSourceKey = ({ date, startTime, endTime, membershipId, label }) =>
  `${date} ${startTime} ${endTime} ${membershipId ?? label}`;

/**
 * Lists the `items` that `existingShifts` does not contain yet. Each shift accounts for one item: the one
 * that it was created from, even after an edit, or else an identical one.
 */
export function listMissingItems(items, existingShifts) {
  const missingItems = items.map((item) => ({ ...item, sourceKey: buildSourceKey(item) }));

  for (const shift of existingShifts) {
    const itemIndex = [shift.sourceKey, buildSourceKey(shift)]
      .map((key) => missingItems.findIndex((item) => item.sourceKey === key))
      .find((index) => index >= 0);
    if (itemIndex !== undefined) missingItems.splice(itemIndex, 1);
  }
  return missingItems;
}
