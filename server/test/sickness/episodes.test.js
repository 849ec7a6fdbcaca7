import { beforeEach, describe, expect, it } from 'vitest';
import { endOngoingSickness } from '../../src/modules/sickness/removal.js';
import { listSicknessActions } from '../../src/modules/sickness/sicknessActions.js';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createUploadedFile } from '../factories/files.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { getBalance } from '../leave/leaveClient.js';
import { getActor } from '../support/actors.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff);
});

const getEpisode = async (episode) => (await team.manager.client.get(`/sickness/${episode.id}`)).body;

async function addFitNote(episode) {
  const file = await createUploadedFile(team, team.staff);
  await team.staff.client.post(`/sickness/${episode.id}/fit-notes`, { fileId: file.id });
  return file;
}

describe('POST /members/:id/sickness', () => {
  const postReport = (startDate = '2027-01-12', endDate = startDate, caller = team.staff) =>
    caller.client.post(`/members/${team.staff.id}/sickness`, { startDate, endDate });

  it('notifies holders of staff.view with a link to the episode', async () => {
    const { body: episode } = await postReport();

    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Tom Hale is away', path: `/sickness/${episode.id}` },
    ]);
  });

  it('notifies the member when a manager records it', async () => {
    await postReport('2027-01-12', null, team.manager);

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: "You're marked as away" },
    ]);
  });

  it('notifies the rota editors of another branch where the member has a shift', async () => {
    const { id: branchId } = await createBranch(team);
    const editor = await createMember(team, { role: 'manager', branchIds: [branchId] });
    await createPublishedShift(team, { branchId, date: '2027-01-12' });

    await postReport();

    expect(await listMemberNotifications(server, editor)).toMatchObject([
      { title: 'Tom Hale is away', path: `/rota?branchId=${branchId}&date=2027-01-12` },
    ]);
  });

  it('shows an episode with no end date in the calendar for only the next 14 days', async () => {
    await postReport('2027-01-12', null);

    const { body: days } = await team.manager.client.get('/absences', { date: '2027-01-12' });

    expect(days.findLast(({ absences }) => absences.length > 0).date).toBe('2027-01-26');
  });

  it('keeps the shift assigned and marks it as uncovered', async () => {
    const shift = await createPublishedShift(team, { date: '2027-01-12' });

    const { body: episode } = await postReport();

    const { body: rotaWeek } = await team.manager.client.get('/rotas', {
      branchId: team.branch.id,
      weekStart: '2027-01-11',
    });
    expect(rotaWeek.shifts).toMatchObject([{ membershipId: team.staff.id, isAssigneeAway: true }]);
    expect((await getEpisode(episode)).uncoveredShifts).toMatchObject([{ id: shift.id, canFindCover: true }]);
  });

  it('stores one of two concurrent reports for the same date', async () => {
    const responses = await Promise.all([postReport(), postReport()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('returns 409 after the start of an episode with no end date', async () => {
    await createSicknessEpisode(team, { startDate: '2027-01-04', endDate: null });

    expect((await postReport()).body.message).toBe('Sickness is already recorded: from Mon 4 Jan.');
  });

  it("extends Friday's unclosed episode with Monday's report", async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-01-08' });

    const response = await postReport('2027-01-11');

    expect(response.body).toMatchObject({
      id: episode.id,
      startDate: '2027-01-08',
      endDate: '2027-01-11',
      days: 2,
    });
  });

  it('extends an episode across a bank holiday that the member does not work', async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2026-12-31' });

    expect((await postReport('2027-01-04')).body).toMatchObject({ id: episode.id, days: 2 });
  });

  it.each([
    ['a working day', '2027-01-07', () => {}],
    ['a rostered shift', '2027-01-08', () => createPublishedShift(team, { date: '2027-01-09' })],
  ])('starts a new episode after %s', async (_description, startDate, createGapRows) => {
    await createSicknessEpisode(team, { startDate });
    await createGapRows();

    expect((await postReport('2027-01-11')).body.startDate).toBe('2027-01-11');
  });

  it('returns 400 for an episode with no end date that starts over 400 days ago', async () => {
    const response = await postReport('2017-01-12', null);

    expect(response.body.fieldErrors).toEqual({ startDate: 'Choose a first day in the last 400 days.' });
  });
});

describe('PUT /sickness/:id/dates', () => {
  it.each([
    ['staff', 400],
    ['manager', 200],
  ])('for a postponement of a past start date by team.%s returns %i', async (memberKey, expectedStatus) => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-01-04', endDate: null });

    const response = await team[memberKey].client.put(`/sickness/${episode.id}/dates`, {
      startDate: '2027-01-12',
      endDate: null,
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('POST /sickness/:id/close', () => {
  const postClose = (episode, returnDate) =>
    team.manager.client.post(`/sickness/${episode.id}/close`, { returnDate });

  it('does not count the return date as a sick day', async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-01-07', endDate: null });

    const response = await postClose(episode, '2027-01-12');

    expect(response.body).toMatchObject({
      status: 'closed',
      endDate: '2027-01-11',
      returnDate: '2027-01-12',
      days: 3,
    });
  });

  it('returns 400 for a return on the first day', async () => {
    const episode = await createSicknessEpisode(team);

    expect((await postClose(episode, episode.startDate)).body.fieldErrors).toHaveProperty('returnDate');
  });

  it('returns 409 when the episode would reach into a later one', async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-01-04' });
    await createSicknessEpisode(team, { startDate: '2027-01-08' });

    expect((await postClose(episode, '2027-01-11')).body.code).toBe('sickness_overlap');
  });

  it("returns 403 for a manager's own episode", async () => {
    const episode = await createSicknessEpisode(team, { membershipId: team.manager.id });

    expect((await postClose(episode, '2027-01-14')).status).toBe(403);
  });

  it("refuses the member's change of dates afterwards", async () => {
    const episode = await createSicknessEpisode(team);
    await postClose(episode, '2027-01-14');

    const response = await team.staff.client.put(`/sickness/${episode.id}/dates`, {
      startDate: '2027-01-13',
      endDate: null,
    });

    expect(response.status).toBe(403);
  });
});

describe('fit notes', () => {
  it.each([
    ['2027-01-06', false],
    ['2027-01-05', true],
  ])('on 12 January, for an episode from %s, sets isFitNoteDue to %s', async (startDate, expectedValue) => {
    const episode = await createSicknessEpisode(team, { startDate, endDate: null });

    expect((await getEpisode(episode)).isFitNoteDue).toBe(expectedValue);
  });

  it('stops requesting a fit note once one is attached', async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-01-04', endDate: null });

    const file = await addFitNote(episode);

    expect(await getEpisode(episode)).toMatchObject({ isFitNoteDue: false, fitNotes: [{ id: file.id }] });
  });

  it('notifies holders of staff.view when the member attaches one', async () => {
    const episode = await createSicknessEpisode(team);

    await addFitNote(episode);

    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Tom Hale added a document', path: `/sickness/${episode.id}` },
    ]);
  });

  it("returns 404 for deleting another episode's fit note", async () => {
    const file = await addFitNote(await createSicknessEpisode(team, { startDate: '2027-01-04' }));
    const episode = await createSicknessEpisode(team);

    expect((await team.manager.client.delete(`/sickness/${episode.id}/fit-notes/${file.id}`)).status).toBe(
      404,
    );
  });
});

describe('DELETE /sickness/:id', () => {
  it('deletes the fit notes with the episode', async () => {
    const episode = await createSicknessEpisode(team);
    const file = await addFitNote(episode);

    await team.manager.client.delete(`/sickness/${episode.id}`);

    expect((await team.staff.client.get(`/files/${file.id}`)).status).toBe(404);
  });

  it('notifies holders of staff.view when the member withdraws a report', async () => {
    const episode = await createSicknessEpisode(team);

    await team.staff.client.delete(`/sickness/${episode.id}`);

    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Tom Hale is no longer away' },
    ]);
  });

  it.each([
    ['2027-01-12', 204],
    ['2027-01-11', 403],
  ])("for the member's own episode from %s returns %i", async (startDate, expectedStatus) => {
    const episode = await createSicknessEpisode(team, { startDate });

    expect((await team.staff.client.delete(`/sickness/${episode.id}`)).status).toBe(expectedStatus);
  });
});

describe('POST /sickness/:id/restore-leave', () => {
  const postRestore = (episode) => team.manager.client.post(`/sickness/${episode.id}/restore-leave`);

  beforeEach(() => createLeaveRequest(team, { startDate: '2027-07-19', endDate: '2027-07-23' }));

  it.each([
    ['2027-07-21', '2027-07-22', 22],
    ['2027-07-16', '2027-07-19', 21],
    ['2027-07-18', '2027-07-25', 25],
  ])('after sickness from %s to %s leaves a balance of %i', async (startDate, endDate, expectedBalance) => {
    await postRestore(await createSicknessEpisode(team, { startDate, endDate }));

    expect((await getBalance(team.staff)).remainingDays).toBe(expectedBalance);
  });

  it('offers the days only until they are given back', async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-07-21', endDate: '2027-07-22' });
    expect(await getEpisode(episode)).toMatchObject({ restorableLeaveDays: 2, canRestoreLeave: true });

    await postRestore(episode);

    expect((await postRestore(episode)).body.code).toBe('no_leave_to_restore');
  });
});

describe('endOngoingSickness', () => {
  it('ends an episode with no end date on the date of removal', async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-01-04', endDate: null });

    await endOngoingSickness(server.context, team.staff, '2027-01-12');

    expect((await getEpisode(episode)).endDate).toBe('2027-01-12');
  });
});

describe('listSicknessActions', () => {
  it('lists only the episodes that need a fit note or a return date', async () => {
    await createSicknessEpisode(team, { startDate: '2026-12-01', closedAt: new Date('2026-12-02') });
    await createSicknessEpisode(team, { startDate: '2027-01-05' });
    await createSicknessEpisode(team, { startDate: '2027-01-12' });
    await createSicknessEpisode(team, {
      membershipId: team.owner.id,
      startDate: '2027-01-04',
      endDate: null,
    });
    await createSicknessEpisode(team, { membershipId: team.manager.id, startDate: '2027-01-05' });

    const actions = await listSicknessActions(server.context, await getActor(server, team.manager), [
      team.branch.id,
    ]);

    expect(actions.map(({ title }) => title)).toEqual(['Fit note due from Olivia', 'Is Tom back at work?']);
  });
});
