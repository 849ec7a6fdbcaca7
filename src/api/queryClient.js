import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/**
 * Refetches the queries that depend on any of `topics`. A query lists the kinds of data that it reads in
 * `meta.topics`; a mutation's `meta.topics`, or a socket event, lists the kinds that changed.
 */
export function invalidateTopics(queryClient, topics, options) {
  // A query that `setQueryData` created has no options yet, so its topics are unknown.
  const hasUnknownTopics = (query) => !query.meta && !query.options.queryFn;
  const predicate = (query) =>
    hasUnknownTopics(query) || topics.some((topic) => query.meta?.topics?.includes(topic));
  return queryClient.invalidateQueries({ predicate }, options);
}

export function createQueryClient() {
  // A 403 can mean that the member's role has changed or that they were removed.
  function refetchProfileIfForbidden(error) {
    if (error.status === 403) invalidateTopics(queryClient, ['profile']);
  }

  // A failure refetches too: a conflict means that the cache is stale, and a timed-out write may have committed.
  function invalidateMutationTopics(_data, error, _variables, _context, mutation) {
    if (error?.code !== 'offline') invalidateTopics(queryClient, mutation.meta?.topics ?? []);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (!query.meta?.topics?.includes('profile')) refetchProfileIfForbidden(error);
      },
    }),
    mutationCache: new MutationCache({
      onError: refetchProfileIfForbidden,
      onSettled: invalidateMutationTopics,
    }),
    // With `always`, an offline call fails immediately in `httpClient` instead of pausing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
