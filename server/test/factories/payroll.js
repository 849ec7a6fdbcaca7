import { and, between, eq } from 'drizzle-orm';
import { lockedEntries, periodLocks } from '../../src/db/schema/payroll.js';
import { timeEntries } from '../../src/db/schema/timeEntries.js';
import { insertRow } from './rows.js';

/** Locks December 2026, with the time entries that it has so far. */
export async function createPeriodLock(team, overrides) {
  const { server, organisation } = team;
  const lock = await insertRow(server, periodLocks, {
    orgId: organisation.id,
    startDate: '2026-12-01',
    endDate: '2026-12-31',
    currency: organisation.currency,
    lockedAt: server.context.getCurrentTime(),
    lockedById: team.owner.id,
    ...overrides,
  });
  const entries = await server.db
    .select()
    .from(timeEntries)
    .where(and(eq(timeEntries.orgId, lock.orgId), between(timeEntries.date, lock.startDate, lock.endDate)));

  for (const entry of entries) {
    await insertRow(server, lockedEntries, {
      ...entry,
      timeEntryId: entry.id,
      lockId: lock.id,
      payDate: entry.date,
      dailyOvertimeMinutes: 0,
      weeklyOvertimeMinutes: 0,
      overtimePercent: 100,
      isBankHoliday: false,
    });
  }
  return lock;
}
