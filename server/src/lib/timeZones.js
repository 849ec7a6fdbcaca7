// The only conversions between instants (`Date`) and an organisation's local date and `HH:mm` time.

export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const offsetFormatsByTimezone = new Map();

function getOffsetFormat(timeZone) {
  if (!offsetFormatsByTimezone.has(timeZone)) {
    offsetFormatsByTimezone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
    );
  }
  return offsetFormatsByTimezone.get(timeZone);
}

export function getUtcOffsetMinutes(instant, timezone) {
  // The formatted text ends in `GMT+05:30`, or in `GMT` for an offset of 0.
  const [, sign, hours = 0, minutes = 0] = getOffsetFormat(timezone)
    .format(instant)
    .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -offsetMinutes : offsetMinutes;
}

export const addMinutes = (instant, minutes) => new Date(instant.getTime() + minutes * MINUTE_MS);

/** Returns the elapsed minutes, with both instants truncated to the minute before subtraction. */
export const countMinutesBetween = (start, end) =>
  Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS);

/** @returns {{ date: string, time: string }} */
export function toLocalDateTime(instant, timezone) {
  const localIso = addMinutes(instant, getUtcOffsetMinutes(instant, timezone)).toISOString();
  return { date: localIso.slice(0, 10), time: localIso.slice(11, 16) };
}

export const toLocalDate = (instant, timezone) => toLocalDateTime(instant, timezone).date;

export const getToday = (context, organisation) =>
  toLocalDate(context.getCurrentTime(), organisation.timezone);

/** A repeated local time resolves to its first occurrence; a skipped one moves forward. */
export function toInstant(date, time, timezone) {
  const localAsUtc = new Date(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMinutes(localAsUtc.getTime() - DAY_MS, timezone);
  const offsetAfter = getUtcOffsetMinutes(localAsUtc.getTime() + DAY_MS, timezone);
  if (offsetBefore === offsetAfter) return addMinutes(localAsUtc, -offsetBefore);

  const isOffsetInEffect = (offset) =>
    getUtcOffsetMinutes(addMinutes(localAsUtc, -offset), timezone) === offset;
  return addMinutes(localAsUtc, -([offsetBefore, offsetAfter].find(isOffsetInEffect) ?? offsetBefore));
}
