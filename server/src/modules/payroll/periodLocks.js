// Period lock queries that other modules share.
import { and, eq, isNull, sql } from 'drizzle-orm';
import { lockedEntries, periodLocks } from '../../db/schema/payroll.js';
import { defineStatement } from '../../db/statements.js';
import { createConflictError } from '../../lib/errors.js';
import { formatDateRange } from '../../lib/formatting.js';
import { listOverlappingLocks } from '../payRules/payPeriods.js';

const defineAdvisoryLockStatement = (name, lockFunction) =>
  defineStatement(name, (db) =>
    db
      .select({ isHeld: sql`true` })
      .from(sql`${lockFunction}(hashtextextended('payroll:' || ${sql.placeholder('orgId')}, 0))`),
  );

const selectSharedLock = defineAdvisoryLockStatement(
  'lock_payroll_shared',
  sql`pg_advisory_xact_lock_shared`,
);
const selectExclusiveLock = defineAdvisoryLockStatement('lock_payroll_exclusive', sql`pg_advisory_xact_lock`);

const selectLocks = defineStatement('select_period_locks', (db) => {
  const { id, orgId, startDate, endDate, currency, unlockedAt } = periodLocks;
  return db
    .select({ id, startDate, endDate, currency })
    .from(periodLocks)
    .where(and(eq(orgId, sql.placeholder('orgId')), isNull(unlockedAt)))
    .orderBy(startDate);
});

/** Lists the locks in force, in date order. Their ranges never overlap. */
export const listPeriodLocks = (context, orgId) => selectLocks(context, { orgId });

/** Lists the locks in force, and keeps them unchanged until `tx` ends. */
export async function listPeriodLocksForShare(tx, orgId) {
  // The read is a separate statement, so that its snapshot includes a lock that committed during the wait.
  await selectSharedLock(tx, { orgId });
  return listPeriodLocks(tx, orgId);
}

/** Lists the locks in force once every transaction that read them has ended, and blocks new readers. */
export async function listPeriodLocksForUpdate(tx, orgId) {
  await selectExclusiveLock(tx, { orgId });
  return listPeriodLocks(tx, orgId);
}

async function findOverlappingLock(tx, orgId, fromDate, toDate) {
  const [lock] = listOverlappingLocks(await listPeriodLocksForShare(tx, orgId), fromDate, toDate);
  return lock;
}

/** The result holds until `tx` ends. */
export async function isDateLocked(tx, orgId, date) {
  return Boolean(await findOverlappingLock(tx, orgId, date, date));
}

/** Throws 409 when any date of the inclusive range is locked. Otherwise none is locked until `tx` ends. */
export async function requireUnlockedDates(tx, orgId, fromDate, toDate) {
  const lock = await findOverlappingLock(tx, orgId, fromDate, toDate);
  if (!lock) return;
  throw createConflictError(
    'period_locked',
    `Payroll for ${formatDateRange(lock.startDate, lock.endDate)} is locked. It has to be unlocked first.`,
  );
}

/** Throws 409 when a locked period paid `entry`. One that arrived after the lock can change until it is paid. */
export async function requireUnlockedEntry(tx, entry) {
  await selectSharedLock(tx, { orgId: entry.orgId });
  if ((await tx.db.$count(lockedEntries, eq(lockedEntries.timeEntryId, entry.id))) === 0) return;
  throw createConflictError(
    'period_locked',
    'Payroll for this entry is locked. It has to be unlocked first.',
  );
}
