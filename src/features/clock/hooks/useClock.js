import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectIsClockQueueRestored } from '../../../store/clockQueueSlice';
import { useCurrentTime, useProfile } from '../../session';
import { createClockStateQueryOptions, EMPTY_CLOCK_STATE } from '../lib/clockStateCache';
import { projectEntries } from '../lib/projectEntries';
import { summarizeClock } from '../lib/summarizeClock';
import { useQueuedEvents } from './queueHooks';

/** The server's clock state with the unsent taps applied, as of the current minute. */
export function useClock() {
  const { branches, organisation } = useProfile();
  const { utcOffsets } = organisation;
  const currentTime = useCurrentTime();
  const { membershipId, waitingEvents, isDelayed } = useQueuedEvents();
  const query = useQuery(createClockStateQueryOptions(membershipId));
  const isRestored = useSelector(selectIsClockQueueRestored);

  const state = query.data ?? EMPTY_CLOCK_STATE;
  const entries = projectEntries(state.entries, waitingEvents, {
    utcOffsets,
    note: isDelayed ? 'Waiting to send' : 'Sending…',
  });
  return {
    ...summarizeClock({ entries, shifts: state.shifts }, { ...currentTime, utcOffsets }),
    query,
    waitingCount: waitingEvents.length,
    // Only the first request blocks the buttons, until it fails or `useClockQueueSync` sets an empty state.
    isLoading: !isRestored || (query.isPending && !query.isFetched),
    // A shift can be at a branch that is not one of the member's own.
    findBranch: (branchId) => [...branches, ...state.branches].find(({ id }) => id === branchId),
  };
}
