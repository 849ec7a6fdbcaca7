import { beforeEach, describe, expect, it } from 'vitest';
import { createDailyEntries, createPeriodLock, putPayRules } from '../factories/payroll.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { createAmendment, createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff, { hoursPerWeek: 10, hourlyRate: 13 });
});

describe('GET /timesheets/:id', () => {
  const fetchTimesheet = async (caller, member = team.staff, query) =>
    (await caller.client.get(`/timesheets/${member.id}`, query)).body;

  it("returns the member's own hours, breaks and pay", async () => {
    await createTimeEntry(team, { endTime: '17:30', breakMin: 30 });

    expect(await fetchTimesheet(team.staff)).toMatchObject({
      period: { startDate: '2027-01-01', endDate: '2027-01-31' },
      workedMinutes: 480,
      entries: [{ breakMinutes: 30 }],
      pay: { payPence: 10400 },
    });
  });

  it('separates daily from weekly overtime on each entry', async () => {
    await putPayRules(team, { dailyThresholdHours: 7 });
    await createDailyEntries(team, ['2027-01-04', '2027-01-05']);

    expect((await fetchTimesheet(team.staff)).entries).toMatchObject([
      { dailyOvertimeMinutes: 60, weeklyOvertimeMinutes: 0 },
      { dailyOvertimeMinutes: 60, weeklyOvertimeMinutes: 240 },
    ]);
  });

  it('omits pay from the timesheet and its export without reports.view', async () => {
    const approver = await createMember(team, { permissions: ['time.approve'] });
    await createTimeEntry(team);

    const response = await approver.client.get(`/timesheets/${team.staff.id}/export`, { format: 'html' });

    expect(await fetchTimesheet(approver)).toMatchObject({ workedMinutes: 480, pay: null });
    expect(response.text).not.toContain('104.00');
  });

  it("omits entries outside the manager's branches, but counts them towards overtime", async () => {
    await createTimeEntry(team, { date: '2027-01-04', branchId: (await createBranch(team)).id });
    const { id } = await createTimeEntry(team, { date: '2027-01-05' });

    expect(await fetchTimesheet(team.manager)).toMatchObject({
      entries: [{ id }],
      workedMinutes: 480,
      overtimeMinutes: 360,
    });
  });

  it('lists the finished shifts that have no entry', async () => {
    const { id } = await createPublishedShift(team, { date: '2027-01-04' });
    await createPublishedShift(team, { date: '2027-01-13' });

    const timesheet = await fetchTimesheet(team.staff);

    expect(timesheet.unworkedShifts).toEqual([
      { id, date: '2027-01-04', startTime: '09:00', endTime: '17:00' },
    ]);
  });

  it('counts open entries, unreviewed flags and pending amendments', async () => {
    await createTimeEntry(team, { date: '2027-01-04', flags: ['outsideRadius'] });
    await createAmendment(team, { date: '2027-01-05' });
    await createTimeEntry(team, { endTime: null });

    expect((await fetchTimesheet(team.staff)).unresolvedCounts).toEqual({
      openEntry: 1,
      flaggedEntry: 1,
      amendment: 1,
      missingEntry: 0,
    });
  });

  it.each([
    ['manager', 'staff', { canAddEntry: true, canRequestEntry: false }],
    ['manager', 'manager', { canAddEntry: false, canRequestEntry: true }],
    ['owner', 'owner', { canAddEntry: true, canRequestEntry: false }],
  ])(
    'returns the actions of the %s on the timesheet of the %s',
    async (callerKey, memberKey, expectedActions) => {
      expect(await fetchTimesheet(team[callerKey], team[memberKey])).toMatchObject(expectedActions);
    },
  );

  it('allows no new entry in a locked period', async () => {
    await createPeriodLock(team);

    expect(await fetchTimesheet(team.staff, team.staff, { date: '2026-12-01' })).toMatchObject({
      canAddEntry: false,
      canRequestEntry: false,
    });
  });
});

describe('GET /timesheets', () => {
  const fetchTeam = async () => (await team.manager.client.get('/timesheets')).body;

  it('lists active members, and a leaver only when they have time in the period', async () => {
    await createMember(team, { name: 'Ben Gone', status: 'removed' });
    const leaver = await createMember(team, { name: 'Ann Left', status: 'removed' });
    await createTimeEntry(team, { membershipId: leaver.id });

    expect((await fetchTeam()).members.map(({ name }) => name)).toEqual([
      'Ann Left',
      'Maya Patel',
      'Olivia Grant',
      'Tom Hale',
    ]);
  });

  it("leaves flagged entries and the manager's own out of the bulk approval", async () => {
    const { id } = await createTimeEntry(team);
    await createTimeEntry(team, { date: '2027-01-04', flags: ['outsideRadius'] });
    await createTimeEntry(team, { membershipId: team.manager.id });

    expect((await fetchTeam()).approvableEntryIds).toEqual([id]);
  });
});
