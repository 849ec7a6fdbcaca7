import { beforeEach, describe, expect, it } from 'vitest';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { buildShiftBody, createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { deleteShift, fetchRotaWeek, putShift } from '../support/rotaRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postShift = (overrides, caller = team.owner) =>
  caller.client.post('/shifts', buildShiftBody(team, overrides));
const listStatuses = (responses) => responses.map(({ status }) => status).sort();
const buildConflict = (code) => ({ status: 409, body: { code } });

describe('shift length', () => {
  it.each([
    ['2027-10-30', 570],
    ['2027-03-27', 450],
    ['2027-01-16', 510],
  ])('counts 22:00 to 07:00 with a 30 min break from %s as %i min', async (date, expectedMinutes) => {
    const response = await postShift({ date, startTime: '22:00', endTime: '07:00', breakMin: 30 });

    expect(response.body.rotaWeek.shifts).toMatchObject([{ minutes: expectedMinutes }]);
  });

  it('accepts exactly 16 h', async () => {
    expect(await postShift({ startTime: '16:00', endTime: '08:00' })).toMatchObject({ status: 201 });
  });

  it.each([
    [
      '17 h across a clock change',
      { date: '2027-10-30', startTime: '16:00', endTime: '08:00' },
      { endTime: 'That is 17 h. A shift can be 16 h at most.' },
    ],
    ['equal start and end times', { endTime: '09:00' }, { endTime: 'The shift has to end after it starts.' }],
    [
      'a break as long as the shift',
      { breakMin: 480 },
      { breakMin: 'The break has to be shorter than the shift.' },
    ],
  ])('returns a field error for %s', async (_description, overrides, expectedErrors) => {
    expect(await postShift(overrides)).toMatchObject({ status: 400, body: { fieldErrors: expectedErrors } });
  });
});

describe('overlap', () => {
  it.each([
    [409, '05:00', '09:00'],
    [201, '06:00', '10:00'],
  ])(
    'returns %i for Monday %s to %s at another branch after a night shift that ends at 06:00',
    async (expectedStatus, startTime, endTime) => {
      const branch = await createBranch(team);
      await createDraftShift(team, { date: '2027-06-13', startTime: '22:00', endTime: '06:00' });

      const response = await postShift({ branchId: branch.id, date: '2027-06-14', startTime, endTime });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('ignores a published shift that the same week deletes in draft', async () => {
    await deleteShift(team, await createPublishedShift(team));

    expect(await postShift()).toMatchObject({ status: 201 });
  });

  it('counts a published shift that another rota week deletes in draft', async () => {
    const branch = await createBranch(team);
    await deleteShift(team, await createPublishedShift(team));

    expect(await postShift({ branchId: branch.id })).toMatchObject(buildConflict('shift_overlap'));
  });

  it('allows identical open shifts', async () => {
    await postShift({ membershipId: null });

    expect(await postShift({ membershipId: null })).toMatchObject({ status: 201 });
  });

  it('accepts one of several concurrent overlapping inserts across branches', async () => {
    const branchIds = [team.branch.id, (await createBranch(team)).id];

    const responses = await Promise.all(
      ['08:00', '09:00', '10:00'].flatMap((startTime) =>
        branchIds.map((branchId) => postShift({ branchId, startTime })),
      ),
    );

    expect(listStatuses(responses)).toEqual([201, 409, 409, 409, 409, 409]);
  });
});

describe('assignee', () => {
  it('returns 409 during approved leave', async () => {
    await createLeaveRequest(team);

    expect(await postShift()).toMatchObject(buildConflict('member_absent'));
  });

  it('accepts a morning shift before an afternoon of leave', async () => {
    await createLeaveRequest(team, { halfStart: true });

    expect(await postShift({ endTime: '12:00' })).toMatchObject({ status: 201 });
  });

  it('returns 409 for a removed member', async () => {
    const member = await createMember(team, { status: 'removed' });

    expect(await postShift({ membershipId: member.id })).toMatchObject(buildConflict('member_inactive'));
  });

  it("returns 403 for a member outside the manager's branches", async () => {
    const member = await createMember(team, { branchIds: [(await createBranch(team)).id] });

    expect(await postShift({ membershipId: member.id }, team.manager)).toMatchObject({ status: 403 });
  });

  it('returns 404 for a member of another organisation', async () => {
    const otherTeam = await createTeam(server);

    expect(await postShift({ membershipId: otherTeam.staff.id })).toMatchObject({ status: 404 });
  });

  it('accepts a shift with a warning during sickness that has no end date', async () => {
    await createSicknessEpisode(team, { endDate: null });

    const response = await postShift({ date: '2027-02-10', breakMin: 30 });

    expect(response.body).toMatchObject({
      warnings: [{ message: "Tom is away then, so this shift won't count as cover." }],
      rotaWeek: { shifts: [{ membershipId: team.staff.id, isAssigneeAway: true }] },
    });
  });

  it.each(['/shifts', '/shifts/preview'])(
    'returns equal bodies from %s for leave and sickness without staff.view',
    async (path) => {
      const editor = await createMember(team, { permissions: ['rota.edit'] });
      await createLeaveRequest(team, { startDate: '2027-01-13' });
      await createSicknessEpisode(team, { startDate: '2027-01-14' });

      const leaveResponse = await editor.client.post(path, buildShiftBody(team, { date: '2027-01-13' }));
      const sicknessResponse = await editor.client.post(path, buildShiftBody(team, { date: '2027-01-14' }));

      expect(sicknessResponse.body).toEqual(leaveResponse.body);
    },
  );

  it('accepts the reversal of a move from a sick member', async () => {
    const shift = await createDraftShift(team);
    await createSicknessEpisode(team);
    await putShift(team, shift, { membershipId: null });

    expect(await putShift(team, shift, { version: 2 })).toMatchObject({ status: 200 });
  });

  it("keeps the note of a removed member's shift editable", async () => {
    const member = await createMember(team, { status: 'removed' });
    const shift = await createDraftShift(team, { membershipId: member.id });

    expect(await putShift(team, shift, { note: 'Keys are in the safe' })).toMatchObject({ status: 200 });
  });
});

describe('version', () => {
  it('accepts one of two concurrent edits of the same version', async () => {
    const shift = await createDraftShift(team);

    const responses = await Promise.all(
      ['16:00', '18:00'].map((endTime) => putShift(team, shift, { endTime })),
    );

    expect(listStatuses(responses)).toEqual([200, 409]);
    expect((await fetchRotaWeek(team, team.manager)).shifts).toMatchObject([{ version: 2 }]);
  });

  it.each([
    ['an edit', putShift],
    ['a deletion', deleteShift],
  ])('returns 409 for %s with a stale version', async (_description, sendRequest) => {
    const shift = await createDraftShift(team);
    await putShift(team, shift, { endTime: '18:00' });

    expect(await sendRequest(team, shift)).toMatchObject(buildConflict('stale_version'));
  });
});

describe('PUT /shifts/:id', () => {
  it('returns a field error for a date in another week', async () => {
    const response = await putShift(team, await createDraftShift(team), { date: '2027-01-18' });

    expect(response.body.fieldErrors).toEqual({ date: 'Choose a day in the same week.' });
  });
});

describe('a shift with a time entry', () => {
  let shift;

  beforeEach(async () => {
    shift = await createPublishedShift(team, { date: '2027-01-11' });
    await createTimeEntry(team, { shiftId: shift.id });
  });

  it('cannot be deleted', async () => {
    expect(await deleteShift(team, shift)).toMatchObject(buildConflict('shift_has_time_entry'));
  });

  it('cannot be reassigned', async () => {
    expect(await putShift(team, shift, { membershipId: null })).toMatchObject(
      buildConflict('shift_has_time_entry'),
    );
  });

  it('cannot be moved to another date', async () => {
    expect(await putShift(team, shift, { date: '2027-01-14' })).toMatchObject(
      buildConflict('shift_has_time_entry'),
    );
  });

  it('accepts new times', async () => {
    const response = await putShift(team, shift, { endTime: '18:00' });

    expect(response.body.rotaWeek.shifts).toMatchObject([{ endTime: '18:00', canReassign: false }]);
  });
});

describe('POST /shifts/preview', () => {
  const postPreview = (overrides) =>
    team.manager.client.post('/shifts/preview', buildShiftBody(team, overrides));

  it('returns the length and overtime warning without saving', async () => {
    await createContract(team, team.staff, { hoursPerWeek: 6 });

    const response = await postPreview({ breakMin: '30' });

    expect(response.body).toEqual({
      minutes: 450,
      blocker: null,
      warnings: [{ code: 'overtime', message: 'Takes Tom to 7.5 h this week, 1.5 h over contract.' }],
    });
    expect((await fetchRotaWeek(team, team.manager)).shifts).toEqual([]);
  });

  it('names the overlapping shift', async () => {
    await createDraftShift(team);

    expect((await postPreview()).body.blocker.message).toBe('Tom already works 09:00 – 17:00 that day.');
  });

  it('does not compare the edited shift with itself', async () => {
    const { id } = await createPublishedShift(team);

    expect((await postPreview({ id, endTime: '18:00' })).body.blocker).toBeNull();
  });
});

describe('GET /branches/:id/shift-suggestions', () => {
  it('orders times and labels by frequency', async () => {
    await createDraftShift(team, { date: '2027-01-11', label: 'Counter', breakMin: 30 });
    await createDraftShift(team, { date: '2027-01-12', label: 'Counter', breakMin: 30 });
    await createDraftShift(team, { label: 'Dispenser', endTime: '13:00' });

    const response = await team.manager.client.get(`/branches/${team.branch.id}/shift-suggestions`);

    expect(response.body).toEqual({
      times: [
        { startTime: '09:00', endTime: '17:00', breakMin: 30 },
        { startTime: '09:00', endTime: '13:00', breakMin: 0 },
      ],
      labels: ['Counter', 'Dispenser'],
    });
  });
});
