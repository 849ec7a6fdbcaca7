import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE_MS, toLocalDateTime } from '../../../lib/dates';
import { useProfile } from './useProfile';

const POLL_INTERVAL_MS = 1000;

// Timers are suspended in the background, so returning to the foreground also counts as a tick.
function subscribeToTime(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromFocus();
  };
}

/** Returns the current minute as epoch milliseconds, with the organisation's local `date` and `time`. */
export function useCurrentTime() {
  const { utcOffsets } = useProfile().organisation;
  const instantMs = useSyncExternalStore(
    subscribeToTime,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
  return { instantMs, ...toLocalDateTime(instantMs, utcOffsets) };
}

/** Returns the organisation's local date, and re-renders only when it changes. */
export function useToday() {
  const { utcOffsets } = useProfile().organisation;
  return useSyncExternalStore(subscribeToTime, () => toLocalDateTime(Date.now(), utcOffsets).date);
}
