import { addDays, MINUTE_MS, toLocalDateTime } from '../../../lib/dates';

/** Returns the first local `time` from the entry's clock-in. The server ignores `instant`, which is for display. */
export function resolveFinishTime(entry, time, utcOffsets) {
  const date = time >= entry.startTime ? entry.date : addDays(entry.date, 1);
  const candidates = utcOffsets.map(
    ({ offsetMinutes }) => Date.parse(`${date}T${time}:00Z`) - offsetMinutes * MINUTE_MS,
  );
  const instantMs =
    candidates.find((candidate) => toLocalDateTime(candidate, utcOffsets).time === time) ??
    Math.max(...candidates);
  return { date, time, instant: new Date(instantMs).toISOString() };
}
