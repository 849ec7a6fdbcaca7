import { createValidationError } from '../../lib/errors.js';
import { MINUTE_MS } from '../../lib/timeZones.js';

const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_ONLINE_DELAY_MS = 2 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_EVENT_AGE_MS = 400 * DAY_MS;

export const truncateToMinute = (instant) => new Date(Math.floor(instant / MINUTE_MS) * MINUTE_MS);

/** Compares the phone's times with the server's. Throws 400 for a time that no real tap can have. */
export function assessEventTiming({ occurredAt, sentAt, offline }, currentTime) {
  const delayMs = currentTime - occurredAt;
  if (delayMs < -DAY_MS || delayMs > MAX_EVENT_AGE_MS) {
    throw createValidationError({
      occurredAt: 'The date on this phone was wrong. Check its date and time settings.',
    });
  }
  // A tap in the future means that the phone's clock was wrong then, even if it is right at upload.
  const isClockWrong = Math.abs(currentTime - sentAt) > MAX_CLOCK_SKEW_MS || delayMs < -MAX_CLOCK_SKEW_MS;
  return { offline: offline || delayMs > MAX_ONLINE_DELAY_MS, flag: isClockWrong ? 'deviceClock' : null };
}
