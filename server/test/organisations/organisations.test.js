import { beforeEach, describe, expect, it } from 'vitest';
import { buildNewOrganisationBody, buildOrganisationBody } from '../factories/organisations.js';
import { createDraftShift } from '../factories/shifts.js';
import { createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { createSignedInUser } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

describe('GET /organisations/options', () => {
  async function getOptions(deviceTimezone) {
    const user = await createSignedInUser(server);
    return (await user.client.get('/organisations/options', { deviceTimezone })).body;
  }

  it.each([
    ['America/New_York', 'America/New_York'],
    ['Mars/Olympus_Mons', 'Europe/London'],
    [undefined, 'Europe/London'],
  ])('defaults the device time zone %s to %s', async (deviceTimezone, expectedTimezone) => {
    expect((await getOptions(deviceTimezone)).defaultTimezone).toBe(expectedTimezone);
  });

  it('labels a time zone by its city', async () => {
    expect((await getOptions()).timezones).toContainEqual({
      value: 'America/New_York',
      label: 'New York (America)',
    });
  });

  it('matches an alias that is not in the list', async () => {
    expect((await getOptions('US/Hawaii')).defaultTimezone).toBe('Pacific/Honolulu');
  });
});

describe('POST /organisations', () => {
  let user;

  beforeEach(async () => {
    user = await createSignedInUser(server);
  });

  const postOrganisation = (overrides) =>
    user.client.post('/organisations', buildNewOrganisationBody(overrides));

  it('returns the profile of an active Owner of the first branch', async () => {
    const response = await postOrganisation({ currency: undefined });

    expect(response.body).toMatchObject({
      membership: { status: 'active', isOwner: true },
      organisation: { name: 'Harbour Café', currency: 'GBP' },
      branches: [{ name: 'Quayside', radiusM: 150 }],
    });
  });

  it('creates the preset roles and switches the session', async () => {
    await postOrganisation();

    const response = await user.client.get('/roles');

    expect(response.body.map(({ name }) => name)).toEqual(['Owner', 'Manager', 'Staff']);
  });

  it.each(['Mars/Olympus_Mons', '+01:00', 'BST'])(
    'returns a field error for the time zone %s',
    async (timezone) => {
      expect((await postOrganisation({ timezone })).body.fieldErrors).toEqual({
        timezone: 'Choose a time zone from the list.',
      });
    },
  );

  it('prefixes the field errors of the branch', async () => {
    const response = await postOrganisation({ branch: { name: 'Quayside', lat: '55.9' } });

    expect(response.body.fieldErrors).toEqual({ 'branch.lng': 'Add the longitude too.' });
  });
});

describe('PUT /organisations/current', () => {
  let team;

  beforeEach(async () => {
    team = await createTeam(server);
  });

  const putOrganisation = (overrides) =>
    team.owner.client.put('/organisations/current', buildOrganisationBody(overrides));

  it('changes the time zone while there are no shifts or entries', async () => {
    await putOrganisation({ timezone: 'Europe/Dublin' });

    const response = await team.owner.client.get('/organisations/current');

    expect(response.body).toMatchObject({ timezone: 'Europe/Dublin', canChangeTimezone: true });
  });

  it.each([
    ['a shift', createDraftShift],
    ['a time entry', createTimeEntry],
  ])('returns 409 for a time zone change after %s', async (_description, createRecord) => {
    await createRecord(team);

    const response = await putOrganisation({ timezone: 'Europe/Dublin' });

    expect(response).toMatchObject({ status: 409, body: { code: 'timezone_fixed' } });
  });

  it('changes the other settings after a shift', async () => {
    await createDraftShift(team);

    await putOrganisation({ currency: 'EUR' });

    expect((await team.staff.client.get('/me')).body.organisation).toMatchObject({
      name: 'Harbour Café',
      currency: 'EUR',
    });
  });
});
