import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { contracts, memberships } from '../../src/db/schema/memberships.js';
import { runTransaction } from '../../src/db/transaction.js';
import { isDateLocked, requireUnlockedEntry } from '../../src/modules/payroll/periodLocks.js';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { sendTapAt } from '../factories/clockEvents.js';
import { createExpense } from '../factories/expenses.js';
import { createDailyEntries, createPeriodLock, putPayRules } from '../factories/payroll.js';
import { createBranch, createContract, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff, { hourlyRate: 10, hoursPerWeek: 20 });
  await createDailyEntries(team, ['2026-12-08', '2026-12-09']);
});

const fetchBody = async (path, query) => (await team.owner.client.get(path, query)).body;
const fetchPayroll = (period) => fetchBody('/payroll', { date: period.startDate, branchId: team.branch.id });
const postLock = (period) => team.owner.client.post('/payroll/locks', period);
const postUnlock = ({ lockId }) => team.owner.client.post(`/payroll/locks/${lockId}/unlock`);

async function listWorkedMinutes(...periods) {
  return (await Promise.all(periods.map(fetchPayroll))).map(({ totals }) => totals.workedMinutes);
}

describe('POST /payroll/locks', () => {
  it('returns 409 until the last day has ended', async () => {
    server.setCurrentTime('2026-12-31T23:59:00Z');

    expect(await postLock(DECEMBER)).toMatchObject({ status: 409, body: { code: 'period_not_ended' } });
  });

  it('returns 409 when the period has an open entry', async () => {
    await createTimeEntry(team, { date: '2026-12-31', endTime: null });

    expect(await postLock(DECEMBER)).toMatchObject({
      status: 409,
      body: { code: 'period_has_open_entries' },
    });
  });

  it('returns 409 when the dates are not those of a pay period', async () => {
    await putPayRules(team, { payPeriod: { type: 'monthly', startDay: 26 } });

    expect(await postLock(DECEMBER)).toMatchObject({ status: 409, body: { code: 'period_changed' } });
  });

  it('accepts one of several concurrent requests', async () => {
    const responses = await Promise.all([DECEMBER, DECEMBER, DECEMBER].map(postLock));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('waits for a transaction that found the date unlocked, and stores its entry', async () => {
    let pendingLock;
    await runTransaction(server.context, async (tx) => {
      await isDateLocked(tx, team.organisation.id, '2026-12-15');
      pendingLock = createPeriodLock(team);
      await vi.waitUntil(async () => {
        const { rowCount } = await server.context.pool.query(
          "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
        );
        return rowCount > 0;
      }, 10_000);
      await createTimeEntry({ ...team, server: { ...server, db: tx.db } }, { date: '2026-12-15' });
    });
    await pendingLock;

    expect(await listWorkedMinutes(DECEMBER)).toEqual([1440]);
  });

  it('locks an entry that counts no minutes', async () => {
    const entry = await createTimeEntry(team, { date: '2026-12-08', flags: ['overlap'], workedMinutes: 0 });

    await createPeriodLock(team);

    await expect(requireUnlockedEntry(server.context, entry)).rejects.toMatchObject({ status: 409 });
  });

  it('keeps the payroll, timesheet and report figures through contract, rule and branch changes', async () => {
    await createLeaveRequest(team, { startDate: '2026-12-14' });
    await createSicknessEpisode(team, { startDate: '2026-12-16' });
    await createExpense(team, { status: 'approved', date: '2026-12-08' });
    const fetchFigures = async () => ({
      payroll: (await fetchPayroll(DECEMBER)).members,
      pay: (await fetchBody(`/timesheets/${team.staff.id}`, { date: '2026-12-30' })).pay,
      report: await fetchBody('/reports/hours', {
        fromDate: DECEMBER.startDate,
        toDate: DECEMBER.endDate,
        branchId: team.branch.id,
      }),
    });
    const expectedFigures = await fetchFigures();

    await createPeriodLock(team);
    await server.db
      .update(contracts)
      .set({ hourlyRate: 99, workingWeekdays: [6] })
      .where(eq(contracts.membershipId, team.staff.id));
    await server.db
      .update(memberships)
      .set({ branchIds: [(await createBranch(team)).id] })
      .where(eq(memberships.id, team.staff.id));
    await putPayRules(team, {
      dailyThresholdHours: 4,
      overtimeMultiplier: 2,
      payPeriod: { type: 'monthly', startDay: 26 },
    });

    expect(expectedFigures.payroll).toMatchObject([{ payPence: 16000, annualLeaveDays: 1, sickDays: 1 }]);
    expect(await fetchFigures()).toEqual(expectedFigures);
  });
});

describe('POST /payroll/locks/:id/unlock', () => {
  it('records who unlocked the period and when', async () => {
    const period = await createPeriodLock(team);
    server.setCurrentTime('2027-01-13T16:05:00Z');

    await postUnlock(period);

    expect((await fetchPayroll(DECEMBER)).lockHistory).toMatchObject([
      { action: 'unlocked', memberName: 'Olivia Grant', date: '2027-01-13', time: '16:05' },
      { action: 'locked', memberName: 'Olivia Grant', date: '2027-01-12', time: '09:41' },
    ]);
  });

  it('recalculates the period under the current rules', async () => {
    const period = await createPeriodLock(team);
    await putPayRules(team, { dailyThresholdHours: 7 });

    await postUnlock(period);

    expect(await fetchPayroll(DECEMBER)).toMatchObject({ canLock: true, totals: { overtimeMinutes: 120 } });
  });

  it('returns 409 the second time', async () => {
    const period = await createPeriodLock(team);
    await postUnlock(period);

    expect(await postUnlock(period)).toMatchObject({ status: 409, body: { code: 'period_unlocked' } });
  });
});

describe('an entry that arrives after the lock', () => {
  let december;

  beforeEach(async () => {
    december = await createPeriodLock(team);
    server.setCurrentTime('2027-02-02T10:00:00Z');
  });

  const createLateEntry = (status) =>
    createTimeEntry(team, { date: '2026-12-07', flags: ['afterLock'], status });

  it('is an unpaid check of the next open period until it is approved', async () => {
    const { id } = await createLateEntry('closed');

    expect(await listWorkedMinutes(DECEMBER, JANUARY)).toEqual([960, 0]);
    expect((await fetchBody('/payroll/checks', { date: JANUARY.startDate })).items).toMatchObject([{ id }]);
  });

  it('is paid in the next open period after its offline taps are approved', async () => {
    const entryId = randomUUID();
    const sendTap = (action, occurredAt) =>
      sendTapAt(team, action, '2027-01-12T10:00:00Z', { entryId, occurredAt });
    await sendTap('clock-in', '2026-12-31T09:00:00Z');
    await sendTap('clock-out', '2026-12-31T13:00:00Z');

    await team.manager.client.post('/time-entries/approve', { ids: [entryId] });

    expect(await listWorkedMinutes(DECEMBER, JANUARY)).toEqual([960, 240]);
  });

  it('is paid as its own line, with the overtime that it adds to its week', async () => {
    await createLateEntry('approved');
    await createTimeEntry(team);

    expect((await fetchPayroll(JANUARY)).members[0].lines).toMatchObject([
      { lateEntryDate: null, workedMinutes: 480, overtimeMinutes: 0 },
      { lateEntryDate: '2026-12-07', workedMinutes: 480, overtimeMinutes: 240, payPence: 8000 },
    ]);
  });

  it('is marked on its own timesheet and listed on the one that pays it', async () => {
    const { id } = await createLateEntry('approved');
    const fetchTimesheet = (period) => fetchBody(`/timesheets/${team.staff.id}`, { date: period.startDate });

    expect(await fetchTimesheet(DECEMBER)).toMatchObject({
      workedMinutes: 960,
      entries: [{ id, isPaidLater: true }, {}, {}],
    });
    expect(await fetchTimesheet(JANUARY)).toMatchObject({
      workedMinutes: 480,
      entries: [],
      lateEntries: [{ id }],
    });
  });

  it('skips a later period that is already locked', async () => {
    await createPeriodLock(team, JANUARY);
    await createLateEntry('approved');

    expect(await listWorkedMinutes(DECEMBER, JANUARY, FEBRUARY)).toEqual([960, 0, 480]);
  });

  it('is not paid again after the paying period is locked and its own is unlocked', async () => {
    await createLateEntry('approved');
    await createPeriodLock(team, JANUARY);

    await postUnlock(december);

    expect(await listWorkedMinutes(DECEMBER, JANUARY, FEBRUARY)).toEqual([960, 480, 0]);
  });

  it('returns to its own period when that is unlocked first', async () => {
    await createLateEntry('approved');

    await postUnlock(december);

    expect(await listWorkedMinutes(DECEMBER, JANUARY)).toEqual([1440, 0]);
  });
});
