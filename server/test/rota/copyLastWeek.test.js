import { beforeEach, expect, it } from 'vitest';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { fetchRotaWeek, putShift } from '../support/rotaRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

async function copyLastWeek(weekStart = '2027-01-18') {
  const { id } = await fetchRotaWeek(team, team.manager, weekStart);
  const response = await team.manager.client.post(`/rotas/${id}/copy-last-week`);
  return response.body;
}

const buildOpenedResult = (reason) => ({
  openedShifts: [{ date: '2027-01-20', reason }],
  rotaWeek: { shifts: [{ membershipId: null }] },
});

it('adds each shift seven days later as a draft', async () => {
  const values = { membershipId: team.staff.id, breakMin: 30, label: 'Counter', note: 'Opens the shop' };
  await createPublishedShift(team, values);

  expect(await copyLastWeek()).toMatchObject({
    addedCount: 1,
    rotaWeek: { shifts: [{ ...values, date: '2027-01-20', state: 'draft' }] },
  });
});

it.each([
  ['2027-03-23', '2027-03-29', '2027-03-30T08:00:00.000Z'],
  ['2027-10-26', '2027-11-01', '2027-11-02T09:00:00.000Z'],
])('keeps the wall-clock time of %s 09:00 across a clock change', async (date, weekStart, expectedStart) => {
  await createDraftShift(team, { date });

  expect((await copyLastWeek(weekStart)).rotaWeek.shifts).toMatchObject([{ start: expectedStart }]);
});

it('skips a shift that a clock change takes over 16 h', async () => {
  await createDraftShift(team, { date: '2027-10-23', startTime: '16:00', endTime: '08:00' });

  expect(await copyLastWeek('2027-10-25')).toMatchObject({
    addedCount: 0,
    skippedShifts: [{ date: '2027-10-30' }],
  });
});

it('opens the shift of a member on leave', async () => {
  await createDraftShift(team);
  await createLeaveRequest(team, { startDate: '2027-01-20' });

  expect(await copyLastWeek()).toMatchObject(buildOpenedResult('Tom is away then.'));
});

it('opens the shift of a removed member', async () => {
  await createDraftShift(team, { membershipId: (await createMember(team, { status: 'removed' })).id });

  expect(await copyLastWeek()).toMatchObject(buildOpenedResult("Amara isn't on the team."));
});

it('opens a shift that overlaps one at another branch', async () => {
  await createDraftShift(team);
  await createDraftShift(team, { branchId: (await createBranch(team)).id, date: '2027-01-20' });

  expect(await copyLastWeek()).toMatchObject(
    buildOpenedResult('Tom already works 09:00 – 17:00 at Station Road that day.'),
  );
});

it('keeps the assignee during sickness that has no end date', async () => {
  await createDraftShift(team);
  await createSicknessEpisode(team, { endDate: null });

  expect((await copyLastWeek()).rotaWeek.shifts).toMatchObject([
    { membershipId: team.staff.id, isAssigneeAway: true },
  ]);
});

it('adds nothing the second time, even after the copy has been moved', async () => {
  await createDraftShift(team);
  const { rotaWeek } = await copyLastWeek();
  await putShift(team, rotaWeek.shifts[0], { date: '2027-01-21', membershipId: team.owner.id });

  expect(await copyLastWeek()).toMatchObject({ addedCount: 0, openedShifts: [] });
});

it('adds each of two identical open shifts once under concurrent requests', async () => {
  await createDraftShift(team, { membershipId: null });
  await createDraftShift(team, { membershipId: null });

  const results = await Promise.all([copyLastWeek(), copyLastWeek()]);

  expect(results.map(({ addedCount }) => addedCount).sort()).toEqual([0, 2]);
});

it('returns last_week_empty when there is nothing to copy', async () => {
  expect(await copyLastWeek()).toMatchObject({ code: 'last_week_empty' });
});
