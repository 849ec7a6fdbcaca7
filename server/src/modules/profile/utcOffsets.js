import { getUtcOffsetMinutes, MINUTE_MS } from '../../lib/timeZones.js';

const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const WINDOW_MS = 26 * WEEK_MS;

/** Binary search for the first minute after `startMs` that has the offset of `endMs`. */
function findTransitionMs(startMs, endMs, timezone) {
  if (endMs - startMs === MINUTE_MS) return endMs;
  const middleMs = startMs + Math.floor((endMs - startMs) / MINUTE_MS / 2) * MINUTE_MS;
  const hasChanged = getUtcOffsetMinutes(middleMs, timezone) === getUtcOffsetMinutes(endMs, timezone);
  return hasChanged
    ? findTransitionMs(startMs, middleMs, timezone)
    : findTransitionMs(middleMs, endMs, timezone);
}

/** Lists the offsets around `currentTime`, so that an offline phone shows local time across a clock change. */
export function listUtcOffsets(timezone, currentTime) {
  const describeOffset = (fromMs) => ({
    from: new Date(fromMs),
    offsetMinutes: getUtcOffsetMinutes(fromMs, timezone),
  });
  // Rounding keeps the result identical between requests.
  const centreMs = Math.round(currentTime / WEEK_MS) * WEEK_MS;

  const offsets = [describeOffset(centreMs - WINDOW_MS)];
  for (let startMs = centreMs - WINDOW_MS; startMs < centreMs + WINDOW_MS; startMs += WEEK_MS) {
    if (getUtcOffsetMinutes(startMs + WEEK_MS, timezone) !== offsets.at(-1).offsetMinutes) {
      offsets.push(describeOffset(findTransitionMs(startMs, startMs + WEEK_MS, timezone)));
    }
  }
  return offsets;
}
