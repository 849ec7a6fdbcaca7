import { beforeEach, describe, expect, it } from 'vitest';
import { publishedShifts } from '../../src/db/schema/rota.js';
import { listPublishedShifts } from '../../src/modules/rota/rotaWeekLookup.js';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { insertRow } from '../factories/rows.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { listMemberNotifications } from '../support/inbox.js';
import { deleteShift, fetchRotaWeek, putShift } from '../support/rotaRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let colleague;

beforeEach(async () => {
  team = await createTeam(server);
  colleague = await createMember(team);
});

const postPublish = ({ rotaWeekId }) => team.manager.client.post(`/rotas/${rotaWeekId}/publish`);
const postDiscard = ({ rotaWeekId }) => team.manager.client.post(`/rotas/${rotaWeekId}/discard`);
const fetchPublishedShifts = async () => (await fetchRotaWeek(team, team.staff)).shifts;

async function listNotificationBodies(member) {
  return (await listMemberNotifications(server, member)).map(({ body }) => body);
}

describe('first publish', () => {
  it('shows the shifts to staff and notifies only their assignees', async () => {
    await createDraftShift(team);

    await postPublish(await createDraftShift(team, { date: '2027-01-14' }));

    expect(await fetchPublishedShifts()).toHaveLength(2);
    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Your rota for 11 – 17 Jan is ready', body: 'You have 2 shifts at High Street.' },
    ]);
    expect(await listNotificationBodies(colleague)).toEqual([]);
  });

  it('reports the deletion of a shift that was published before its week', async () => {
    const shift = await createDraftShift(team);
    await insertRow(server, publishedShifts, shift);
    await deleteShift(team, shift);

    await postPublish(shift);

    expect(await listNotificationBodies(team.staff)).toEqual([
      'You no longer work Wed 13 Jan, 09:00 – 17:00.',
    ]);
  });

  it('counts a shift that was published before its week', async () => {
    await insertRow(server, publishedShifts, await createDraftShift(team));

    await postPublish(await createDraftShift(team, { date: '2027-01-14' }));

    expect(await listNotificationBodies(team.staff)).toEqual(['You have 2 shifts at High Street.']);
  });

  it('notifies once for two concurrent requests', async () => {
    const shift = await createDraftShift(team);

    await Promise.all([postPublish(shift), postPublish(shift)]);

    expect(await listNotificationBodies(team.staff)).toHaveLength(1);
  });

  it('lists a member without an account in the diff as not notified', async () => {
    const { id } = await createMember(team, { name: 'Leah Brooks', userId: null, linkedAt: null });
    const shift = await createDraftShift(team, { membershipId: id });

    const response = await team.manager.client.get(`/rotas/${shift.rotaWeekId}/diff`);

    expect(response.body).toMatchObject({
      changes: [{ before: null, after: { id: shift.id } }],
      members: [{ id, isNotified: false }],
    });
  });
});

describe('republish', () => {
  let shift;

  beforeEach(async () => {
    shift = await createPublishedShift(team);
  });

  it('keeps a reassigned shift with its first assignee until then', async () => {
    await putShift(team, shift, { membershipId: colleague.id });
    expect(await fetchPublishedShifts()).toMatchObject([{ membershipId: team.staff.id }]);

    await postPublish(shift);

    expect(await fetchPublishedShifts()).toMatchObject([{ membershipId: colleague.id }]);
  });

  it('notifies only the two members of a reassignment', async () => {
    await createPublishedShift(team, { membershipId: team.owner.id });
    await putShift(team, shift, { membershipId: colleague.id });

    await postPublish(shift);

    expect(await listNotificationBodies(team.staff)).toEqual([
      'You no longer work Wed 13 Jan, 09:00 – 17:00.',
    ]);
    expect(await listNotificationBodies(colleague)).toEqual(['New shift: Wed 13 Jan, 09:00 – 17:00.']);
    expect(await listNotificationBodies(team.owner)).toEqual([]);
  });

  it('stores and reports the previous times of a changed shift', async () => {
    await putShift(team, shift, { startTime: '12:00', endTime: '20:00' });

    await postPublish(shift);

    expect(await listNotificationBodies(team.staff)).toEqual([
      'Wed 13 Jan, 09:00 – 17:00 is now Wed 13 Jan, 12:00 – 20:00.',
    ]);
    expect(await listPublishedShifts(server.context, shift.rotaWeekId)).toMatchObject([
      { previousTimes: { date: '2027-01-13', startTime: '09:00', endTime: '17:00' } },
    ]);
  });

  it('removes a deleted shift', async () => {
    await deleteShift(team, shift);

    await postPublish(shift);

    expect(await fetchPublishedShifts()).toEqual([]);
  });

  it('exchanges the assignees of two overlapping shifts', async () => {
    const otherShift = await createPublishedShift(team, { membershipId: colleague.id, startTime: '10:00' });
    await putShift(team, shift, { membershipId: null });
    await putShift(team, otherShift, { membershipId: team.staff.id });
    await putShift(team, shift, { membershipId: colleague.id, version: 2 });

    await postPublish(shift);

    expect(await fetchPublishedShifts()).toMatchObject([
      { membershipId: colleague.id },
      { membershipId: team.staff.id },
    ]);
  });
});

describe('a time entry that follows a draft change', () => {
  const date = '2027-01-11';

  it.each([
    ['deletion', (shift) => deleteShift(team, shift)],
    ['reassignment', (shift) => putShift(team, shift, { membershipId: colleague.id })],
    ['move to another date', (shift) => putShift(team, shift, { date: '2027-01-14' })],
  ])('drops the %s on publish and reports it', async (_description, changeShift) => {
    const shift = await createPublishedShift(team, { date });
    await changeShift(shift);
    await createTimeEntry(team, { shiftId: shift.id });

    const response = await postPublish(shift);

    expect(response.body).toMatchObject({
      notifiedCount: 0,
      droppedChanges: [{ date }],
      rotaWeek: { shifts: [{ id: shift.id, membershipId: team.staff.id, state: 'published' }] },
    });
  });

  it('opens a draft that overlaps the restored shift', async () => {
    const shift = await createPublishedShift(team, { date });
    await deleteShift(team, shift);
    await createDraftShift(team, { date, startTime: '12:00' });
    await createTimeEntry(team, { shiftId: shift.id });

    const response = await postPublish(shift);

    expect(response.body.openedShifts).toMatchObject([{ startTime: '12:00' }]);
    expect(await fetchPublishedShifts()).toMatchObject([
      { membershipId: team.staff.id },
      { membershipId: null },
    ]);
  });
});

describe('discard', () => {
  it('reverts additions, edits and deletions without notifying', async () => {
    await deleteShift(team, await createPublishedShift(team));
    await putShift(team, await createPublishedShift(team, { date: '2027-01-14' }), { date: '2027-01-13' });

    const response = await postDiscard(await createDraftShift(team, { date: '2027-01-14' }));

    expect(response.body.rotaWeek).toMatchObject({
      draft: { changeCount: 0 },
      shifts: [{ date: '2027-01-13' }, { date: '2027-01-14', version: 3 }],
    });
    expect(await listNotificationBodies(team.staff)).toEqual([]);
  });

  it('opens a shift whose assignee is now on leave', async () => {
    const shift = await createPublishedShift(team);
    await deleteShift(team, shift);
    await createLeaveRequest(team);

    expect((await postDiscard(shift)).body).toMatchObject({
      openedShifts: [{ date: '2027-01-13', reason: 'Tom is away then.' }],
      rotaWeek: { shifts: [{ id: shift.id, membershipId: null }] },
    });
  });

  it('restores a shift to an assignee who is now sick', async () => {
    const shift = await createPublishedShift(team);
    await deleteShift(team, shift);
    await createSicknessEpisode(team);

    expect((await postDiscard(shift)).body.rotaWeek.shifts).toMatchObject([{ membershipId: team.staff.id }]);
  });
});
