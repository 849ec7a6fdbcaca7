import { showToast } from '../../src/components';

// `setTimeout` fires immediately for a longer delay.
const MAX_DELAY_MS = 2 ** 31 - 1;

let timeoutIds = [];

/** Shows each reminder as a toast, as long as the page stays open. */
export const browserReminders = {
  async replaceReminders(reminders) {
    timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    timeoutIds = reminders
      .map((reminder) => ({ ...reminder, delayMs: Date.parse(reminder.remindAt) - Date.now() }))
      .filter(({ delayMs }) => delayMs > 0 && delayMs <= MAX_DELAY_MS)
      .map(({ title, body, delayMs }) => setTimeout(() => showToast(`${title}\n${body}`), delayMs));
  },
};
