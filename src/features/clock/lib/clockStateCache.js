import { createPersistedQueryOptions } from '../../../api/queryPersistence';
import { fetchClockState } from '../api/clockRequests';

const clockKeys = { getState: (membershipId) => ['clock', membershipId] };

/** The default for a state that has never loaded, so that a tap can still be recorded. */
export const EMPTY_CLOCK_STATE = { entries: [], shifts: [], branches: [] };

export const createClockStateQueryOptions = (membershipId) => ({
  ...createPersistedQueryOptions(['time', 'rota', 'organisation']),
  queryKey: clockKeys.getState(membershipId),
  queryFn: fetchClockState,
});

/** Has no effect on a loaded state. With `updatedAt: 0`, the empty state is stale and is not persisted. */
export function setFallbackClockState(queryClient, membershipId) {
  const queryKey = clockKeys.getState(membershipId);
  if (!queryClient.getQueryData(queryKey))
    queryClient.setQueryData(queryKey, EMPTY_CLOCK_STATE, { updatedAt: 0 });
}

/** Stores an acknowledged entry. A fetch in progress is cancelled, because it may predate the entry's change. */
export async function setCachedEntry(queryClient, membershipId, entry) {
  const queryKey = clockKeys.getState(membershipId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (state = EMPTY_CLOCK_STATE) => ({
    ...state,
    entries: [...state.entries.filter(({ id }) => id !== entry.id), entry],
  }));
}
