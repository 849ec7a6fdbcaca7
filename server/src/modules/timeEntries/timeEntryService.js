import { and, eq, inArray, sql } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { amendments } from '../../db/schema/amendments.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createNotFoundError } from '../../lib/errors.js';
import { formatDate, formatTimeRange, getFirstName } from '../../lib/formatting.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { getBranch } from '../branches/branchLookup.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { getMember } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { requireUnlockedEntry } from '../payroll/periodLocks.js';
import { requireTimeDecisionPermission } from './entryAccess.js';
import { hasOverlap } from './entryFlags.js';
import { addTypedEntry, reconcileNeighbours, requireChangeableEntry, reviseEntry } from './entryRevisions.js';
import { appendHistory, updateEntry } from './entryStorage.js';
import { closeTimes, pickTimes } from './entryTimes.js';
import { ENTRY_COLUMNS, lockEntry } from './timeEntryLookup.js';
import { describeTimes } from './timeEntryResponses.js';
import { requirePastTimes, resolveTypedTimes } from './typedTimes.js';

async function notifyEntryOwner(tx, actor, entry, actionText) {
  if (entry.membershipId === actor.membershipId) return;
  const times = describeTimes(entry, actor.organisation.timezone);
  await notifyMembers(tx, [
    {
      membershipId: entry.membershipId,
      kind: 'time',
      title: `${getFirstName(actor.name)} ${actionText}`,
      body: `${formatDate(times.date)}, ${formatTimeRange(times)}`,
      path: `/time-entries/${entry.id}`,
    },
  ]);
}

export function createEntry(context, actor, { membershipId, branchId, reason, ...typedTimes }) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, membershipId);
    await getBranch(tx, actor, branchId);
    requireBranchPermission(actor, 'time.approve', member.branchIds);
    requireTimeDecisionPermission(actor, { membershipId, branchId });
    const times = resolveTypedTimes(typedTimes, actor.organisation.timezone);
    requirePastTimes(times, tx.getCurrentTime());

    await lockMemberships(tx, [membershipId]);
    const entry = await addTypedEntry(tx, actor, { membershipId, branchId, times, reason });
    await notifyEntryOwner(tx, actor, entry, 'added hours to your timesheet');
    return entry;
  });
}

export function correctEntry(context, actor, entryId, { version, reason, ...typedTimes }) {
  return runTransaction(context, async (tx) => {
    const entry = await lockEntry(tx, actor, entryId);
    requireTimeDecisionPermission(actor, entry);
    if (entry.version !== version) {
      throw createConflictError(
        'stale_version',
        'This entry has just changed. Go back, check it and try again.',
      );
    }
    const times = resolveTypedTimes(typedTimes, actor.organisation.timezone, entry);
    requirePastTimes(times, tx.getCurrentTime());

    const revisedEntry = await reviseEntry(tx, actor, entry, {
      kind: 'corrected',
      times,
      reason,
      isApproved: true,
    });
    await notifyEntryOwner(tx, actor, revisedEntry, 'corrected your hours');
  });
}

export function voidEntry(context, actor, entryId, reason) {
  return runTransaction(context, async (tx) => {
    const entry = await lockEntry(tx, actor, entryId);
    requireTimeDecisionPermission(actor, entry);
    await requireChangeableEntry(tx, entry);

    const currentTime = tx.getCurrentTime();
    const voidedEntry = await updateEntry(tx, entry, {
      ...closeTimes(entry, entry.clockOut ?? entry.clockIn),
      shiftId: null,
      lateMinutes: 0,
      status: 'approved',
      approvedAt: currentTime,
      voidedAt: currentTime,
    });
    await appendHistory(tx, actor, [
      { timeEntryId: entryId, kind: 'voided', previousTimes: pickTimes(entry), reason },
    ]);
    await tx.db
      .update(amendments)
      .set({
        status: 'rejected',
        deciderId: actor.membershipId,
        decidedAt: currentTime,
        rejectionReason: reason,
      })
      .where(and(eq(amendments.timeEntryId, entryId), eq(amendments.status, 'pending')));
    await reconcileNeighbours(tx, entry);
    await notifyEntryOwner(tx, actor, voidedEntry, 'removed an entry from your timesheet');
  });
}

async function getEntries(tx, actor, entryIds) {
  const entries = await tx.db
    .select(ENTRY_COLUMNS)
    .from(timeEntries)
    .where(and(inArray(timeEntries.id, entryIds), eq(timeEntries.orgId, actor.orgId)));
  if (entries.length < new Set(entryIds).size) throw createNotFoundError('time entry');
  return entries;
}

async function requireApprovable(tx, entry) {
  const subject = `The entry on ${formatDate(entry.date)}`;
  if (entry.status === 'open') throw createConflictError('entry_open', `${subject} has no clock-out yet.`);
  if (hasOverlap(entry)) {
    throw createConflictError(
      'entry_overlap',
      `${subject} overlaps another. Correct or remove one of them first.`,
    );
  }
  if (entry.isLocked) await requireUnlockedEntry(tx, entry);
}

/** Approves all of `entryIds` or none. Those that are already approved are left as they are. */
export function approveEntries(context, actor, entryIds) {
  return runTransaction(context, async (tx) => {
    const unlockedEntries = await getEntries(tx, actor, entryIds);
    unlockedEntries.forEach((entry) => requireTimeDecisionPermission(actor, entry));
    const membershipIds = [...new Set(unlockedEntries.map((entry) => entry.membershipId))];
    await lockMemberships(tx, membershipIds);

    const entries = (await getEntries(tx, actor, entryIds)).filter(({ status }) => status !== 'approved');
    if (entries.length === 0) return { approvedCount: 0 };
    for (const entry of entries) await requireApprovable(tx, entry);

    const ids = entries.map(({ id }) => id);
    await tx.db
      .update(timeEntries)
      .set({ status: 'approved', approvedAt: tx.getCurrentTime(), version: sql`${timeEntries.version} + 1` })
      .where(inArray(timeEntries.id, ids));
    await appendHistory(
      tx,
      actor,
      ids.map((timeEntryId) => ({ timeEntryId, kind: 'approved' })),
    );
    broadcastToManagers(tx, actor.orgId, ['time'], membershipIds);
    return { approvedCount: ids.length };
  });
}
