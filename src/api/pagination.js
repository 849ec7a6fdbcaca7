/** `useInfiniteQuery` options for a `{ items, nextCursor }` endpoint. `data` is the items of all loaded pages. */
export const PAGED_QUERY_OPTIONS = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
};
