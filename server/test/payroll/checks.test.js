import { beforeEach, expect, it } from 'vitest';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createExpense } from '../factories/expenses.js';
import { createDailyEntries, createPeriodLock } from '../factories/payroll.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createContract, createMember, createTeam } from '../factories/teams.js';
import { createAmendment, createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff, { hourlyRate: 13 });
});

const fetchChecks = async (caller = team.manager) => (await caller.client.get('/payroll/checks')).body.items;

it('links each unresolved record to its fix', async () => {
  const shift = await createPublishedShift(team, { date: '2027-01-04' });
  const amendment = await createAmendment(team, { date: '2027-01-05' });
  const flaggedEntry = await createTimeEntry(team, { date: '2027-01-06', flags: ['outsideRadius'] });
  const openEntry = await createTimeEntry(team, { endTime: null });

  expect(await fetchChecks()).toMatchObject([
    { kind: 'openEntry', memberName: 'Tom Hale', path: `/time-entries/${openEntry.id}` },
    { kind: 'flaggedEntry', path: `/time-entries/${flaggedEntry.id}` },
    { kind: 'amendment', path: `/amendments/${amendment.id}` },
    { kind: 'missingEntry', path: `/time-entries/new?membershipId=${team.staff.id}&shiftId=${shift.id}` },
  ]);
});

it('omits reviewed flags, and shifts that are worked, future, open or during an absence', async () => {
  await createTimeEntry(team, { date: '2027-01-04', flags: ['outsideRadius'], status: 'approved' });
  await createPublishedShift(team, { date: '2027-01-04' });
  await createPublishedShift(team, { date: '2027-01-13' });
  await createPublishedShift(team, { date: '2027-01-05', membershipId: null });
  await createPublishedShift(team, { date: '2027-01-06' });
  await createSicknessEpisode(team, { startDate: '2027-01-06' });

  expect(await fetchChecks()).toEqual([]);
});

it('returns no link without time.approve', async () => {
  await createAmendment(team);

  expect(await fetchChecks(await createMember(team, { permissions: ['reports.view'] }))).toMatchObject([
    { path: null },
  ]);
});

it('lists a member with no hourly rate once, linked to their profile', async () => {
  const { id } = await createMember(team);
  await createDailyEntries(team, ['2027-01-04', '2027-01-05'], { membershipId: id });

  expect(await fetchChecks()).toMatchObject([
    { kind: 'missingRate', date: '2027-01-04', path: `/members/${id}` },
  ]);
});

it('lists only the leave requests that are undecided and inside the period', async () => {
  const request = await createLeaveRequest(team, {
    status: 'pending',
    startDate: '2026-12-31',
    endDate: '2027-01-05',
  });
  await createLeaveRequest(team, { status: 'approved', startDate: '2027-01-07', endDate: '2027-01-07' });
  await createLeaveRequest(team, { status: 'pending', startDate: '2027-02-01', endDate: '2027-02-01' });

  expect(await fetchChecks()).toMatchObject([
    { kind: 'pendingLeave', path: `/leave/requests/${request.id}` },
  ]);
});

it("lists only the approved leave that is dated after its member's removal", async () => {
  await createLeaveRequest(team, { startDate: '2027-01-11', endDate: '2027-01-12' });
  const request = await createLeaveRequest(team, { startDate: '2027-01-18', endDate: '2027-01-19' });

  await team.owner.client.post(`/members/${team.staff.id}/remove`);

  expect(await fetchChecks()).toMatchObject([
    { kind: 'leaveAfterRemoval', id: request.id, date: '2027-01-18' },
  ]);
});

it('lists only the expenses that are pending', async () => {
  const expense = await createExpense(team, { status: 'pending', date: '2027-01-04' });
  await createExpense(team, { status: 'approved', date: '2027-01-05' });

  expect(await fetchChecks()).toMatchObject([{ kind: 'pendingExpense', path: `/expenses/${expense.id}` }]);
});

it('lists nothing for a locked period', async () => {
  await createExpense(team, { status: 'pending', date: '2026-12-08' });
  await createPeriodLock(team);

  const response = await team.owner.client.get('/payroll/checks', { date: '2026-12-08' });

  expect(response.body.totalCount).toBe(0);
});
