import { beforeEach, expect, it } from 'vitest';
import { createUnavailablePeriod } from '../factories/cover.js';
import { buildShiftBody } from '../factories/shifts.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postPeriod = (body) => team.staff.client.post('/unavailable-periods', body);

it("expands recurring and one-off periods to the week's dates without their notes", async () => {
  await postPeriod({ weekdays: [1], note: 'College' });
  await postPeriod({ startDate: '2027-01-17', endDate: '2027-01-19', startTime: '17:00', endTime: '21:00' });

  const response = await team.manager.client.get(`/branches/${team.branch.id}/unavailability`, {
    weekStart: '2027-01-11',
  });

  expect(response.body).toEqual([
    { membershipId: team.staff.id, date: '2027-01-11', startTime: '00:00', endTime: '00:00', isAllDay: true },
    {
      membershipId: team.staff.id,
      date: '2027-01-17',
      startTime: '17:00',
      endTime: '21:00',
      isAllDay: false,
    },
  ]);
});

it('omits one-off periods that have ended', async () => {
  await createUnavailablePeriod(team, { weekdays: null, startDate: '2027-01-11', endDate: '2027-01-11' });

  expect((await team.staff.client.get('/unavailable-periods')).body).toEqual([]);
});

it.each([
  ['neither weekdays nor dates', {}, 'weekdays'],
  ['both weekdays and dates', { weekdays: [1], startDate: '2027-01-20', endDate: '2027-01-20' }, 'weekdays'],
  ['reversed dates', { startDate: '2027-01-20', endDate: '2027-01-19' }, 'endDate'],
  ['past dates', { startDate: '2027-01-11', endDate: '2027-01-11' }, 'endDate'],
])('returns a field error for %s', async (_description, body, expectedField) => {
  expect(Object.keys((await postPeriod(body)).body.fieldErrors)).toEqual([expectedField]);
});

it('saves a shift in an unavailable period with a warning', async () => {
  await createUnavailablePeriod(team);

  const response = await team.manager.client.post('/shifts', buildShiftBody(team, { breakMin: 30 }));

  expect(response).toMatchObject({ status: 201, body: { warnings: [{ code: 'unavailable' }] } });
});
