import { createConflictError, createNotFoundError } from '../../lib/errors.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { isDateLocked } from '../payroll/periodLocks.js';
import { addFlags } from '../timeEntries/entryFlags.js';
import { reconcileNeighbours } from '../timeEntries/entryRevisions.js';
import { appendHistory, insertEntry, updateEntry } from '../timeEntries/entryStorage.js';
import { pickTimes } from '../timeEntries/entryTimes.js';
import { countLateMinutes } from '../timeEntries/shiftMatching.js';
import { getEntry, listNearbyEntries } from '../timeEntries/timeEntryLookup.js';
import { resolveWorkplace } from '../timeEntries/workplaceLookup.js';
import { applyEventOnce, logAppliedEvents } from './clockEventLog.js';
import { listEarlierShiftEntries, listEntriesSince } from './clockLookup.js';
import { applyTransition, createClosedEntryError, flagOverlap } from './entryTransitions.js';
import { assessEventTiming, truncateToMinute } from './eventTiming.js';
import { checkLocation } from './locationCheck.js';

const createClockedInError = () => createConflictError('already_clocked_in', 'You were already clocked in.');

/** A pay period is locked only after it has ended, so a clock-in from today needs no query. */
async function isAfterLock(tx, { id, timezone }, date) {
  return date < toLocalDate(tx.getCurrentTime(), timezone) && isDateLocked(tx, id, date);
}

const getTimeOptions = (tx, actor) => ({
  timezone: actor.organisation.timezone,
  currentTime: tx.getCurrentTime(),
});

async function buildOpenEntry(tx, actor, event) {
  const { membershipId, orgId, organisation } = actor;
  const timing = assessEventTiming(event, tx.getCurrentTime());
  const clockIn = truncateToMinute(event.occurredAt);
  const date = toLocalDate(clockIn, organisation.timezone);

  const { branch, shift } = await resolveWorkplace(tx, actor, { clockIn, date, branchId: event.branchId });
  const earlierEntries =
    shift && clockIn > shift.start ? await listEarlierShiftEntries(tx, shift.id, clockIn) : [];
  const { flag: locationFlag, ...locationValues } = checkLocation(branch, event.position);

  return {
    id: event.entryId,
    orgId,
    membershipId,
    branchId: branch.id,
    shiftId: shift?.id,
    date,
    clockIn,
    breaks: [],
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
    ...locationValues,
  };
}

/** Inserts a late entry already closed, so that it does not conflict with the member's open entry. */
async function insertCompleteEntry(tx, actor, openEntry, { laterEvents, sentAt }) {
  const closedEntry = laterEvents.reduce(
    (entry, event) => applyTransition(entry, { ...event, sentAt }, getTimeOptions(tx, actor)),
    openEntry,
  );
  const nearbyEntries = await listNearbyEntries(
    tx,
    actor.membershipId,
    closedEntry.clockIn,
    closedEntry.clockOut,
  );
  const insertedEntry = await insertEntry(tx, flagOverlap(closedEntry, nearbyEntries));
  if (!insertedEntry) throw createClockedInError();
  await logAppliedEvents(tx, insertedEntry, laterEvents);
  await reconcileNeighbours(tx, insertedEntry);
  return insertedEntry;
}

async function applyClockIn(tx, actor, event) {
  const openEntry = await buildOpenEntry(tx, actor, event);
  const insertedEntry = await insertEntry(tx, openEntry);
  if (insertedEntry) return insertedEntry;
  if (event.laterEvents?.at(-1)?.type !== 'clockOut') throw createClockedInError();
  return insertCompleteEntry(tx, actor, openEntry, event);
}

async function createNotOpenError(tx, actor, entryId) {
  const { membershipId } = await getEntry(tx, actor, entryId);
  return membershipId === actor.membershipId ? createClosedEntryError() : createNotFoundError('time entry');
}

/** Returns the event's `openEntry`, and the entries that it can overlap. */
async function loadOpenEntry(tx, actor, { entryId }) {
  const entries = await listEntriesSince(tx, actor.membershipId, entryId);
  const openEntry = entries.find(({ id, status }) => id === entryId && status === 'open');
  if (!openEntry) throw await createNotOpenError(tx, actor, entryId);
  return { openEntry, otherEntries: entries.filter((entry) => entry !== openEntry) };
}

async function applyBreakEvent(tx, actor, event) {
  const { openEntry } = await loadOpenEntry(tx, actor, event);
  return updateEntry(tx, openEntry, applyTransition(openEntry, event, getTimeOptions(tx, actor)));
}

async function applyClockOut(tx, actor, event) {
  const { openEntry, otherEntries } = await loadOpenEntry(tx, actor, event);
  const closedEntry = flagOverlap(applyTransition(openEntry, event, getTimeOptions(tx, actor)), otherEntries);

  if (event.finishedAt) {
    await appendHistory(tx, actor, [
      {
        timeEntryId: openEntry.id,
        kind: 'finished',
        previousTimes: pickTimes(openEntry),
        newTimes: pickTimes(closedEntry),
      },
    ]);
  }
  const updatedEntry = await updateEntry(tx, openEntry, closedEntry);
  if (otherEntries.length > 0) await reconcileNeighbours(tx, openEntry);
  return updatedEntry;
}

const HANDLERS_BY_EVENT_TYPE = {
  clockIn: applyClockIn,
  breakStart: applyBreakEvent,
  breakEnd: applyBreakEvent,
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
