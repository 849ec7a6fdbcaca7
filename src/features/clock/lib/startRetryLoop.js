import { focusManager } from '@tanstack/react-query';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/**
 * Calls `attempt` now, on each return to the foreground, and in between with exponential back-off.
 * Returns the function that stops the loop.
 */
export function startRetryLoop(attempt) {
  let isStopped = false;
  let timeoutId;

  async function runAttempt(delayMs) {
    await attempt();
    clearTimeout(timeoutId);
    if (!isStopped) timeoutId = setTimeout(() => runAttempt(Math.min(delayMs * 2, MAX_DELAY_MS)), delayMs);
  }

  const unsubscribeFromFocus = focusManager.subscribe(
    (isFocused) => isFocused && runAttempt(INITIAL_DELAY_MS),
  );
  runAttempt(INITIAL_DELAY_MS);

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribeFromFocus();
  };
}
