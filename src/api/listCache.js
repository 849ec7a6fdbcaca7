// Applies the result of a mutation to a cached array, so that a list changes before its refetch completes.

export function saveListItem(queryClient, queryKey, savedItem) {
  queryClient.setQueryData(queryKey, (items) =>
    items?.some(({ id }) => id === savedItem.id)
      ? items.map((item) => (item.id === savedItem.id ? savedItem : item))
      : items?.concat(savedItem),
  );
}

export function removeListItem(queryClient, queryKey, itemId) {
  queryClient.setQueryData(queryKey, (items) => items?.filter(({ id }) => id !== itemId));
}
