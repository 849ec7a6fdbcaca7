import { screen } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/profiles';
import { buildRotaShift, buildRotaWeek } from '../factories/rotaWeeks';
import { fillField, pressButton, pressControl, selectOption } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';
import { mockRotaWeek } from '../support/rotaApi';

const mockPreview = (overrides) =>
  apiMock.onPost('/shifts/preview').reply(200, { minutes: 450, blocker: null, warnings: [], ...overrides });
const openNewShift = () => pressButton('Tom Hale, Thursday 14 January, add shift');
const openStoredShift = () => pressButton(/^Tom Hale, Wednesday 13 January, 09:00/);

beforeEach(async () => {
  mockRotaWeek(buildRotaWeek());
  mockPreview();
  apiMock
    .onGet('/branches/branch-1/shift-suggestions')
    .reply(200, { times: [{ startTime: '12:00', endTime: '20:00', breakMin: 45 }], labels: ['Counter'] });
  await renderApp({ profile: buildManagerProfile() });
});

it("adds a shift with recent times and the selected member's role label", async () => {
  apiMock.onPost('/shifts').reply(201, { rotaWeek: buildRotaWeek(), shiftId: 'shift-2', warnings: [] });
  await openNewShift();
  await selectOption('Staff', 'Priya Nair');
  await pressControl('radio', '12:00 – 20:00');

  await pressButton('Add shift · 7 h 30 min');

  expect(listRequestBodies('post', '/shifts')).toEqual([
    {
      branchId: 'branch-1',
      membershipId: 'member-1',
      date: '2027-01-14',
      startTime: '12:00',
      endTime: '20:00',
      breakMin: '45',
      label: 'Pharmacist',
      note: '',
    },
  ]);
});

it('keeps a picked role label when the member changes', async () => {
  await openNewShift();
  await pressButton('Choose a role');
  await pressControl('radio', 'Counter');

  await selectOption('Staff', 'Priya Nair');

  expect(screen.getByLabelText('Role')).toHaveDisplayValue('Counter');
});

it('previews a known role label, but not a partly typed one', async () => {
  await openNewShift();

  await fillField('Role', 'Coun');
  await fillField('Role', 'Counter');

  expect(listRequestBodies('post', '/shifts/preview').slice(-2)).toMatchObject([
    { label: '' },
    { label: 'Counter' },
  ]);
});

it('shows a warning and leaves saving enabled', async () => {
  mockPreview({ warnings: [{ code: 'overtime', message: '2 h over contract.' }] });

  await openNewShift();

  expect(await screen.findByText('2 h over contract.')).toBeVisible();
  expect(screen.getByLabelText(/^Add shift/)).toBeEnabled();
});

it('shows a blocker and disables saving', async () => {
  mockPreview({ blocker: { code: 'member_absent', message: 'Tom is away then.' } });

  await openNewShift();

  expect(await screen.findByText('Tom is away then.')).toBeVisible();
  expect(screen.getByLabelText(/^Add shift/)).toBeDisabled();
});

it('loads the latest values and version after a version conflict', async () => {
  apiMock
    .onPut('/shifts/shift-1')
    .reply(409, { code: 'stale_version', message: 'Someone else has changed it.' });
  await openStoredShift();
  await fillField('Note', 'My note');
  mockRotaWeek(buildRotaWeek({ shifts: [buildRotaShift({ version: 2, note: 'Their note' })] }));
  await pressButton(/^Save shift/);

  await pressButton('Show latest');
  await pressButton(/^Save shift/);

  expect(listRequestBodies('put', '/shifts/shift-1')).toMatchObject([
    { version: 1, note: 'My note' },
    { version: 2, note: 'Their note' },
  ]);
});

it('deletes a shift after confirmation', async () => {
  apiMock
    .onDelete('/shifts/shift-1', { params: { version: 1 } })
    .reply(() => [200, { rotaWeek: mockRotaWeek(buildRotaWeek({ shifts: [] })) }]);
  await openStoredShift();

  await pressButton('Delete shift');
  await pressButton('Delete');

  expect(await screen.findByText('No shifts yet – add one or apply a pattern')).toBeVisible();
  expect(screen.queryByText('Edit shift')).toBeNull();
});
