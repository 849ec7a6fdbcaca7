// Each event has its own key, so no write can overwrite an event that this release failed to read.
import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} ClockEvent One tap. Every later release has to read this format; a change needs a new
 *   `FORMAT_VERSION` and a conversion in `parseEvent`.
 * @property {string} eventId
 * @property {string} entryId
 * @property {string} membershipId
 * @property {number} sequence The sending order, which survives a change of the phone's clock.
 * @property {'clockIn' | 'breakStart' | 'breakEnd' | 'clockOut'} type
 * @property {string} occurredAt
 * @property {boolean} offline
 * @property {string} [branchId]
 * @property {string} [shiftId] The expected match, shown until the server has made its own.
 * @property {object} [position] The result of the location service.
 * @property {string} [reason]
 * @property {{ date: string, time: string, instant: string }} [finishedAt] The time given for a forgotten clock-out.
 * @property {'position' | 'reason' | null} [pendingInput] What the event still needs before it is sent.
 * @property {boolean} [isDelayed] The event was not acknowledged at the first attempt.
 * @property {string} [refusal] The server's message. Such an event is never sent again.
 */

const KEY_PREFIX = 'rotaloom.clockEvent.';
const FORMAT_VERSION = 1;

const getKey = ({ eventId }) => `${KEY_PREFIX}${eventId}`;

function parseEvent(text) {
  try {
    const { formatVersion, event } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? event : null;
  } catch {
    return null;
  }
}

/** @returns {Promise<ClockEvent[]>} An unreadable item is skipped and stays in storage. */
export async function readStoredEvents() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.map(parseEvent).filter(Boolean);
}

export function writeStoredEvents(events) {
  return AsyncStorage.multiSet(
    events.map((event) => [getKey(event), JSON.stringify({ formatVersion: FORMAT_VERSION, event })]),
  );
}

export const deleteStoredEvents = (events) => AsyncStorage.multiRemove(events.map(getKey));
