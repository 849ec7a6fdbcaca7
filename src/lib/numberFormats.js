/** `37.5`, to two decimal places at most. */
export const toDecimalHours = (minutes) => Number((minutes / 60).toFixed(2));

/** `37.5 h`, for planned time. */
export const formatHours = (minutes) => `${toDecimalHours(minutes)} h`;

/** `7:32`, for worked time. */
export const formatHoursMinutes = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** `7 h 30 min`, `8 h` or `30 min` */
export function formatDuration(minutes) {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** `£1,200.50`; `amount` is in pounds, not pence. */
export const formatMoney = (amount, currency) =>
  amount.toLocaleString('en-GB', { style: 'currency', currency });

/** `1 shift` or `3 shifts` */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
