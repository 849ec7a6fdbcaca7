import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildRotaShift, buildRotaWeek } from '../factories/rotaWeeks';
import { pressButton, setOnline, waitForCachePersistence } from '../support/interactions';
import { apiMock, renderApp } from '../support/renderApp';
import { mockRotaWeek } from '../support/rotaApi';

const buildPublishedShift = (overrides) =>
  buildRotaShift({ version: null, canReassign: false, ...overrides });

async function listStoredWeekStarts() {
  await waitForCachePersistence();
  const { queries } = JSON.parse(await AsyncStorage.getItem('rotaloom.queryCache')).clientState;
  return queries.filter(({ queryKey }) => queryKey[0] === 'rota').map(({ state }) => state.data.weekStart);
}

beforeEach(async () => {
  const shifts = [buildPublishedShift(), buildPublishedShift({ id: 'shift-2', membershipId: 'member-3' })];
  mockRotaWeek(buildRotaWeek({ canEdit: false, shifts }));
  await renderApp({ path: '/rota' });
});

it("lists the member's own row first, with no editing controls", async () => {
  const rowTitles = await screen.findAllByText(/^(You|Open|Amara|Tom)$/);

  expect(rowTitles.map((title) => title.props.children)).toEqual(['You', 'Amara', 'Tom']);
  expect(screen.queryByLabelText(/add shift|Copy last week/)).toBeNull();
});

it('opens the details of a tapped shift', async () => {
  await pressButton(/^Tom Hale, Wednesday 13 January/);

  expect(apiMock.history.get.map(({ url }) => url)).toContain('/shifts/shift-1');
});

it("shows a colleague's shift and the overlapping shifts offline", async () => {
  await screen.findByText('Amara');
  await setOnline(false);

  await pressButton(/^Tom Hale, Wednesday 13 January/);

  expect(await screen.findByText('Dispenser · High Street')).toBeVisible();
  expect(screen.getByText('Amara Osei')).toBeVisible();
});

it('explains an unpublished week', async () => {
  await pressButton('Next week');

  expect(await screen.findByText('Not published yet')).toBeVisible();
});

it('stores this week and the next, but no other viewed week', async () => {
  await pressButton('Previous week');

  expect(await listStoredWeekStarts()).toEqual(['2027-01-11', '2027-01-18']);
});

it('evicts a stored week once it has passed', async () => {
  await waitForCachePersistence();
  screen.unmount();
  jest.setSystemTime(new Date('2027-01-19T09:00:00Z'));

  await renderApp();

  expect(await listStoredWeekStarts()).toEqual(['2027-01-18', '2027-01-25']);
});
