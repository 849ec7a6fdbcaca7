import { screen } from '@testing-library/react-native';
import { createFakeClockApi } from '../clock/fakeClockApi';
import { buildMyWeek, buildOwnShift } from '../factories/myWeek';
import { buildOwnerProfile } from '../factories/profiles';
import { buildTimeEntry } from '../factories/timeEntries';
import { advanceTime, pressButton, setOnline, waitForCachePersistence } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

const colleague = { shiftId: 'shift-2', name: 'Tom Hale', label: '', startTime: '09:00', endTime: '17:00' };

async function renderMyWeek(overrides, profile) {
  apiMock.onGet('/me/week').reply(200, buildMyWeek(overrides));
  await renderApp({ profile, path: '/my-week' });
}

describe('My Week', () => {
  it('counts down to the next shift', async () => {
    await renderMyWeek({ shifts: [buildOwnShift()] });

    await advanceTime(60_000);

    expect(await screen.findByText('Next shift · starts in 18 min')).toBeVisible();
  });

  it('skips a shift that the member is away for', async () => {
    await renderMyWeek({ shifts: [buildOwnShift({ isAway: true }), buildOwnShift({ date: '2027-01-13' })] });

    expect(await screen.findByText('Next shift · tomorrow')).toBeVisible();
  });

  it('reports the absence when the member is away for every upcoming shift', async () => {
    await renderMyWeek({ shifts: [buildOwnShift({ isAway: true })] });

    expect(await screen.findByText("You're away")).toBeVisible();
  });

  it("marks the previous day's night shift while it is running", async () => {
    const nightShift = buildOwnShift({
      date: '2027-01-11',
      startTime: '22:00',
      endTime: '10:00',
      end: '2027-01-12T10:00:00.000Z',
    });

    await renderMyWeek({ shifts: [nightShift] });

    expect(await screen.findByText('Now')).toBeVisible();
  });

  it('shows the previous times of a changed shift', async () => {
    const previousTimes = { date: '2027-01-13', startTime: '09:00', endTime: '17:00' };

    await renderMyWeek({ shifts: [buildOwnShift({ date: '2027-01-14', previousTimes })] });

    expect(await screen.findByText('Was Wed 13 Jan, 09:00 – 17:00')).toBeVisible();
  });

  it('offers clock-in when the week fails to load', async () => {
    apiMock.onGet('/me/week').networkError();

    await renderApp();
    await screen.findByText("This didn't load");

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
  });

  it('opens required cover from the set-up checklist', async () => {
    await renderMyWeek(
      { setupProgress: { hasStaff: true, hasCover: false, hasPublishedWeek: false } },
      buildOwnerProfile(),
    );

    await pressButton(/Set your cover/);

    expect(await screen.findByText('Required cover')).toBeVisible();
  });
});

describe('My Week with an open time entry', () => {
  const mockOpenEntry = (overrides) => {
    createFakeClockApi().state.entries = [buildTimeEntry({ endTime: null, ...overrides })];
  };

  it("does not show a later shift's end time", async () => {
    mockOpenEntry({ date: '2027-01-12', startTime: '06:00' });

    await renderMyWeek({ shifts: [buildOwnShift({ startTime: '17:00', endTime: '22:00' })] });
    await screen.findByText('17:00 – 22:00');

    expect(await screen.findByText('In at 06:00')).toBeVisible();
  });

  it('shows no worked time after a forgotten clock-out', async () => {
    mockOpenEntry({ date: '2027-01-11', startTime: '09:00' });

    await renderMyWeek();

    expect(await screen.findByText('Since Mon 11 Jan, 09:00')).toBeVisible();
    expect(screen.queryByText(/worked/)).toBeNull();
  });
});

describe('My Week after a cold start', () => {
  beforeEach(async () => {
    await renderMyWeek({ shifts: [buildOwnShift({ colleagues: [colleague] })] });
    await waitForCachePersistence();
    screen.unmount();
    apiMock.reset();
  });

  it('renders from the cache while its request is pending', async () => {
    apiMock.onGet('/me/week').reply(() => new Promise(() => {}));

    await renderApp();

    expect(screen.getByText('With Tom')).toBeVisible();
  });

  it("shows a shift's colleagues offline", async () => {
    await setOnline(false);
    await renderApp();

    await pressButton(/With Tom/);

    expect(await screen.findByText('Tom Hale')).toBeVisible();
  });
});
