import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

const STORAGE_KEY = 'rotaloom.queryCache';
const RETENTION_MS = 21 * 24 * 60 * 60 * 1000;

// Increase when the shape of a persisted response changes; the stored cache is then discarded.
const CACHE_FORMAT_VERSION = '1';

// A failed refetch keeps its data, which is stored without the error.
function serializeCache(cache) {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Stores the queries that have `meta.isPersisted`. They all belong to the active membership. */
export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: RETENTION_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.isPersisted) && Date.now() - state.dataUpdatedAt < RETENTION_MS,
    },
  };
}

/** Returns the options that make a query readable offline after a cold start. */
export const createPersistedQueryOptions = (topics) => ({
  gcTime: Infinity,
  meta: { topics, isPersisted: true },
});

export function eraseQueryCache(queryClient) {
  queryClient.clear();
  return AsyncStorage.removeItem(STORAGE_KEY);
}
