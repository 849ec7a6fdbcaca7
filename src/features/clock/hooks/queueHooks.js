import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useIsOnline } from '../../../api/connectivity';
import { selectClockEvents } from '../../../store/clockQueueSlice';
import { useProfile } from '../../session';
import { createClockStateQueryOptions, setFallbackClockState } from '../lib/clockStateCache';
import { createClockQueue } from '../lib/createClockQueue';
import { groupFailedEvents } from '../lib/groupFailedEvents';
import { startRetryLoop } from '../lib/startRetryLoop';

// A clock-in that has waited this long for its position or reason is sent without it.
const INPUT_TIMEOUT_MS = 5 * 60_000;
const FLUSH_TIMEOUT_MS = 5000;
// The longest that the buttons wait for a clock state that has never loaded.
const INITIAL_STATE_TIMEOUT_MS = 2000;

const queuesByStore = new WeakMap();

function getClockQueue(store, queryClient) {
  if (!queuesByStore.has(store)) queuesByStore.set(store, createClockQueue(store, queryClient));
  return queuesByStore.get(store);
}

export const useClockQueue = () => getClockQueue(useStore(), useQueryClient());

/** Returns the events of the active membership, if there is one. */
export function useQueuedEvents() {
  const membershipId = useProfile().membership?.id;
  const isOnline = useIsOnline();
  const events = useSelector(selectClockEvents).filter((event) => event.membershipId === membershipId);
  const waitingEvents = events.filter(({ refusal }) => !refusal);
  return {
    membershipId,
    waitingEvents,
    failedEvents: events.filter(({ refusal }) => refusal),
    incompleteEvent: waitingEvents.find(({ pendingInput }) => pendingInput),
    // False during a normal first attempt, so that no notice flashes after each tap.
    isDelayed: waitingEvents.some((event) => event.isDelayed || event.offline || !isOnline),
  };
}

/** Lists the refused taps by entry, each with the function that discards them. */
export function useFailedEntries() {
  const { utcOffsets } = useProfile().organisation;
  const queue = useClockQueue();
  return groupFailedEvents(useQueuedEvents().failedEvents, utcOffsets).map((group) => ({
    ...group,
    discardTaps: () => queue.discardEvents(group.taps),
  }));
}

/** Sends the active membership's queue, and keeps its clock state cached for an offline cold start. */
export function useClockQueueSync() {
  const queryClient = useQueryClient();
  const queue = useClockQueue();
  const isOnline = useIsOnline();
  const { membershipId, waitingEvents, incompleteEvent } = useQueuedEvents();
  const lastEventId = waitingEvents.at(-1)?.eventId;
  const incompleteEventId = incompleteEvent?.eventId;
  useQuery(createClockStateQueryOptions(membershipId));

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setFallbackClockState(queryClient, membershipId),
      INITIAL_STATE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [queryClient, membershipId]);

  useEffect(() => {
    if (!lastEventId || !isOnline) return undefined;
    return startRetryLoop(() => queue.sendEvents(membershipId));
  }, [queue, membershipId, isOnline, lastEventId, incompleteEventId]);

  useEffect(() => {
    if (!incompleteEventId) return undefined;
    const timeoutId = setTimeout(() => queue.completeEvent(incompleteEventId), INPUT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [queue, incompleteEventId]);
}

/** Returns the function to await before leaving a membership. It never rejects; unsent events stay stored. */
export function useFlushClockQueue() {
  const queue = useClockQueue();
  const { membershipId, waitingEvents } = useQueuedEvents();

  return async function flushClockQueue() {
    waitingEvents.forEach(({ eventId }) => queue.completeEvent(eventId));
    let timeoutId;
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(resolve, FLUSH_TIMEOUT_MS);
    });
    await Promise.race([queue.sendEvents(membershipId), timeout]);
    clearTimeout(timeoutId);
  };
}
