import { screen } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/profiles';
import { buildRotaMember, buildRotaShift, buildRotaWeek } from '../factories/rotaWeeks';
import { pressButton, setOnline } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';
import { mockRotaWeek } from '../support/rotaApi';

async function renderRota(overrides, path) {
  mockRotaWeek(buildRotaWeek(overrides));
  await renderApp({ profile: buildManagerProfile(), path });
  await screen.findByText('Cover');
}

it('shows surnames only for members who share a first name', async () => {
  await renderRota({
    members: [...buildRotaWeek().members, buildRotaMember({ id: 'member-4', name: 'Tom Hughes' })],
  });

  expect(screen.getByText('Hale')).toBeVisible();
  expect(screen.getByText('Hughes')).toBeVisible();
  expect(screen.queryByText('Osei')).toBeNull();
});

it("names a sick member's absence once, on their shift", async () => {
  await renderRota({
    members: [buildRotaMember({ absences: [{ date: '2027-01-13', kind: 'sickness', part: 'day' }] })],
    shifts: [buildRotaShift({ isAssigneeAway: true })],
  });

  expect(screen.getAllByText('Sick')).toHaveLength(1);
  expect(screen.getByLabelText(/09:00 – 17:00, Dispenser, Sick$/)).toBeVisible();
});

it('shows shortfalls, unavailability and the planned cost with the grid', async () => {
  const period = { date: '2027-01-14', startTime: '17:00', endTime: '20:00' };
  apiMock
    .onGet('/branches/branch-1/shortfalls')
    .reply(200, [{ ...period, message: 'No pharmacist 17:00 – 20:00' }]);
  apiMock
    .onGet('/branches/branch-1/unavailability')
    .reply(200, [{ ...period, membershipId: 'member-2', isAllDay: false }]);
  apiMock
    .onGet('/reports/planned-cost')
    .reply(200, { currency: 'GBP', plannedMinutes: 450, unpricedMinutes: 0, payPence: 9750 });

  await renderRota();

  expect(await screen.findByText('Thu · No pharmacist 17:00 – 20:00')).toBeVisible();
  expect(screen.getByLabelText('Thursday 14 January, cover 0, gap')).toBeVisible();
  expect(
    await screen.findByLabelText(/^Tom Hale, Thursday 14 January, Can't work 17:00 – 20:00/),
  ).toBeVisible();
  expect(await screen.findByText(/£97\.50/)).toBeVisible();
});

it('opens Find cover from an open shift', async () => {
  await renderRota({ shifts: [buildRotaShift({ membershipId: null })] });
  await pressButton(/^Open shifts, Wednesday 13 January, 09:00/);

  await pressButton('Find cover');

  expect(await screen.findByRole('heading', { name: 'Find cover' })).toBeVisible();
});

it('returns from an empty week to the current one with Today', async () => {
  await renderRota({}, '/rota?date=2027-02-03');
  await screen.findByText('No shifts yet – add one or apply a pattern');

  await pressButton('Today');

  expect(await screen.findByText('11 – 17 Jan')).toBeVisible();
});

it('opens the current week for a link with an invalid date', async () => {
  await renderRota({}, '/rota?date=2027-02-31');

  expect(screen.getByText('11 – 17 Jan')).toBeVisible();
});

it('lists the shifts that Copy last week has opened', async () => {
  const notice = { date: '2027-01-13', startTime: '09:00', endTime: '17:00', reason: 'Tom is away then.' };
  apiMock
    .onPost('/rotas/week-1/copy-last-week')
    .reply(200, { rotaWeek: buildRotaWeek(), addedCount: 3, openedShifts: [notice], skippedShifts: [] });
  await renderRota();

  await pressButton('Copy last week');

  expect(await screen.findByText('3 shifts added')).toBeVisible();
  expect(screen.getByText('Tom is away then.')).toBeVisible();
});

it('refuses Copy last week while offline', async () => {
  await renderRota();
  await setOnline(false);

  await pressButton('Copy last week');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('publishes after a review of the changes, recipients and gaps', async () => {
  const [monday, ...otherDays] = buildRotaWeek().days;
  apiMock.onGet('/rotas/week-1/diff').reply(200, {
    changes: [
      { before: buildRotaShift(), after: buildRotaShift({ membershipId: 'member-3', endTime: '18:00' }) },
    ],
    members: [
      { id: 'member-2', name: 'Tom Hale', isNotified: true },
      { id: 'member-3', name: 'Amara Osei', isNotified: true },
    ],
  });
  apiMock
    .onPost('/rotas/week-1/publish')
    .reply(() => [
      200,
      { rotaWeek: mockRotaWeek(buildRotaWeek()), notifiedCount: 2, droppedChanges: [], openedShifts: [] },
    ]);
  await renderRota({
    draft: { changeCount: 1, notifiedCount: 2 },
    days: [{ ...monday, requiredCount: 2, isGap: true }, ...otherDays],
  });

  await pressButton('Publish');
  expect(await screen.findByText('Amara Osei and Tom Hale will be notified.')).toBeVisible();
  expect(screen.getByText(/Was Tom Hale, 09:00 – 17:00/)).toBeVisible();
  expect(screen.getByText('0 of 2 people')).toBeVisible();
  await pressButton('Publish changes');

  expect(await screen.findByText('Rota published')).toBeOnTheScreen();
  expect(screen.queryByText('1 unpublished change')).toBeNull();
});
