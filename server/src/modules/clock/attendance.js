import { countMinutesBetween } from '../../lib/timeZones.js';

/** In display order. */
export const ATTENDANCE_STATUSES = ['late', 'working', 'onBreak', 'due', 'missed', 'finished'];

function describeOpenEntry(entry) {
  const runningBreak = entry.breaks.find(({ end }) => end === null);
  return runningBreak
    ? { status: 'onBreak', since: new Date(runningBreak.start) }
    : { status: 'working', since: entry.clockIn };
}

function getUnworkedStatus(shift, currentTime) {
  if (shift.end <= currentTime) return 'missed';
  return countMinutesBetween(shift.start, currentTime) > 0 ? 'late' : 'due';
}

/** Returns the current state of one member from their `shifts` and `entries` of the day, both in time order. */
export function getAttendance({ shifts, entries }, currentTime) {
  const describeEntry = (entry, state) => ({
    ...state,
    entry,
    shift: shifts.find(({ id }) => id === entry.shiftId),
    lateMinutes: entry.lateMinutes,
  });
  const openEntry = entries.find(({ status }) => status === 'open');
  if (openEntry) return describeEntry(openEntry, describeOpenEntry(openEntry));

  const remainingShift = shifts.find(
    ({ id, end }) => end > currentTime && entries.every(({ shiftId }) => shiftId !== id),
  );
  const lastEntry = entries.at(-1);
  if (lastEntry && !remainingShift)
    return describeEntry(lastEntry, { status: 'finished', since: lastEntry.clockOut });

  const shift = remainingShift ?? shifts.at(-1);
  const status = getUnworkedStatus(shift, currentTime);
  const lateMinutes = status === 'late' ? countMinutesBetween(shift.start, currentTime) : 0;
  return { status, since: shift.start, shift, lateMinutes };
}
