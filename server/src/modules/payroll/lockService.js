import { and, between, desc, eq, gte, lte } from 'drizzle-orm';
import { buildBulkInsert } from '../../db/bulkInsert.js';
import { lockedEntries, lockedItems, periodLocks } from '../../db/schema/payroll.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createNotFoundError } from '../../lib/errors.js';
import { formatCount, formatDate } from '../../lib/formatting.js';
import { toLocalDateTime } from '../../lib/timeZones.js';
import { listBranches } from '../branches/branchLookup.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { listMembersByIds } from '../members/memberLookup.js';
import { loadPeriodScope } from '../payRules/payScope.js';
import { loadPricedEntriesWithIds } from '../payRules/pricedEntryLookup.js';
import { loadPayrollItems } from './payrollItemLookup.js';
import { listPeriodLocksForUpdate } from './periodLocks.js';

const MAX_HISTORY_LOCK_COUNT = 50;

const insertRows = (tx, table, rows) => buildBulkInsert(tx.db, table, JSON.stringify(rows));

async function requireLockablePeriod(tx, { organisation, period }, requestedPeriod) {
  if (period.lockId) throw createConflictError('period_locked', 'This period is already locked.');
  if (period.startDate !== requestedPeriod.startDate || period.endDate !== requestedPeriod.endDate) {
    throw createConflictError(
      'period_changed',
      'The dates of this pay period have changed. Check them and try again.',
    );
  }
  if (!period.hasEnded) {
    throw createConflictError(
      'period_not_ended',
      `You can lock this period once ${formatDate(period.endDate)} is over.`,
    );
  }
  const openEntryCount = await tx.db.$count(
    timeEntries,
    and(
      eq(timeEntries.orgId, organisation.id),
      eq(timeEntries.status, 'open'),
      between(timeEntries.date, period.startDate, period.endDate),
    ),
  );
  if (openEntryCount > 0) {
    throw createConflictError(
      'period_has_open_entries',
      `${formatCount(openEntryCount, 'person is', 'people are')} still clocked in. Wait until they clock out, or add the finish time.`,
    );
  }
}

/** Locks a pay period for all branches, and stores its figures. */
export function lockPeriod(context, actor, requestedPeriod) {
  return runTransaction(context, async (tx) => {
    const locks = await listPeriodLocksForUpdate(tx, actor.orgId);
    const branches = await listBranches(tx, actor.orgId);
    const branchIds = branches.map(({ id }) => id);
    const scope = await loadPeriodScope(tx, actor, { date: requestedPeriod.startDate, locks, branchIds });
    await requireLockablePeriod(tx, scope, requestedPeriod);

    const entries = await loadPricedEntriesWithIds(tx, scope);
    const items = await loadPayrollItems(tx, scope, branches);
    const [{ id: lockId }] = await tx.db
      .insert(periodLocks)
      .values({
        ...requestedPeriod,
        orgId: actor.orgId,
        currency: scope.currency,
        lockedAt: tx.getCurrentTime(),
        lockedById: actor.membershipId,
      })
      .returning();
    await insertRows(
      tx,
      lockedEntries,
      entries.map((entry) => ({ timeEntryId: entry.id, lockId, ...entry })),
    );
    await insertRows(
      tx,
      lockedItems,
      items.map((item) => ({ lockId, ...item })),
    );

    broadcastToOrganisation(tx, actor.orgId, ['payroll']);
    return { ...scope.period, lockId };
  });
}

/** Discards the stored figures. The lock row stays, as the record of who locked and unlocked the period. */
export function unlockPeriod(context, actor, lockId) {
  return runTransaction(context, async (tx) => {
    const isRequestedLock = and(eq(periodLocks.id, lockId), eq(periodLocks.orgId, actor.orgId));
    if ((await tx.db.$count(periodLocks, isRequestedLock)) === 0) throw createNotFoundError('pay period');
    const locks = await listPeriodLocksForUpdate(tx, actor.orgId);
    if (!locks.some(({ id }) => id === lockId))
      throw createConflictError('period_unlocked', 'This period is already unlocked.');

    await tx.db.delete(lockedEntries).where(eq(lockedEntries.lockId, lockId));
    await tx.db.delete(lockedItems).where(eq(lockedItems.lockId, lockId));
    await tx.db
      .update(periodLocks)
      .set({ unlockedAt: tx.getCurrentTime(), unlockedById: actor.membershipId })
      .where(isRequestedLock);
    broadcastToOrganisation(tx, actor.orgId, ['payroll']);
  });
}

/** Lists who locked and unlocked any part of `period`, newest first. */
export async function listLockHistory(context, actor, period) {
  const locks = await context.db
    .select()
    .from(periodLocks)
    .where(
      and(
        eq(periodLocks.orgId, actor.orgId),
        gte(periodLocks.endDate, period.startDate),
        lte(periodLocks.startDate, period.endDate),
      ),
    )
    .orderBy(desc(periodLocks.lockedAt), desc(periodLocks.unlockedAt))
    .limit(MAX_HISTORY_LOCK_COUNT);
  const members = await listMembersByIds(
    context,
    actor.orgId,
    locks.flatMap((lock) => [lock.lockedById, lock.unlockedById]),
  );

  const describeEvent = (action, instant, membershipId) => ({
    action,
    memberName: members.find(({ id }) => id === membershipId).name,
    occurredAt: instant,
    ...toLocalDateTime(instant, actor.organisation.timezone),
  });
  return locks.flatMap((lock) => [
    ...(lock.unlockedAt ? [describeEvent('unlocked', lock.unlockedAt, lock.unlockedById)] : []),
    describeEvent('locked', lock.lockedAt, lock.lockedById),
  ]);
}
