// Each transition returns the changed values of an open entry after a tap at `time`, or throws the refusal.
import { createConflictError, createValidationError } from '../../lib/errors.js';
import { countMinutesBetween, toInstant } from '../../lib/timeZones.js';
import { addFlags, hasOverlap, removeFlag } from '../timeEntries/entryFlags.js';
import {
  closeTimes,
  findOverlappingEntry,
  FORGOTTEN_CLOCK_OUT_MINUTES,
  pickTimes,
} from '../timeEntries/entryTimes.js';
import { MAX_BREAK_COUNT } from '../timeEntries/timeEntrySchemas.js';
import { assessEventTiming, truncateToMinute } from './eventTiming.js';

const createOrderError = (message) => createConflictError('event_out_of_order', message);

export const createClosedEntryError = () =>
  createConflictError('entry_closed', 'This entry had already been closed.');

function startBreak({ clockIn, breaks }, time) {
  const lastBreak = breaks.at(-1);
  if (lastBreak?.end === null) throw createConflictError('already_on_break', "You're already on a break.");
  if (breaks.length >= MAX_BREAK_COUNT) {
    throw createConflictError('too_many_breaks', `An entry can have ${MAX_BREAK_COUNT} breaks at most.`);
  }
  if (time < new Date(lastBreak?.end ?? clockIn))
    throw createOrderError("A break can't start before your last tap.");
  return { breaks: [...breaks, { start: time.toISOString(), end: null }] };
}

function endBreak({ breaks }, time) {
  const lastBreak = breaks.at(-1);
  if (lastBreak?.end !== null) throw createConflictError('not_on_break', "You're not on a break.");
  if (time < new Date(lastBreak.start)) throw createOrderError("A break can't end before it starts.");
  return { breaks: breaks.with(-1, { ...lastBreak, end: time.toISOString() }) };
}

function closeEntry(entry, time, { finishedAt }) {
  if (time < entry.clockIn) throw createOrderError("You can't clock out before you clocked in.");
  // Recomputed, because the job also flags an entry whose clock-out was waiting on an offline phone.
  const isForgotten = finishedAt || countMinutesBetween(entry.clockIn, time) >= FORGOTTEN_CLOCK_OUT_MINUTES;
  return {
    ...closeTimes(entry, time),
    flags: addFlags(removeFlag(entry.flags, 'forgottenClockOut'), isForgotten && 'forgottenClockOut'),
    originalTimes: finishedAt ? pickTimes(entry) : null,
    status: 'closed',
  };
}

const TRANSITIONS_BY_EVENT_TYPE = { breakStart: startBreak, breakEnd: endBreak, clockOut: closeEntry };

function resolveEventTime({ occurredAt, finishedAt }, timezone) {
  if (!finishedAt) return truncateToMinute(occurredAt);
  const clockOut = toInstant(finishedAt.date, finishedAt.time, timezone);
  if (clockOut > occurredAt) throw createValidationError({ finishedAt: "That time hasn't happened yet." });
  return clockOut;
}

/** Returns `entry` after a break or clock-out `event`, with the marks that the event's timing adds. */
export function applyTransition(entry, event, { timezone, currentTime }) {
  if (entry.status !== 'open') throw createClosedEntryError();
  const { offline, flag } = assessEventTiming(event, currentTime);
  const markedEntry = { ...entry, offline: entry.offline || offline, flags: addFlags(entry.flags, flag) };
  const getChangedValues = TRANSITIONS_BY_EVENT_TYPE[event.type];
  return { ...markedEntry, ...getChangedValues(markedEntry, resolveEventTime(event, timezone), event) };
}

/** Flags the closed `entry` if it overlaps one of `entries` whose minutes count. */
export function flagOverlap(entry, entries) {
  const countedEntries = entries.filter((other) => !hasOverlap(other));
  return { ...entry, flags: addFlags(entry.flags, findOverlappingEntry(entry, countedEntries) && 'overlap') };
}
