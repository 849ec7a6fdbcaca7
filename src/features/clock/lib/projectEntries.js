import { toLocalDateTime } from '../../../lib/dates';

export const getRunningBreak = (entry) => entry.breaks.find(({ end }) => end === null);

/** Returns when `event` takes effect, as an `instant` with its local `date` and `time`. */
export function getEventTime({ finishedAt, occurredAt }, utcOffsets) {
  return finishedAt ?? { instant: occurredAt, ...toLocalDateTime(occurredAt, utcOffsets) };
}

function buildEntry({ entryId, branchId, shiftId = null }, { instant, date, time, note }) {
  return {
    id: entryId,
    branchId,
    shiftId,
    date,
    clockIn: instant,
    startTime: time,
    clockInNote: note,
    clockOut: null,
    endTime: null,
    breaks: [],
    flags: [],
    distanceM: null,
    isUnsent: true,
  };
}

// After a lost response or a restart the server's entry already has the event, so an event that does not fit is skipped.
function applyEvent(entry, type, { instant, time, note }) {
  if (entry.clockOut || type === 'clockIn') return entry;
  const runningBreak = getRunningBreak(entry);
  if (type === 'breakStart') {
    const newBreak = { start: instant, startTime: time, end: null, endTime: null, note };
    const isRecorded = entry.breaks.some(({ end }) => end === null || Date.parse(end) > Date.parse(instant));
    return isRecorded ? entry : { ...entry, breaks: [...entry.breaks, newBreak] };
  }
  const breaks = entry.breaks.map((range) =>
    range === runningBreak ? { ...range, end: instant, endTime: time, note } : range,
  );
  return type === 'breakEnd'
    ? { ...entry, breaks }
    : { ...entry, breaks, clockOut: instant, endTime: time, clockOutNote: note };
}

/** Returns `entries` as they will be once `events` have been sent, in time order. `note` labels each unsent step. */
export function projectEntries(entries, events, { utcOffsets, note }) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const event of events) {
    const step = { ...getEventTime(event, utcOffsets), note };
    const entry = entriesById.get(event.entryId);
    if (entry) entriesById.set(entry.id, applyEvent(entry, event.type, step));
    else if (event.type === 'clockIn') entriesById.set(event.entryId, buildEntry(event, step));
  }
  return [...entriesById.values()].sort(
    (first, second) => Date.parse(first.clockIn) - Date.parse(second.clockIn),
  );
}
