import { beforeEach, describe, expect, it } from 'vitest';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createExpense } from '../factories/expenses.js';
import { createDailyEntries, putPayRules } from '../factories/payroll.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const fetchPayroll = async (query) => (await team.owner.client.get('/payroll', query)).body;
const fetchFirstMember = async (query) => (await fetchPayroll(query)).members[0];

describe('pay for hours', () => {
  it('sums the minutes before pricing them', async () => {
    await createContract(team, team.staff, { hourlyRate: 12.75 });
    await createDailyEntries(team, ['2027-01-04', '2027-01-05', '2027-01-06'], { endTime: '16:20' });

    expect(await fetchFirstMember()).toMatchObject({ workedMinutes: 22 * 60, payPence: 28050 });
  });

  it('rounds half a penny up', async () => {
    await createContract(team, team.staff, { hourlyRate: 12.85 });
    await createTimeEntry(team, { endTime: '10:30' });

    expect(await fetchFirstMember()).toMatchObject({ payPence: 1928 });
  });

  it('prices each entry at the rate of its date after a mid-period pay rise', async () => {
    await createContract(team, team.staff, { hourlyRate: 12 });
    await createContract(team, team.staff, { hourlyRate: 13, startDate: '2027-01-06' });
    await createDailyEntries(team, ['2027-01-04', '2027-01-05', '2027-01-06']);

    expect((await fetchFirstMember()).lines).toMatchObject([
      { ratePence: 1200, workedMinutes: 960, payPence: 19200 },
      { ratePence: 1300, workedMinutes: 480, payPence: 10400 },
    ]);
  });

  it('applies the multiplier to overtime minutes only', async () => {
    await putPayRules(team, { dailyThresholdHours: 6, overtimeMultiplier: 1.5 });
    await createContract(team, team.staff, { hourlyRate: 10 });
    await createTimeEntry(team);

    expect(await fetchFirstMember()).toMatchObject({ overtimeMinutes: 120, payPence: 9000 });
  });

  it("counts the previous period's days of the same week towards overtime", async () => {
    await createContract(team, team.staff, { hoursPerWeek: 20 });
    await createDailyEntries(team, ['2026-12-30', '2026-12-31', '2027-01-01']);

    expect(await fetchFirstMember()).toMatchObject({ workedMinutes: 480, overtimeMinutes: 240 });
  });

  it('assigns an overnight entry to the period and bank holiday of its start', async () => {
    await createTimeEntry(team, { date: '2026-12-31', startTime: '22:00', endTime: '06:00' });
    await createTimeEntry(team, { date: '2027-01-01', startTime: '22:00', endTime: '03:00' });

    expect(await fetchFirstMember()).toMatchObject({ workedMinutes: 300, bankHolidayMinutes: 300 });
  });

  it('returns null pay when the rate is missing', async () => {
    await createTimeEntry(team);

    expect(await fetchPayroll()).toMatchObject({
      members: [{ payPence: null, lines: [{ ratePence: null, payPence: null }] }],
      totals: { payPence: null, unpricedMinutes: 480 },
    });
  });

  it('includes a leaver who has hours in the period', async () => {
    const leaver = await createMember(team, { status: 'removed' });
    await createTimeEntry(team, { membershipId: leaver.id });

    expect(await fetchFirstMember()).toMatchObject({ id: leaver.id, isLeaver: true, workedMinutes: 480 });
  });

  it('includes a member who has since moved to another branch', async () => {
    const member = await createMember(team, { branchIds: [(await createBranch(team)).id] });
    await createTimeEntry(team, { membershipId: member.id });

    expect(await fetchFirstMember({ branchId: team.branch.id })).toMatchObject({ id: member.id });
  });
});

describe('absence and expenses', () => {
  it('counts the approved leave days inside the period by type', async () => {
    const request = await createLeaveRequest(team, {
      startDate: '2027-01-28',
      endDate: '2027-02-03',
      halfStart: true,
    });
    await createLeaveRequest(team, { type: 'unpaid' });
    await createLeaveRequest(team, { startDate: '2027-01-20', status: 'pending' });

    expect(await fetchFirstMember()).toMatchObject({
      annualLeaveDays: 1.5,
      unpaidLeaveDays: 1,
      records: [{ kind: 'unpaidLeave' }, { endDate: '2027-01-29', path: `/leave/requests/${request.id}` }],
    });
  });

  it('counts the working days of an open sickness episode up to today', async () => {
    await createSicknessEpisode(team, { startDate: '2027-01-08', endDate: null });

    expect(await fetchFirstMember()).toMatchObject({ sickDays: 3 });
  });

  it('does not count an unworked bank holiday as a sick day', async () => {
    await createSicknessEpisode(team, { startDate: '2027-01-01', endDate: '2027-01-04' });

    expect((await fetchFirstMember()).sickDays).toBe(1);
  });

  it('counts sickness during approved leave as leave only', async () => {
    await createLeaveRequest(team, { startDate: '2027-01-04', endDate: '2027-01-05' });
    await createSicknessEpisode(team, { startDate: '2027-01-05', endDate: '2027-01-06' });

    expect(await fetchFirstMember()).toMatchObject({ annualLeaveDays: 2, sickDays: 1 });
  });

  it('sums the approved expenses by currency', async () => {
    const values = { status: 'approved', date: '2027-01-05' };
    await createExpense(team, { ...values, amount: 0.1 });
    await createExpense(team, { ...values, amount: 0.2 });
    await createExpense(team, { ...values, amount: 7, currency: 'EUR' });
    await createExpense(team, { ...values, status: 'pending' });

    expect((await fetchFirstMember()).expenses).toEqual([
      { currency: 'EUR', amount: 7 },
      { currency: 'GBP', amount: 0.3 },
    ]);
  });
});

describe('a member of two branches', () => {
  let membershipId;
  let branchIds;

  beforeEach(async () => {
    branchIds = [team.branch.id, (await createBranch(team)).id];
    const member = await createMember(team, { branchIds });
    await createContract(team, member, { hoursPerWeek: 30 });
    membershipId = member.id;
    await createDailyEntries(team, ['2027-01-04', '2027-01-05'], { membershipId, endTime: '19:00' });
    await createDailyEntries(team, ['2027-01-06', '2027-01-07'], {
      membershipId,
      endTime: '19:00',
      branchId: branchIds[1],
    });
  });

  const fetchByBranch = () => Promise.all(branchIds.map((branchId) => fetchFirstMember({ branchId })));

  it('has 10 h of overtime for 20 h at each, at the branch that crossed the threshold', async () => {
    expect(await fetchByBranch()).toMatchObject([{ overtimeMinutes: 0 }, { overtimeMinutes: 600 }]);
  });

  it('has leave and expenses at the home branch only', async () => {
    await createLeaveRequest(team, { membershipId });
    await createExpense(team, { membershipId, status: 'approved', date: '2027-01-05', amount: 18.4 });

    expect(await fetchByBranch()).toMatchObject([
      { annualLeaveDays: 1, expenses: [{ amount: 18.4 }] },
      { annualLeaveDays: 0, expenses: [], homeBranchName: 'High Street' },
    ]);
  });
});
