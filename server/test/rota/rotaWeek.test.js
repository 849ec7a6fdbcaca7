import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { buildShiftBody, createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { deleteShift, fetchRotaWeek, putShift } from '../support/rotaRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server, { branch: { minCover: { 1: 2, 3: 1 } } });
});

async function fetchStaffRow(caller) {
  const { members } = await fetchRotaWeek(team, caller);
  return members.find(({ id }) => id === team.staff.id);
}

describe('coverage', () => {
  const fetchWednesday = async () => (await fetchRotaWeek(team, team.manager)).days[2];

  it('marks a day below minCover as a gap', async () => {
    await createDraftShift(team, { date: '2027-01-11' });

    const { days } = await fetchRotaWeek(team, team.manager);

    expect(days[0]).toMatchObject({ assignedCount: 1, requiredCount: 2, isGap: true });
  });

  it('counts a night shift only on its start date', async () => {
    await createDraftShift(team, { startTime: '22:00', endTime: '06:00' });

    const { days } = await fetchRotaWeek(team, team.manager);

    expect(days.slice(2, 4)).toMatchObject([
      { assignedCount: 1, isGap: false },
      { assignedCount: 0, isGap: false },
    ]);
  });

  it('marks a day with an open shift as a gap although minCover is met', async () => {
    await createDraftShift(team);
    await createDraftShift(team, { membershipId: null });

    expect(await fetchWednesday()).toMatchObject({ assignedCount: 1, unfilledCount: 1, isGap: true });
  });

  it.each([
    ['sick', createSicknessEpisode],
    ['on leave', createLeaveRequest],
  ])('does not count the shift of a member who is %s', async (_description, createAbsence) => {
    await createDraftShift(team);
    await createAbsence(team);

    const { days, shifts } = await fetchRotaWeek(team, team.manager);

    expect(days[2]).toMatchObject({ assignedCount: 0, unfilledCount: 1, isGap: true });
    expect(shifts).toMatchObject([{ membershipId: team.staff.id, isAssigneeAway: true }]);
  });

  it('counts the shift of a member whose leave is pending', async () => {
    await createDraftShift(team);
    await createLeaveRequest(team, { status: 'pending' });

    expect(await fetchWednesday()).toMatchObject({ assignedCount: 1, isGap: false });
  });
});

describe('working copy', () => {
  it('totals planned hours across branches, counting each shift once', async () => {
    await createContract(team, team.staff, { hoursPerWeek: 20 });
    await createPublishedShift(team, { date: '2027-01-11' });
    await createDraftShift(team, { date: '2027-01-12' });
    await createPublishedShift(team, { branchId: (await createBranch(team)).id });

    expect(await fetchStaffRow(team.manager)).toMatchObject({
      hours: { plannedMinutes: 1440, thresholdMinutes: 1200, overtimeMinutes: 240 },
      otherBranchShifts: [{ date: '2027-01-13', branchName: 'Station Road' }],
    });
  });

  it("lists an assignee from another branch as unassignable for this branch's manager", async () => {
    const { id } = await createMember(team, { branchIds: [(await createBranch(team)).id] });
    await createDraftShift(team, { membershipId: id });

    expect((await fetchRotaWeek(team, team.manager)).members[0]).toMatchObject({ id, isAssignable: false });
    expect((await fetchRotaWeek(team, team.owner)).members[0]).toMatchObject({ id, isAssignable: true });
  });

  it('has no draft change once an edit is reverted', async () => {
    const shift = await createPublishedShift(team);
    await putShift(team, shift, { date: '2027-01-14' });

    const response = await putShift(team, shift, { version: 2 });

    expect(response.body.rotaWeek).toMatchObject({
      draft: { changeCount: 0 },
      shifts: [{ state: 'published' }],
    });
  });

  it("returns the organisation's local time from a server in New York", async () => {
    vi.stubEnv('TZ', 'America/New_York');
    onTestFinished(vi.unstubAllEnvs);
    await team.manager.client.post(
      '/shifts',
      buildShiftBody(team, { date: '2027-07-12', startTime: '00:30', endTime: '08:00' }),
    );

    const { shifts } = await fetchRotaWeek(team, team.manager, '2027-07-12');

    expect(shifts).toMatchObject([
      { start: '2027-07-11T23:30:00.000Z', date: '2027-07-12', startTime: '00:30' },
    ]);
  });

  it('names a bank holiday', async () => {
    const { days } = await fetchRotaWeek(team, team.manager, '2027-03-22');

    expect(days.map((day) => day.bankHoliday)).toEqual([null, null, null, null, 'Good Friday', null, null]);
  });

  it('discloses sickness only with staff.view', async () => {
    const editor = await createMember(team, { permissions: ['rota.edit'] });
    await createSicknessEpisode(team);

    expect((await fetchStaffRow(team.manager)).absences).toMatchObject([{ kind: 'sickness' }]);
    expect((await fetchStaffRow(editor)).absences).toEqual([
      { date: '2027-01-13', kind: 'away', part: 'day' },
    ]);
  });
});

describe('published copy', () => {
  it('is unaffected by draft additions, edits and deletions', async () => {
    await deleteShift(team, await createPublishedShift(team));
    await putShift(team, await createPublishedShift(team, { date: '2027-01-14' }), { endTime: '18:00' });
    await createDraftShift(team, { date: '2027-01-15' });

    expect(await fetchRotaWeek(team, team.staff)).toMatchObject({
      canEdit: false,
      draft: { changeCount: 0 },
      shifts: [{ date: '2027-01-13' }, { date: '2027-01-14', endTime: '17:00' }],
    });
  });

  it("omits the member's draft shifts at another branch", async () => {
    const branch = await createBranch(team);
    await createPublishedShift(team, { branchId: branch.id });
    await createDraftShift(team, { branchId: branch.id, date: '2027-01-14' });

    expect(await fetchStaffRow(team.staff)).toMatchObject({
      hours: { plannedMinutes: 480 },
      otherBranchShifts: [{ date: '2027-01-13' }],
    });
  });

  it("omits a colleague's hours and shifts at other branches", async () => {
    await createPublishedShift(team, { branchId: (await createBranch(team)).id });

    expect(await fetchStaffRow(await createMember(team))).toMatchObject({
      hours: null,
      otherBranchShifts: [],
    });
  });
});
