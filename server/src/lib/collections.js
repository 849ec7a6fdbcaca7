/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** `items.flatMap(listValues)`, for hot paths: V8's own is several times slower than this loop. */
export function concatMap(items, listValues) {
  const values = [];
  for (const item of items) {
    for (const value of listValues(item)) values.push(value);
  }
  return values;
}
