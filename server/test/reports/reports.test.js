import { beforeEach, describe, expect, it } from 'vitest';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createDailyEntries, putPayRules } from '../factories/payroll.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff, { hoursPerWeek: 10, hourlyRate: 10 });
});

describe('GET /reports/hours', () => {
  const getReport = (query) =>
    team.manager.client.get('/reports/hours', { fromDate: '2027-01-05', toDate: '2027-01-24', ...query });

  it('totals each week within the range', async () => {
    await createDailyEntries(team, ['2027-01-04', '2027-01-05']);
    await createPublishedShift(team, { date: '2027-01-05', breakMin: 30 });
    await createLeaveRequest(team);

    expect((await getReport()).body.weeks).toMatchObject([
      {
        weekStart: '2027-01-04',
        plannedMinutes: 450,
        workedMinutes: 480,
        overtimeMinutes: 360,
        payPence: 8000,
      },
      { weekStart: '2027-01-11', workedMinutes: 0, annualLeaveDays: 1 },
      { weekStart: '2027-01-18', workedMinutes: 0, annualLeaveDays: 0 },
    ]);
  });

  it('leaves draft, open and unfinished shifts out of the planned minutes', async () => {
    await createDraftShift(team, { date: '2027-01-06' });
    await createPublishedShift(team, { date: '2027-01-07', membershipId: null });
    await createPublishedShift(team, { date: '2027-01-12' });

    expect((await getReport()).body.totals.plannedMinutes).toBe(0);
  });

  it('counts the planned minutes of a night shift over a clock change as elapsed time', async () => {
    await createPublishedShift(team, {
      date: '2026-10-24',
      startTime: '22:00',
      endTime: '07:00',
      breakMin: 30,
    });

    const response = await getReport({ fromDate: '2026-10-24', toDate: '2026-10-24' });

    expect(response.body.members).toMatchObject([{ name: 'Tom Hale', plannedMinutes: 570 }]);
  });

  it('returns 400 for a range of over 400 days', async () => {
    expect((await getReport({ toDate: '2028-03-01' })).body.fieldErrors).toEqual({
      toDate: 'Choose 400 days or fewer.',
    });
  });

  it("returns 403 for a branch that is not the caller's", async () => {
    expect((await getReport({ branchId: (await createBranch(team)).id })).status).toBe(403);
  });
});

describe('GET /reports/planned-cost', () => {
  const fetchCost = async (caller) =>
    (await caller.client.get('/reports/planned-cost', { branchId: team.branch.id, weekStart: '2027-01-11' }))
      .body;

  it('prices the overtime caused by an earlier shift at another branch', async () => {
    await putPayRules(team, { overtimeMultiplier: 2 });
    await createDraftShift(team, { date: '2027-01-12', branchId: (await createBranch(team)).id });
    await createDraftShift(team);

    expect(await fetchCost(team.manager)).toEqual({
      currency: 'GBP',
      plannedMinutes: 480,
      unpricedMinutes: 0,
      payPence: 14000,
    });
  });

  it('prices only the published copy without rota.edit', async () => {
    await createPublishedShift(team, { date: '2027-01-12' });
    await createDraftShift(team);

    expect(await fetchCost(await createMember(team, { permissions: ['reports.view'] }))).toMatchObject({
      payPence: 8000,
    });
  });
});

it("totals a member's hours, sickness and lateness over the last 12 months", async () => {
  await createDailyEntries(team, ['2026-01-12', '2027-01-04', '2027-01-05'], { lateMinutes: 12 });
  await createSicknessEpisode(team, { startDate: '2026-06-05', endDate: '2026-06-08' });

  const response = await team.staff.client.get(`/members/${team.staff.id}/statistics`);

  expect(response.body).toEqual({
    fromDate: '2026-01-13',
    toDate: '2027-01-12',
    workedMinutes: 960,
    overtimeMinutes: 360,
    sickDays: 2,
    sicknessEpisodeCount: 1,
    lateCount: 2,
    lateMinutes: 24,
  });
});
