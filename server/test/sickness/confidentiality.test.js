import { beforeEach, describe, expect, it } from 'vitest';
import { PERMISSIONS } from '../../src/lib/permissions.js';
import { listLeaveActions } from '../../src/modules/leave/leaveActions.js';
import { listSicknessActions } from '../../src/modules/sickness/sicknessActions.js';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createUploadedFile } from '../factories/files.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { bookLeave } from '../leave/leaveClient.js';
import { getActor } from '../support/actors.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const SICK_DATES = { startDate: '2027-01-11', endDate: '2027-01-11' };
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const getBody = async (member, path, query) => (await member.client.get(path, query)).body;
const getCalendar = (member) => getBody(member, '/absences', { date: SICK_DATES.startDate });

async function reportSickness(caller = team.staff) {
  return (
    await caller.client.post(`/members/${team.staff.id}/sickness`, { ...SICK_DATES, notes: 'Migraine' })
  ).body;
}

describe.each([
  [
    'staff.view at another branch only',
    async () => ({ role: 'manager', branchIds: [(await createBranch(team)).id] }),
  ],
  [
    'every flag except staff.view',
    () => ({ permissions: PERMISSIONS.filter((flag) => flag !== 'staff.view') }),
  ],
  ['no flag', () => ({})],
])('a colleague with %s', (_description, buildMemberValues) => {
  let colleague;
  let episode;

  beforeEach(async () => {
    colleague = await createMember(team, await buildMemberValues());
    episode = await reportSickness();
  });

  it('is refused the episode, the history and the fit note', async () => {
    const file = await createUploadedFile(team, team.manager);
    await team.manager.client.post(`/sickness/${episode.id}/fit-notes`, { fileId: file.id });
    const paths = [`/sickness/${episode.id}`, `/members/${team.staff.id}/sickness`, `/files/${file.id}`];
    const listStatuses = (member) =>
      Promise.all(paths.map(async (path) => (await member.client.get(path)).status));

    expect(await listStatuses(colleague)).toEqual([403, 403, 403]);
    expect(await listStatuses(team.staff)).toEqual([200, 200, 200]);
  });

  it('finds it in no list, calendar, rota, action or notification', async () => {
    const actor = await getActor(server, colleague);

    const visibleText = JSON.stringify([
      await getBody(colleague, '/sickness'),
      await getCalendar(colleague),
      await getBody(colleague, '/rotas', { branchId: team.branch.id, weekStart: SICK_DATES.startDate }),
      await listSicknessActions(server.context, actor, actor.accessibleBranchIds),
      await listMemberNotifications(server, colleague),
    ]);

    expect(visibleText).not.toMatch(new RegExp(`sick|Migraine|${episode.id}`, 'i'));
  });
});

describe('a holder of leave.approve without staff.view', () => {
  let approver;

  beforeEach(async () => {
    approver = await createMember(team, { permissions: ['leave.approve'] });
  });

  it('gets the same calendar, impact, balances and actions with and without an episode', async () => {
    const request = await createLeaveRequest(team, {
      ...SICK_DATES,
      membershipId: team.manager.id,
      status: 'pending',
    });
    const readResponses = async () => [
      await getCalendar(approver),
      await getBody(approver, `/leave/${request.id}`),
      await getBody(approver, '/leave-balances'),
      await listLeaveActions(server.context, await getActor(server, approver), [team.branch.id]),
      await listMemberNotifications(server, approver),
    ];
    const expectedResponses = await readResponses();

    await reportSickness();

    expect(await readResponses()).toEqual(expectedResponses);
  });

  it('cannot distinguish given-back days from leave that was shortened and recorded', async () => {
    const week = { startDate: '2027-07-19', endDate: '2027-07-23' };
    const controlMember = await createMember(team, { name: team.staff.name });
    const controlRequest = await createLeaveRequest(team, { ...week, membershipId: controlMember.id });
    await team.manager.client.post(`/leave/${controlRequest.id}/shorten`, { ...week, endDate: '2027-07-20' });
    await team.manager.client.post(`/members/${controlMember.id}/leave`, {
      ...week,
      startDate: '2027-07-23',
    });
    await createLeaveRequest(team, week);
    const episode = await createSicknessEpisode(team, { startDate: '2027-07-21', endDate: '2027-07-22' });

    await team.manager.client.post(`/sickness/${episode.id}/restore-leave`);

    async function listDetails(member) {
      const { items } = await getBody(approver, `/members/${member.id}/leave`);
      const details = await Promise.all(items.map((item) => getBody(approver, `/leave/${item.id}`)));
      return new Set(details.map(({ id, membershipId, ...detail }) => detail));
    }
    expect(await listDetails(team.staff)).toEqual(await listDetails(controlMember));
  });
});

describe('leave and sickness on the same date', () => {
  it('give the same calendar to a colleague with no flag', async () => {
    const colleague = await createMember(team);
    const episode = await reportSickness();
    const sicknessCalendar = await getCalendar(colleague);
    await team.manager.client.delete(`/sickness/${episode.id}`);

    await bookLeave(team, SICK_DATES);

    expect(await getCalendar(colleague)).toEqual(sicknessCalendar);
  });

  it('give the same notification to a holder of only rota.edit', async () => {
    const editor = await createMember(team, { permissions: ['rota.edit'] });

    await reportSickness();
    await bookLeave(team, SICK_DATES);

    const expectedNotification = {
      kind: 'leave',
      title: 'Tom Hale is away',
      body: 'From Mon 11 Jan. Check the rota for shifts that need cover.',
      path: `/rota?branchId=${team.branch.id}&date=2027-01-11`,
    };
    expect(await listMemberNotifications(server, editor)).toMatchObject([
      expectedNotification,
      expectedNotification,
    ]);
  });
});

it('mentions sickness in no notification text, even to those who may see it', async () => {
  await reportSickness(team.manager);

  const notifications = [
    ...(await listMemberNotifications(server, team.owner)),
    ...(await listMemberNotifications(server, team.staff)),
  ];

  expect(notifications).toHaveLength(2);
  expect(notifications.flatMap(({ title, body }) => [title, body]).join()).not.toMatch(/sick|Migraine/i);
});
