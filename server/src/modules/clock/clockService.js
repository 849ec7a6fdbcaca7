import { createConflictError, createNotFoundError, createValidationError } from '../../lib/errors.js';
import { countMinutesBetween, toInstant, toLocalDate } from '../../lib/timeZones.js';
import { isDateLocked } from '../payroll/periodLocks.js';
import { addFlags, removeFlag } from '../timeEntries/entryFlags.js';
import { reconcileNeighbours } from '../timeEntries/entryRevisions.js';
import { appendHistory, insertEntry, updateEntry } from '../timeEntries/entryStorage.js';
import { findOverlappingEntry, FORGOTTEN_CLOCK_OUT_MINUTES, pickTimes } from '../timeEntries/entryTimes.js';
import { countLateMinutes } from '../timeEntries/shiftMatching.js';
import { getEntry } from '../timeEntries/timeEntryLookup.js';
import { resolveWorkplace } from '../timeEntries/workplaceLookup.js';
import { applyEventOnce } from './clockEventLog.js';
import { listEarlierShiftEntries, listEntriesSince } from './clockLookup.js';
import { closeEntry, endBreak, startBreak } from './entryTransitions.js';
import { assessEventTiming, truncateToMinute } from './eventTiming.js';
import { checkLocation } from './locationCheck.js';

/** A pay period is locked only after it has ended, so a clock-in from today needs no query. */
async function isAfterLock(tx, { id, timezone }, date) {
  return date < toLocalDate(tx.getCurrentTime(), timezone) && isDateLocked(tx, id, date);
}

async function applyClockIn(tx, actor, event) {
  const { membershipId, orgId, organisation } = actor;
  const timing = assessEventTiming(event, tx.getCurrentTime());
  const clockIn = truncateToMinute(event.occurredAt);
  const date = toLocalDate(clockIn, organisation.timezone);

  const { branch, shift } = await resolveWorkplace(tx, actor, { clockIn, date, branchId: event.branchId });
  const earlierEntries =
    shift && clockIn > shift.start ? await listEarlierShiftEntries(tx, shift.id, clockIn) : [];
  const { flag: locationFlag, ...locationValues } = checkLocation(branch, event.position);

  const entry = await insertEntry(tx, {
    ...locationValues,
    id: event.entryId,
    orgId,
    membershipId,
    branchId: branch.id,
    shiftId: shift?.id,
    date,
    clockIn,
    lateMinutes: countLateMinutes({ clockIn }, shift, earlierEntries),
    offline: timing.offline,
    flags: addFlags(
      [],
      locationFlag,
      timing.flag,
      (await isAfterLock(tx, organisation, date)) && 'afterLock',
    ),
    flagReason: (locationFlag && event.reason) || null,
    status: 'open',
  });
  if (!entry) throw createConflictError('already_clocked_in', 'You were already clocked in.');
  return entry;
}

async function createNotOpenError(tx, actor, entryId) {
  const { membershipId } = await getEntry(tx, actor, entryId);
  return membershipId === actor.membershipId
    ? createConflictError('entry_closed', 'This entry had already been closed.')
    : createNotFoundError('time entry');
}

/** Returns the event's open `entry` with the marks that the event's timing adds, and the entries that it can overlap. */
async function loadOpenEntry(tx, actor, event) {
  const laterEntries = await listEntriesSince(tx, actor.membershipId, event.entryId);
  const entry = laterEntries.find(({ id, status }) => id === event.entryId && status === 'open');
  if (!entry) throw await createNotOpenError(tx, actor, event.entryId);
  const { offline, flag } = assessEventTiming(event, tx.getCurrentTime());
  return {
    entry: { ...entry, offline: entry.offline || offline, flags: addFlags(entry.flags, flag) },
    laterEntries,
  };
}

const createBreakHandler = (changeBreaks) => async (tx, actor, event) => {
  const { entry } = await loadOpenEntry(tx, actor, event);
  return updateEntry(tx, entry, changeBreaks(entry, truncateToMinute(event.occurredAt)));
};

function resolveClockOut({ occurredAt, finishedAt }, timezone) {
  if (!finishedAt) return truncateToMinute(occurredAt);
  const clockOut = toInstant(finishedAt.date, finishedAt.time, timezone);
  if (clockOut > occurredAt) throw createValidationError({ finishedAt: "That time hasn't happened yet." });
  return clockOut;
}

async function applyClockOut(tx, actor, event) {
  const { entry, laterEntries } = await loadOpenEntry(tx, actor, event);
  const times = closeEntry(entry, resolveClockOut(event, actor.organisation.timezone));
  // Decided afresh, because the job also flags an entry whose clock-out was waiting on an offline phone.
  const isForgotten =
    event.finishedAt || countMinutesBetween(times.clockIn, times.clockOut) >= FORGOTTEN_CLOCK_OUT_MINUTES;
  const flags = addFlags(
    removeFlag(entry.flags, 'forgottenClockOut'),
    isForgotten && 'forgottenClockOut',
    findOverlappingEntry({ ...entry, ...times }, laterEntries) && 'overlap',
  );

  if (event.finishedAt) {
    await appendHistory(tx, actor, [
      { timeEntryId: entry.id, kind: 'finished', previousTimes: pickTimes(entry), newTimes: times },
    ]);
  }
  const closedEntry = await updateEntry(tx, entry, { ...times, flags, status: 'closed' });
  if (laterEntries.some(({ id }) => id !== entry.id)) await reconcileNeighbours(tx, closedEntry);
  return closedEntry;
}

const HANDLERS_BY_EVENT_TYPE = {
  clockIn: applyClockIn,
  breakStart: createBreakHandler(startBreak),
  breakEnd: createBreakHandler(endBreak),
  clockOut: applyClockOut,
};

/** Applies a tap once, however often it is sent, and returns its entry. */
export function recordClockEvent(context, actor, event) {
  // The session can switch organisation while the phone is sending a queue.
  if (event.membershipId && event.membershipId !== actor.membershipId) {
    throw createConflictError('membership_changed', 'This belongs to another of your organisations.');
  }
  return applyEventOnce(context, actor, event, HANDLERS_BY_EVENT_TYPE[event.type]);
}
