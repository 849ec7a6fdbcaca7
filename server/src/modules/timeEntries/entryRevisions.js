// Writes typed times, from a manager or an approved amendment. The caller holds the membership lock.
import { randomUUID } from 'node:crypto';
import { createConflictError } from '../../lib/errors.js';
import { formatDate, formatTimeRange } from '../../lib/formatting.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { requireUnlockedDates, requireUnlockedEntry } from '../payroll/periodLocks.js';
import { hasOverlap, removeFlag } from './entryFlags.js';
import { appendHistory, insertEntry, updateEntry } from './entryStorage.js';
import { findOverlappingEntry, pickTimes } from './entryTimes.js';
import { listNearbyShifts } from './memberShiftLookup.js';
import { countLateMinutes, matchShift } from './shiftMatching.js';
import { listNearbyEntries } from './timeEntryLookup.js';
import { describeTimes } from './timeEntryResponses.js';

export async function requireChangeableEntry(tx, entry) {
  if (entry.voidedAt) throw createConflictError('entry_voided', 'This entry has been removed.');
  await requireUnlockedEntry(tx, entry);
}

function createOverlapError(otherEntry, timezone) {
  const times = describeTimes(otherEntry, timezone);
  const range = times.endTime ? formatTimeRange(times) : `from ${times.startTime}`;
  return createConflictError(
    'entry_overlap',
    `That overlaps the entry on ${formatDate(times.date)}, ${range}.`,
  );
}

/**
 * Throws 409 unless `entry` can take `times`, and returns the entries near them.
 *
 * @param {object} entry A stored entry, or only the `membershipId` of a new one.
 */
export async function requireAvailableTimes(tx, actor, entry, times) {
  const { timezone } = actor.organisation;
  const date = toLocalDate(times.clockIn, timezone);
  if (entry.id) await requireChangeableEntry(tx, entry);
  if (date !== entry.date) await requireUnlockedDates(tx, actor.orgId, date, date);

  const nearbyEntries = await listNearbyEntries(tx, entry.membershipId, times.clockIn, times.clockOut);
  const overlappingEntry = findOverlappingEntry({ id: entry.id, ...times }, nearbyEntries);
  if (overlappingEntry) throw createOverlapError(overlappingEntry, timezone);
  return nearbyEntries;
}

/** Recomputes the overlap flag and lateness of the entries that overlapped `entry` or share its shift. */
export async function reconcileNeighbours(tx, entry) {
  const { membershipId } = entry;
  const listEntriesNear = ({ clockIn, clockOut }) =>
    listNearbyEntries(tx, membershipId, clockIn, clockOut ?? tx.getCurrentTime());
  const dependsOnEntry = (other) =>
    hasOverlap(other) || (other.shiftId !== null && other.shiftId === entry.shiftId);
  const neighbours = (await listEntriesNear(entry)).filter(
    (other) => other.id !== entry.id && !other.isLocked && dependsOnEntry(other),
  );

  for (const neighbour of neighbours) {
    const nearbyEntries = await listEntriesNear(neighbour);
    const shifts = await listNearbyShifts(tx, membershipId, neighbour.date);
    await updateEntry(tx, neighbour, {
      flags: findOverlappingEntry(neighbour, nearbyEntries)
        ? neighbour.flags
        : removeFlag(neighbour.flags, 'overlap'),
      lateMinutes: countLateMinutes(
        neighbour,
        shifts.find(({ id }) => id === neighbour.shiftId),
        nearbyEntries,
      ),
    });
  }
}

async function buildRevisedValues(tx, actor, entry, { times, isApproved }) {
  const nearbyEntries = await requireAvailableTimes(tx, actor, entry, times);
  const date = toLocalDate(times.clockIn, actor.organisation.timezone);
  const shifts = await listNearbyShifts(tx, entry.membershipId, date);
  const shift = matchShift(shifts, { ...times, branchId: entry.branchId });
  return {
    ...times,
    date,
    shiftId: shift?.id,
    lateMinutes: countLateMinutes({ id: entry.id, ...times }, shift, nearbyEntries),
    status: isApproved ? 'approved' : 'closed',
    approvedAt: isApproved ? tx.getCurrentTime() : null,
  };
}

/** Inserts an approved entry. */
export async function addTypedEntry(tx, actor, { membershipId, branchId, times, reason }) {
  const values = await buildRevisedValues(tx, actor, { membershipId, branchId }, { times, isApproved: true });
  const entry = await insertEntry(tx, {
    ...values,
    id: randomUUID(),
    orgId: actor.orgId,
    membershipId,
    branchId,
    isManual: true,
  });
  await appendHistory(tx, actor, [{ timeEntryId: entry.id, kind: 'added', newTimes: times, reason }]);
  await reconcileNeighbours(tx, entry);
  return entry;
}

/** Replaces the times of `entry`, and keeps the earlier ones in its history under `kind`. */
export async function reviseEntry(tx, actor, entry, { kind, times, reason, isApproved }) {
  const previousTimes = pickTimes(entry);
  const revisedEntry = await updateEntry(tx, entry, {
    ...(await buildRevisedValues(tx, actor, entry, { times, isApproved })),
    flags: removeFlag(entry.flags, 'overlap'),
    originalTimes: entry.originalTimes ?? previousTimes,
  });
  await appendHistory(tx, actor, [{ timeEntryId: entry.id, kind, previousTimes, newTimes: times, reason }]);
  await reconcileNeighbours(tx, entry);
  if (revisedEntry.shiftId !== entry.shiftId) await reconcileNeighbours(tx, revisedEntry);
  return revisedEntry;
}
