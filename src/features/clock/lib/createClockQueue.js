import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '../../../api/ApiError';
import { invalidateTopics } from '../../../api/queryClient';
import { showErrorToast } from '../../../components';
import {
  removeClockEvents,
  restoreClockEvents,
  selectClockEvents,
  setClockEvents,
} from '../../../store/clockQueueSlice';
import { sendClockEvent } from '../api/clockRequests';
import { setCachedEntry } from './clockStateCache';
import { deleteStoredEvents, readStoredEvents, writeStoredEvents } from './eventStorage';

// Auth and transient errors, after which the same event can be retried.
const TEMPORARY_ERROR_CODES = [
  'unauthenticated',
  'membership_inactive',
  'membership_changed',
  'concurrent_change',
];

// A sheet's button stays pressable while the sheet closes.
const DOUBLE_TAP_MS = 500;

// The query cache reaches storage up to 1 s after a change. Until then, the acknowledged event is the only
// record of the tap that an offline cold start can read.
const DELETION_DELAY_MS = 2000;

const isRefusal = (error) =>
  error instanceof ApiError &&
  !error.isRetryable &&
  error.status !== 429 &&
  !TEMPORARY_ERROR_CODES.includes(error.code);

const isDoubleTap = (lastTap, type) =>
  lastTap?.type === type && Math.abs(Date.now() - Date.parse(lastTap.occurredAt)) < DOUBLE_TAP_MS;

function reportStorageFailure() {
  showErrorToast("This phone couldn't save that. Keep Rotaloom open until it has been sent.");
}

/** Keeps the events in `store` and in the phone's storage, and sends them. Starts restoring at once. */
export function createClockQueue(store, queryClient) {
  const restoration = readStoredEvents()
    // The events stay in storage for the next launch.
    .catch(() => [])
    .then((events) =>
      store.dispatch(
        restoreClockEvents(events.map((event) => ({ ...event, pendingInput: null, isDelayed: true }))),
      ),
    );
  let pendingWrite = null;
  let lastTap = null;
  const pendingSendsByMembership = new Map();

  const listEvents = (predicate) => selectClockEvents(store.getState()).filter(predicate);
  const listWaitingEvents = (membershipId) =>
    listEvents((event) => event.membershipId === membershipId && !event.refusal);
  const listEntryEvents = ({ membershipId, entryId }) =>
    listWaitingEvents(membershipId).filter((event) => event.entryId === entryId);

  function saveEvents(events) {
    pendingWrite = writeStoredEvents(events).catch(reportStorageFailure);
    store.dispatch(setClockEvents(events));
  }

  // An event that stays in storage is resent after the next launch, which changes nothing.
  const deleteFromStorage = (events) => deleteStoredEvents(events).catch(() => {});

  async function acknowledgeEvent(event, entry) {
    await setCachedEntry(queryClient, event.membershipId, entry);
    store.dispatch(removeClockEvents([event.eventId]));
    setTimeout(() => deleteFromStorage([event]), DELETION_DELAY_MS);
  }

  /** Resolves to false when the event has to be sent again. */
  async function sendEvent(event) {
    try {
      await pendingWrite;
      const laterEvents = event.type === 'clockIn' ? listEntryEvents(event).slice(1) : undefined;
      await acknowledgeEvent(event, await sendClockEvent(event, laterEvents));
    } catch (error) {
      if (!isRefusal(error)) {
        if (!event.isDelayed) saveEvents([{ ...event, isDelayed: true }]);
        return false;
      }
      saveEvents(listEntryEvents(event).map((entryEvent) => ({ ...entryEvent, refusal: error.message })));
    }
    invalidateTopics(queryClient, ['time']);
    return true;
  }

  async function sendEventsInOrder(membershipId) {
    await restoration;
    const [event] = listWaitingEvents(membershipId);
    if (event && !event.pendingInput && (await sendEvent(event))) await sendEventsInOrder(membershipId);
  }

  return {
    /** Records a tap made now and returns its event id. A double tap counts once. */
    addEvent(values) {
      if (isDoubleTap(lastTap, values.type)) return lastTap.eventId;
      const lastEvent = listWaitingEvents(values.membershipId).at(-1);
      lastTap = {
        ...values,
        eventId: randomUUID(),
        entryId: values.entryId ?? randomUUID(),
        sequence: Math.max(Date.now(), (lastEvent?.sequence ?? 0) + 1),
        occurredAt: new Date().toISOString(),
        offline: !onlineManager.isOnline(),
      };
      saveEvents([lastTap]);
      return lastTap.eventId;
    },

    /** Gives an event the input that it waits for. Has no effect once the event has been released for sending. */
    completeEvent(eventId, values) {
      const [event] = listEvents((candidate) => candidate.eventId === eventId && candidate.pendingInput);
      if (event) saveEvents([{ ...event, pendingInput: null, ...values }]);
    },

    discardEvents(events) {
      const eventIds = events.map(({ eventId }) => eventId);
      if (eventIds.includes(lastTap?.eventId)) lastTap = null;
      store.dispatch(removeClockEvents(eventIds));
      deleteFromStorage(events);
    },

    /** Sends until the queue is empty or an attempt fails. Concurrent calls share one run. Never rejects. */
    sendEvents(membershipId) {
      if (!pendingSendsByMembership.has(membershipId)) {
        pendingSendsByMembership.set(
          membershipId,
          sendEventsInOrder(membershipId).finally(() => pendingSendsByMembership.delete(membershipId)),
        );
      }
      return pendingSendsByMembership.get(membershipId);
    },
  };
}
