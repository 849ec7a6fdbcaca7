import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { buildProfile, TOKENS } from '../factories/profiles';
import { buildAmendment, buildTimeEntry } from '../factories/timeEntries';
import { getFakeSocket } from '../fakes/socket';
import { advanceTime, pressButton, setOnline } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';
import { createFakeClockApi, listSentEvents, pressClockButton } from './fakeClockApi';

const UNAUTHENTICATED_REPLY = [401, { code: 'unauthenticated', message: 'Please sign in again.' }];
// Written by the first release. Every later release has to send it, so this text must never be edited.
const STORED_VERSION_1_EVENT =
  '{"formatVersion":1,"event":{"type":"clockIn","membershipId":"member-1","entryId":"entry-1","branchId":"branch-1","pendingInput":"reason","position":{"status":"denied"},"eventId":"event-1","sequence":1799744280000,"occurredAt":"2027-01-12T08:58:00.000Z","offline":true}}';

let api;

beforeEach(() => {
  api = createFakeClockApi();
});

const listStoredKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('rotaloom.clockEvent.'));

async function openClock(options) {
  await renderApp({ path: '/clock', ...options });
  await screen.findByRole('heading', { name: 'Today' });
}

async function restartApp(options) {
  await advanceTime(2500);
  screen.unmount();
  await openClock(options);
}

async function pressClockButtonAt(time, name) {
  jest.setSystemTime(new Date(`2027-01-12T${time}:00Z`));
  await pressClockButton(name);
}

it('sends an offline shift once, in order and with its original times, across a restart', async () => {
  await openClock();
  await setOnline(false);
  await pressClockButtonAt('10:00', 'Clock in');
  await pressClockButtonAt('13:00', 'Start break');
  await restartApp();
  await pressClockButtonAt('13:30', 'End break');
  await pressClockButtonAt('18:30', 'Clock out');

  await setOnline(true);
  await advanceTime(10_000);

  expect(
    listSentEvents().map(({ url, occurredAt, offline }) => [url, occurredAt.slice(11, 16), offline]),
  ).toEqual([
    ['/time/clock-in', '10:00', true],
    ['/time/break-start', '13:00', true],
    ['/time/break-end', '13:30', true],
    ['/time/clock-out', '18:30', true],
  ]);
  expect(await listStoredKeys()).toEqual([]);
});

it("sends a clock-in with its entry's other queued events", async () => {
  await openClock();
  await setOnline(false);
  await pressClockButtonAt('10:00', 'Clock in');
  await pressClockButtonAt('12:00', 'Clock out');
  await pressClockButtonAt('14:00', 'Clock in');

  await setOnline(true);
  await advanceTime(100);

  const [clockIn, clockOut] = listSentEvents();
  expect(clockIn.laterEvents).toMatchObject([{ type: 'clockOut', eventId: clockOut.eventId }]);
});

it('shows an acknowledged clock-in offline when the app was killed before the cache was stored', async () => {
  await openClock();
  await advanceTime(2500);
  const storedCache = await AsyncStorage.getItem('rotaloom.queryCache');
  await pressButton('Clock in');
  await advanceTime(100);
  screen.unmount();
  jest.clearAllTimers();
  await AsyncStorage.setItem('rotaloom.queryCache', storedCache);
  await setOnline(false);

  await openClock();

  expect(screen.getByRole('button', { name: 'Clock out' })).toBeVisible();
});

it('sends the refused clock-out of a voided entry as a missing-entry request', async () => {
  api.state.entries = [buildTimeEntry({ date: '2027-01-12', endTime: null })];
  api.handleEvent = () => [409, { code: 'entry_closed', message: 'This entry had already been closed.' }];
  apiMock.onGet('/time-entries/entry-1').reply(200, buildTimeEntry({ endTime: '09:00', isVoided: true }));
  apiMock.onPost('/amendments').reply(201, buildAmendment());
  await openClock();
  await pressClockButtonAt('12:00', 'Clock out');
  await pressButton('Send as a request');

  await pressButton('Send request');

  const [body] = listRequestBodies('post', '/amendments');
  expect(body).toMatchObject({ branchId: 'branch-1', startTime: '09:00', endTime: '12:00' });
  expect(body).not.toHaveProperty('timeEntryId');
});

it.each([
  ['a server error', [503]],
  ["a captive portal's page", [200, '<html></html>']],
  ['an inactive membership', [403, { code: 'membership_inactive', message: 'Inactive.' }]],
])('keeps a tap and resends its event id with back-off after %s', async (_description, reply) => {
  api.handleEvent = () => reply;
  await openClock();

  await pressClockButton('Clock in');
  await advanceTime(10_000);

  const eventIds = listSentEvents().map(({ eventId }) => eventId);
  expect(eventIds).toEqual(Array(3).fill(eventIds[0]));
  expect(await listStoredKeys()).toHaveLength(1);
  expect(screen.getByText('Waiting to send')).toBeVisible();
});

it('shows a tap once after a lost response, and resends it on foreground', async () => {
  api.handleEvent = (request) => api.acceptEvent(request) && [504];
  await openClock();
  await pressClockButton('Clock in');
  await act(async () => getFakeSocket().emit('change', { topics: ['time'] }));
  await advanceTime(100);
  expect(screen.getAllByText('Clocked in')).toHaveLength(1);
  api.handleEvent = api.acceptEvent;

  await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));
  await advanceTime(100);

  expect(listSentEvents()).toHaveLength(2);
});

it('sends a tap after refreshing an expired token', async () => {
  apiMock.onPost('/auth/refresh').reply(200, { ...TOKENS, accessToken: 'access-2' });
  api.handleEvent = (request) =>
    request.headers.Authorization === 'Bearer access-2' ? api.acceptEvent(request) : UNAUTHENTICATED_REPLY;
  await openClock();

  await pressClockButton('Clock in');

  expect(api.state.entries).toHaveLength(1);
});

it('keeps a tap through a sign-out, and sends it only for its own membership', async () => {
  apiMock.onPost('/auth/refresh').reply(...UNAUTHENTICATED_REPLY);
  api.handleEvent = () => UNAUTHENTICATED_REPLY;
  await openClock();
  await pressClockButton('Clock in');
  await screen.findByRole('button', { name: 'Sign in' });
  api.handleEvent = api.acceptEvent;

  await restartApp({ profile: buildProfile({ membership: { id: 'member-2' } }) });
  expect(api.state.entries).toHaveLength(0);

  await restartApp();
  expect(api.state.entries).toHaveLength(1);
});

it('sends a format version 1 event at launch, and leaves unreadable items in storage', async () => {
  await AsyncStorage.multiSet([
    ['rotaloom.clockEvent.event-1', STORED_VERSION_1_EVENT],
    ['rotaloom.clockEvent.event-2', '{"formatVersion":999}'],
    ['rotaloom.clockEvent.event-3', '{"formatVer'],
  ]);

  await openClock();
  await advanceTime(2500);

  expect(listSentEvents()).toMatchObject([
    { eventId: 'event-1', occurredAt: '2027-01-12T08:58:00.000Z', position: { status: 'denied' } },
  ]);
  expect(await listStoredKeys()).toHaveLength(2);
});

it('sends a tap that could not be stored', async () => {
  await openClock();
  await advanceTime(2500);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk is full'));

  await pressClockButton('Clock in');

  expect(screen.getByText(/^This phone couldn't save that/)).toBeOnTheScreen();
  expect(api.state.entries).toHaveLength(1);
});

describe('after a refusal', () => {
  beforeEach(async () => {
    await openClock();
    await setOnline(false);
    await pressClockButtonAt('10:00', 'Clock in');
    await pressClockButtonAt('12:00', 'Clock out');
    await pressClockButtonAt('14:00', 'Clock in');
    api.handleEvent = jest
      .fn(api.acceptEvent)
      .mockReturnValueOnce([409, { code: 'already_clocked_in', message: 'You were already clocked in.' }]);
    await setOnline(true);
    await advanceTime(100);
  });

  it("lists the entry's taps as failed and sends the next entry", () => {
    expect(screen.getByText('Clock in 10:00 · Clock out 12:00')).toBeVisible();
    expect(listSentEvents().map(({ url }) => url)).toEqual(['/time/clock-in', '/time/clock-in']);
  });

  it.each([
    [['branch-2', 'branch-1'], 'branch-1'],
    [['branch-2'], 'branch-2'],
  ])(
    'sends the failed taps of a member of %j as a missing entry at %s',
    async (branchIds, expectedBranchId) => {
      const branches = branchIds.map((id) => ({ id, name: id }));
      apiMock
        .onGet('/time-entries/defaults')
        .reply(200, { membershipId: 'member-1', memberName: 'Priya Nair', branches, canAdd: false });
      apiMock.onPost('/amendments').reply(201, buildAmendment());
      await pressButton('Send as a request');

      await pressButton('Send request');

      expect(listRequestBodies('post', '/amendments')).toMatchObject([
        { branchId: expectedBranchId, date: '2027-01-12', startTime: '10:00', endTime: '12:00' },
      ]);
      expect(await listStoredKeys()).not.toContain(`rotaloom.clockEvent.${listSentEvents()[0].eventId}`);
    },
  );
});
