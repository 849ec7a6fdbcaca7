import { screen } from '@testing-library/react-native';
import { buildMyWeek, buildOwnShift } from '../factories/myWeek';
import { buildOwnerProfile } from '../factories/profiles';
import { advanceTime, pressButton, setOnline } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';

const PERSIST_DELAY_MS = 2500;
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

describe('My Week after a cold start', () => {
  beforeEach(async () => {
    await renderMyWeek({ shifts: [buildOwnShift({ colleagues: [colleague] })] });
    await advanceTime(PERSIST_DELAY_MS);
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
