// The counterparts of `listCache.js` for queries that use `PAGED_QUERY_OPTIONS`.

const mapPageItems = (data, mapItems) =>
  data && {
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: mapItems(page.items, pageIndex) })),
  };

/** Adds `newItem` to the start of the list with exactly `queryKey`, unless the list already has it. */
export function prependPagedItem(queryClient, queryKey, newItem) {
  queryClient.setQueryData(queryKey, (data) => {
    const hasItem = data?.pages.some(({ items }) => items.some(({ id }) => id === newItem.id));
    return mapPageItems(data, (items, pageIndex) =>
      pageIndex === 0 && !hasItem ? [newItem, ...items] : items,
    );
  });
}

/** Applies `mapItem` to the items of every list whose key starts with `queryKey`. */
export function updatePagedItems(queryClient, queryKey, mapItem) {
  queryClient.setQueriesData({ queryKey }, (data) => mapPageItems(data, (items) => items.map(mapItem)));
}

/** Replaces the item in every list whose key starts with `queryKey`. */
export function replacePagedItem(queryClient, queryKey, savedItem) {
  updatePagedItems(queryClient, queryKey, (item) => (item.id === savedItem.id ? savedItem : item));
}

/** Removes the item from every list whose key starts with `queryKey`. */
export function removePagedItem(queryClient, queryKey, itemId) {
  queryClient.setQueriesData({ queryKey }, (data) =>
    mapPageItems(data, (items) => items.filter(({ id }) => id !== itemId)),
  );
}
