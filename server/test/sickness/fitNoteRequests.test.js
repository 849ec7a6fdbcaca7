import { beforeEach, expect, it } from 'vitest';
import { requestDueFitNotes } from '../../src/modules/sickness/fitNoteRequests.js';
import { createSicknessEpisode } from '../factories/absences.js';
import { createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const EIGHTH_MORNING = '2027-01-12T09:00:00Z';
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const createEpisode = (overrides) =>
  createSicknessEpisode(team, { startDate: '2027-01-05', endDate: null, ...overrides });

function runJobAt(isoInstant) {
  server.setCurrentTime(isoInstant);
  return requestDueFitNotes(server.context);
}

it('notifies the member once from the eighth day', async () => {
  const episode = await createEpisode();

  await runJobAt(EIGHTH_MORNING);
  await runJobAt('2027-01-12T10:00:00Z');

  expect(await listMemberNotifications(server, team.staff)).toMatchObject([
    { title: 'Your managers need a document', path: `/sickness/${episode.id}` },
  ]);
});

it.each([
  ['on the seventh day', {}, '2027-01-11T12:00:00Z'],
  ['before 09:00', {}, '2027-01-12T08:00:00Z'],
  ['for an episode of seven days', { endDate: '2027-01-11' }, EIGHTH_MORNING],
])('sends nothing %s', async (_description, overrides, isoInstant) => {
  await createEpisode(overrides);

  await runJobAt(isoInstant);

  expect(await listMemberNotifications(server, team.staff)).toEqual([]);
});
