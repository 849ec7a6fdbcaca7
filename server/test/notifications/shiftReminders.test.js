import { beforeEach, expect, it } from 'vitest';
import { sicknessEpisodes } from '../../src/db/schema/sickness.js';
import { insertRow } from '../factories/rows.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const fetchReminders = async () => (await team.staff.client.get('/shift-reminders')).body;

const setReminderMinutes = (reminderMinutes) =>
  team.staff.client.put('/notification-preferences', { mutedKinds: [], reminderMinutes });

it('schedules a reminder 60 minutes before a published shift by default', async () => {
  const shift = await createPublishedShift(team);

  expect(await fetchReminders()).toEqual([
    {
      remindAt: '2027-01-13T08:00:00.000Z',
      title: 'Your shift starts at 09:00',
      body: 'Wed 13 Jan, 09:00 – 17:00 at High Street',
      path: `/shifts/${shift.id}`,
    },
  ]);
});

it('subtracts reminderMinutes as elapsed time across a clock change', async () => {
  await createPublishedShift(team, { date: '2027-03-28' });

  await setReminderMinutes(720);

  expect(await fetchReminders()).toMatchObject([{ remindAt: '2027-03-27T20:00:00.000Z' }]);
});

it('returns no reminders when reminderMinutes is null', async () => {
  await createPublishedShift(team);

  await setReminderMinutes(null);

  expect(await fetchReminders()).toEqual([]);
});

it('omits drafts and reminders in the past', async () => {
  await createDraftShift(team);
  await createPublishedShift(team, { date: '2027-01-12', startTime: '10:00' });

  expect(await fetchReminders()).toEqual([]);
});

it('omits a shift on a sick day', async () => {
  await createPublishedShift(team);
  await insertRow(server, sicknessEpisodes, {
    orgId: team.organisation.id,
    membershipId: team.staff.id,
    startDate: '2027-01-12',
    endDate: '2027-01-13',
    createdAt: server.context.getCurrentTime(),
  });

  expect(await fetchReminders()).toEqual([]);
});
