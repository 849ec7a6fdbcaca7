import { httpClient } from '../../../api/httpClient';
import { EVENT_TYPES } from '../lib/eventTypes';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ClockState']>} */
export async function fetchClockState() {
  const { data } = await httpClient.get('/time/clock');
  return data;
}

/**
 * @param {import('../lib/eventStorage').ClockEvent} event
 * @param {import('../lib/eventStorage').ClockEvent[]} [laterEvents] For a clock-in, the entry's other events.
 * @returns {Promise<Schemas['TimeEntrySummary']>}
 */
export async function sendClockEvent(event, laterEvents) {
  const { eventId, entryId, membershipId, occurredAt, offline, branchId, position, reason, finishedAt } =
    event;
  const { data } = await httpClient.post(EVENT_TYPES[event.type].path, {
    eventId,
    entryId,
    membershipId,
    occurredAt,
    offline,
    branchId,
    position,
    reason,
    finishedAt,
    laterEvents,
    sentAt: new Date().toISOString(),
  });
  // A captive portal can answer 200 with its own page, which is not an acknowledgement.
  if (data?.id !== entryId)
    throw new Error(`The response to event ${eventId} does not contain entry ${entryId}`);
  return data;
}
