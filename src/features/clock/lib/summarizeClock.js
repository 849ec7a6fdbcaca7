import { toLocalDateTime } from '../../../lib/dates';
import { countElapsedMinutes, hasOverlap } from '../../timeEntries';
import { getRunningBreak } from './projectEntries';

// The server's limit, repeated here so that an offline phone asks for the finish time too.
const FORGOTTEN_CLOCK_OUT_MINUTES = 14 * 60;

function countWorkedMinutes({ clockIn, clockOut, breaks }, instantMs) {
  return breaks.reduce(
    (minutes, { start, end }) => minutes - countElapsedMinutes(start, end ?? instantMs),
    countElapsedMinutes(clockIn, clockOut ?? instantMs),
  );
}

/** A shift can last 16 h, and needs its break buttons until it ends. */
const isEntryOverdue = ({ clockIn }, shift, instantMs) =>
  countElapsedMinutes(clockIn, instantMs) >= FORGOTTEN_CLOCK_OUT_MINUTES &&
  (!shift || Date.parse(shift.end) < instantMs);

function getStatus(openEntry) {
  if (!openEntry) return 'out';
  return getRunningBreak(openEntry) ? 'onBreak' : 'working';
}

/** Derives what the clock shows at the minute `instantMs`, on the local `date`. */
export function summarizeClock({ entries, shifts }, { instantMs, date, utcOffsets }) {
  const openEntry = entries.findLast(({ clockOut }) => clockOut === null);
  const runningBreak = openEntry && getRunningBreak(openEntry);
  const todayEntries = entries.filter(
    ({ clockOut }) => !clockOut || toLocalDateTime(clockOut, utcOffsets).date >= date,
  );
  const comingShifts = shifts.filter(({ end }) => Date.parse(end) > instantMs);
  const dueShift = comingShifts.findLast(({ matchFrom }) => Date.parse(matchFrom) <= instantMs);

  // The timer follows the open entry, or else the shift that is due, or else the last entry of the day.
  const timedEntry = openEntry ?? (dueShift ? undefined : todayEntries.at(-1));
  const shift = timedEntry ? shifts.find(({ id }) => id === timedEntry.shiftId) : dueShift;
  const timedEntries = entries.filter(
    (entry) => entry === timedEntry || (shift && entry.shiftId === shift.id),
  );

  return {
    status: getStatus(openEntry),
    openEntry,
    todayEntries,
    shift,
    dueShift,
    nextShift: comingShifts[0],
    branchId: (timedEntry ?? shift)?.branchId,
    hasStarted: timedEntries.length > 0,
    workedMinutes: timedEntries
      .filter((entry) => !hasOverlap(entry))
      .reduce((sum, entry) => sum + countWorkedMinutes(entry, instantMs), 0),
    runningBreakMinutes: runningBreak ? countElapsedMinutes(runningBreak.start, instantMs) : 0,
    isOverdue: Boolean(openEntry) && isEntryOverdue(openEntry, shift, instantMs),
  };
}
