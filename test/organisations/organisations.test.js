import { act, screen } from '@testing-library/react-native';
import { writeStoredEvents } from '../../src/features/clock/lib/eventStorage';
import { buildProfileWithoutMembership, ORGANISATION_OPTIONS } from '../factories/organisations';
import { buildOwnerProfile, buildProfile } from '../factories/profiles';
import { getFakeSocket } from '../fakes/socket';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

beforeEach(() => {
  apiMock.onGet('/organisations/options').reply(200, ORGANISATION_OPTIONS);
});

it("creates an organisation with the device's time zone as the default", async () => {
  await renderApp({ profile: buildProfileWithoutMembership(), path: '/organisations/new' });
  await fillField('Organisation name', 'Harbour Café');
  await selectOption('Leave year starts in', 'April');
  await fillField('Branch name', 'Quayside');

  await pressButton('Create organisation');

  expect(listRequestBodies('post', '/organisations')).toMatchObject([
    { name: 'Harbour Café', timezone: 'Europe/Dublin', leaveYearStartMonth: 4, branch: { name: 'Quayside' } },
  ]);
});

it('explains the loss of access to a removed member', async () => {
  await renderApp({ profile: buildProfileWithoutMembership({ wasRemoved: true }) });

  expect(screen.getByText(/speak to your manager/)).toBeVisible();
});

it('shows a fixed time zone without its picker', async () => {
  apiMock.onGet('/organisations/current').reply(200, {
    name: 'Corner Pharmacy',
    timezone: 'Europe/London',
    holidayRegion: 'ireland',
    leaveYearStartMonth: 1,
    currency: 'GBP',
    canChangeTimezone: false,
  });

  await renderApp({ profile: buildOwnerProfile(), path: '/organisation' });

  expect(await screen.findByText('London (Europe)')).toBeVisible();
  expect(screen.queryByTestId('Time zone select')).toBeNull();
});

it('replaces the waiting state with the staff tabs on admission', async () => {
  await renderApp({ profile: buildProfile({ membership: { status: 'pending' } }) });
  await screen.findByText('Waiting for approval');
  apiMock.onGet('/me').reply(200, buildProfile());

  await act(async () => getFakeSocket().emit('disconnect'));

  expect(await screen.findByRole('tab', { name: 'Clock' })).toBeVisible();
});

it('switches to another membership', async () => {
  const otherMembership = {
    id: 'member-2',
    organisationName: 'Harbour Café',
    roleName: 'Staff',
    status: 'pending',
  };
  const memberships = [...buildProfile().memberships, otherMembership];
  const switchedProfile = buildProfile({ memberships, membership: { id: 'member-2', status: 'pending' } });
  await renderApp({ profile: buildProfile({ memberships }), path: '/organisations' });
  apiMock.onPut('/account/membership', { membershipId: 'member-2' }).reply(200, switchedProfile);
  apiMock.onGet('/me').reply(200, switchedProfile);

  await pressButton('Switch, Harbour Café');

  expect(await screen.findByText(/Your week will appear here/)).toBeVisible();
});

it('resends a waiting clock event before leaving the organisation', async () => {
  await writeStoredEvents([
    {
      eventId: 'event-1',
      entryId: 'entry-1',
      membershipId: 'member-1',
      sequence: 1,
      type: 'clockOut',
      occurredAt: '2027-01-12T09:00:00.000Z',
      offline: true,
    },
  ]);
  apiMock.onPost('/time/clock-out').networkError();
  await renderApp({ path: '/organisations' });
  await screen.findByText(/is saved on this phone/);
  await pressButton('Leave Corner Pharmacy');
  apiMock.resetHistory();

  await pressButton('Leave');

  const writeRequests = apiMock.history.filter(({ method }) => method !== 'get');
  expect(writeRequests.map(({ url }) => url)).toEqual(['/time/clock-out', '/account/membership']);
});
