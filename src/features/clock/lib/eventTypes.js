/** The endpoint of each event type, its button label, and its noun in a sentence. */
export const EVENT_TYPES = {
  clockIn: { path: '/time/clock-in', label: 'Clock in', noun: 'clock-in' },
  breakStart: { path: '/time/break-start', label: 'Start break', noun: 'break' },
  breakEnd: { path: '/time/break-end', label: 'End break', noun: 'break' },
  clockOut: { path: '/time/clock-out', label: 'Clock out', noun: 'clock-out' },
};
