import { screen } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/profiles';
import { buildRotaShift, buildRotaWeek } from '../factories/rotaWeeks';
import { fillField, pickDateTime, pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

const profile = buildManagerProfile();

describe('Find cover', () => {
  const shift = {
    branchId: 'branch-1',
    date: '2027-01-13',
    startTime: '17:00',
    endTime: '20:00',
    breakMin: 0,
    label: 'Pharmacist',
  };
  const search = {
    shiftId: null,
    shift,
    branchName: 'High Street',
    assigneeName: null,
    status: 'needed',
    candidates: [
      {
        id: 'member-2',
        name: 'Sam Okoro',
        otherBranchName: 'Station Road',
        reason: 'Free all day',
        hasWarning: false,
        isOffered: false,
      },
    ],
    hasStarted: false,
    pendingClaim: null,
    canOffer: true,
    recipientCount: 1,
  };
  const coveredSearch = {
    ...search,
    shiftId: 'shift-1',
    assigneeName: 'Sam Okoro',
    status: 'covered',
    candidates: [],
    canOffer: false,
  };

  beforeEach(async () => {
    apiMock
      .onGet('/branches/branch-1/gaps')
      .reply(200, [{ id: 'gap-1', title: 'No pharmacist 17:00 – 20:00', shiftId: null, shift }]);
    apiMock.onPost('/cover/search').reply(({ data }) => {
      const { newShift } = JSON.parse(data);
      return [200, newShift ? { ...search, shift: newShift } : coveredSearch];
    });
    apiMock.onPost('/cover/assign').reply(200, coveredSearch);
    await renderApp({ profile, path: '/find-cover?branchId=branch-1&date=2027-01-13' });
  });

  it('shows the shift as covered after assignment', async () => {
    await pressButton('Assign Sam Okoro');

    expect(await screen.findByText('Sam Okoro is working this shift.')).toBeOnTheScreen();
  });

  it('assigns the edited times', async () => {
    await pressButton('Edit times');
    await pickDateTime('Start', '16:00');
    await pressButton('See who can cover');
    await screen.findByText('Who can cover 16:00 – 20:00');

    await pressButton('Assign Sam Okoro');

    expect(listRequestBodies('post', '/cover/assign')).toMatchObject([
      { membershipId: 'member-2', newShift: { startTime: '16:00', label: 'Pharmacist' } },
    ]);
  });
});

it("shows Sunday's night shift in Monday's Day view", async () => {
  const nightShift = buildRotaShift({ date: '2027-01-10', startTime: '22:00', endTime: '07:00' });
  apiMock
    .onGet('/rotas')
    .reply(({ params: { weekStart } }) => [
      200,
      buildRotaWeek({ weekStart, shifts: weekStart === '2027-01-04' ? [nightShift] : [] }),
    ]);

  await renderApp({ profile, path: '/rota?view=day&date=2027-01-11' });

  expect(await screen.findByLabelText('Tom Hale, 22:00 – 07:00, Dispenser')).toBeOnTheScreen();
});

it('creates an overnight cover rule from the empty state', async () => {
  apiMock.onGet('/branches/branch-1/cover-rules').reply(200, []);
  await renderApp({ profile, path: '/cover-rules' });
  await pressButton('Add rule');
  await fillField('Role', 'Carer');
  await pickDateTime('From', '22:00');
  await pickDateTime('Until', '07:00');

  await pressButton('Save rule');

  expect(listRequestBodies('post', '/branches/branch-1/cover-rules')).toEqual([
    { label: 'Carer', minCount: 1, weekdays: [1, 2, 3, 4, 5], startTime: '22:00', endTime: '07:00' },
  ]);
});
