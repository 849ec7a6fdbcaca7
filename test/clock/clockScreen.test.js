import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildBranch, buildProfile } from '../factories/profiles';
import { buildTimeEntry } from '../factories/timeEntries';
import { advanceTime, fillField, pickDateTime, pressButton, setOnline } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';
import { createFakeClockApi, listSentEvents, pressClockButton } from './fakeClockApi';

let api;

function buildClockShift({ startTime = '10:00', endTime = '18:00', ...overrides }) {
  const [start, end] = [startTime, endTime].map((time) => `2027-01-12T${time}:00Z`);
  return {
    id: 'shift-1',
    branchId: 'branch-1',
    minutes: 480,
    matchFrom: '2027-01-12T07:00:00Z',
    startTime,
    endTime,
    start,
    end,
    ...overrides,
  };
}

beforeEach(() => {
  api = createFakeClockApi();
});

it('runs the timer after an offline cold start although Clock was never opened', async () => {
  api.state.entries = [buildTimeEntry({ date: '2027-01-12', endTime: null })];
  await renderApp({ path: '/more' });
  await advanceTime(2500);
  screen.unmount();
  await setOnline(false);
  jest.setSystemTime(new Date('2027-01-12T13:42:00Z'));

  await renderApp({ path: '/clock' });

  expect(await screen.findByText('4:42')).toBeVisible();
});

it('sends the next local 08:00 as the finish of a forgotten night entry', async () => {
  jest.setSystemTime(new Date('2027-01-12T19:55:00Z'));
  api.state.entries = [buildTimeEntry({ startTime: '20:00', endTime: null })];
  await renderApp({ path: '/clock' });
  await pressButton('When did you finish?');
  await pickDateTime('Finish time', '08:00');

  await pressClockButton('Save finish time');

  expect(listSentEvents()).toMatchObject([
    { url: '/time/clock-out', entryId: 'entry-1', finishedAt: { date: '2027-01-12', time: '08:00' } },
  ]);
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

it('accepts a clock-in 2 s into a first state request that never completes', async () => {
  apiMock.onGet('/time/clock').reply(() => new Promise(() => {}));
  await renderApp({ path: '/clock' });
  await advanceTime(2000);

  await pressClockButton('Clock in');

  expect(listSentEvents()).toMatchObject([{ url: '/time/clock-in' }]);
});

it('offers a break in the 15th hour of a 16 h shift', async () => {
  jest.setSystemTime(new Date('2027-01-12T21:30:00Z'));
  api.state.entries = [
    buildTimeEntry({ date: '2027-01-12', startTime: '07:00', endTime: null, shiftId: 'shift-1' }),
  ];
  api.state.shifts = [buildClockShift({ startTime: '07:00', endTime: '23:00', minutes: 960 })];

  await renderApp({ path: '/clock' });

  expect(await screen.findByRole('button', { name: 'Start break' })).toBeVisible();
});

it('ignores a press on Clock out immediately after Clock in', async () => {
  await renderApp({ path: '/clock' });
  await pressButton('Clock in');

  await pressClockButton('Clock out');

  expect(listSentEvents()).toMatchObject([{ url: '/time/clock-in' }]);
});

describe('with two branches', () => {
  const profile = buildProfile({
    branches: [buildBranch(), buildBranch({ id: 'branch-2', name: 'Station Road' })],
  });

  it("clocks in at the due shift's branch", async () => {
    api.state.shifts = [buildClockShift({ branchId: 'branch-2' })];
    await renderApp({ profile, path: '/clock' });

    await pressClockButton('Clock in');

    expect(listSentEvents()).toMatchObject([{ branchId: 'branch-2' }]);
  });

  it('asks for the branch when no shift is due', async () => {
    await renderApp({ profile, path: '/clock' });
    await pressButton('Clock in');

    await pressClockButton('Station Road');

    expect(listSentEvents()).toMatchObject([{ branchId: 'branch-2' }]);
  });
});

describe('location check', () => {
  const position = { status: 'located', lat: 53.9591, lng: -1.0815 };
  const profile = buildProfile({
    branches: [buildBranch({ lat: position.lat, lng: position.lng, requireLocation: true })],
  });

  async function clockInWithPosition(getCurrentPosition) {
    const services = await renderApp({
      profile,
      path: '/clock',
      services: { location: { getCurrentPosition } },
    });
    await pressClockButton('Clock in');
    return services;
  }

  it('reads no position when the branch has no check', async () => {
    const { location } = await renderApp({ path: '/clock' });

    await pressClockButton('Clock in');

    expect(location.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('stores the tap before the position arrives, and sends the time of the tap', async () => {
    await clockInWithPosition(() => new Promise((resolve) => setTimeout(resolve, 8000, position)));
    expect(screen.getByText('On shift')).toBeVisible();
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('clockEvent'));

    await advanceTime(8000);
    await advanceTime(100);

    const [event] = listSentEvents();
    expect(event.position).toEqual(position);
    expect(Date.parse(event.sentAt) - Date.parse(event.occurredAt)).toBeGreaterThanOrEqual(8000);
  });

  it('offers the settings link and sends the reason when permission is denied', async () => {
    const { openSettings } = await clockInWithPosition(async () => ({ status: 'denied' }));
    await pressButton('Settings');
    await fillField('Reason', 'New phone');

    await pressClockButton('Clock in anyway');

    expect(openSettings).toHaveBeenCalled();
    expect(listSentEvents()).toMatchObject([{ position: { status: 'denied' }, reason: 'New phone' }]);
  });

  it.each([
    ['Close', 1],
    ["Don't clock in", 0],
  ])('after "%s" on the reason sheet sends %i events', async (buttonName, expectedCount) => {
    await clockInWithPosition(async () => ({ status: 'unavailable' }));

    await pressClockButton(buttonName);

    expect(listSentEvents()).toHaveLength(expectedCount);
  });
});
