// Each function returns the changed times of an open entry after a tap at `time`, or throws the refusal.
import { createConflictError } from '../../lib/errors.js';
import { closeTimes } from '../timeEntries/entryTimes.js';
import { MAX_BREAK_COUNT } from '../timeEntries/timeEntrySchemas.js';

const createOrderError = (message) => createConflictError('event_out_of_order', message);

export function startBreak({ clockIn, breaks }, time) {
  const lastBreak = breaks.at(-1);
  if (lastBreak?.end === null) throw createConflictError('already_on_break', "You're already on a break.");
  if (breaks.length >= MAX_BREAK_COUNT) {
    throw createConflictError('too_many_breaks', `An entry can have ${MAX_BREAK_COUNT} breaks at most.`);
  }
  if (time < new Date(lastBreak?.end ?? clockIn))
    throw createOrderError("A break can't start before your last tap.");
  return { breaks: [...breaks, { start: time.toISOString(), end: null }] };
}

export function endBreak({ breaks }, time) {
  const lastBreak = breaks.at(-1);
  if (lastBreak?.end !== null) throw createConflictError('not_on_break', "You're not on a break.");
  if (time < new Date(lastBreak.start)) throw createOrderError("A break can't end before it starts.");
  return { breaks: breaks.with(-1, { ...lastBreak, end: time.toISOString() }) };
}

export function closeEntry(entry, time) {
  if (time < entry.clockIn) throw createOrderError("You can't clock out before you clocked in.");
  return closeTimes(entry, time);
}
