import { screen } from '@testing-library/react-native';
import { buildManagerProfile } from '../factories/profiles';
import { buildRotaWeek } from '../factories/rotaWeeks';
import { fillField, pickDateTime, pressButton, pressControl, selectOption } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';
import { mockRotaWeek } from '../support/rotaApi';

const ITEM = {
  weekIndex: 0,
  weekday: 1,
  start: '09:00',
  end: '17:00',
  breakMin: 0,
  label: 'Dispenser',
  membershipId: 'member-2',
};
const PATTERN = {
  id: 'pattern-1',
  branchId: 'branch-1',
  name: 'Winter',
  weekCount: 2,
  anchorWeekStart: '2027-01-11',
};

function renderPatterns(path) {
  mockRotaWeek(buildRotaWeek());
  apiMock.onGet('/patterns').reply(200, [{ ...PATTERN, itemCount: 2 }]);
  apiMock
    .onGet('/patterns/pattern-1')
    .reply(200, { ...PATTERN, items: [ITEM, { ...ITEM, weekIndex: 1 }], members: [] });
  return renderApp({ profile: buildManagerProfile(), path });
}

it('creates a pattern whose second week is copied from the first', async () => {
  apiMock.onPost('/patterns').reply(201);
  await renderPatterns('/patterns/new');
  await fillField('Pattern name', 'Summer');
  await selectOption('Repeats', 'Every 2 weeks');
  await pressButton('Tom Hale, Monday, add shift');
  await pressButton(/^Add to pattern/);
  await pressControl('radio', 'Week 2');
  await pressButton('Copy week 1');

  await pressButton('Save pattern');

  expect(listRequestBodies('post', '/patterns')).toMatchObject([
    {
      name: 'Summer',
      weekCount: 2,
      items: [0, 1].map((weekIndex) => ({ ...ITEM, weekIndex, breakMin: '0' })),
    },
  ]);
});

it('warns about the shifts of a removed week, and omits them', async () => {
  apiMock.onPut('/patterns/pattern-1').reply(200);
  await renderPatterns('/patterns/pattern-1');
  await selectOption('Repeats', 'Every week');
  expect(screen.getByText('Saving removes 1 shift after week 1.')).toBeVisible();

  await pressButton('Save pattern');

  expect(listRequestBodies('put', '/patterns/pattern-1')).toMatchObject([{ weekCount: 1, items: [ITEM] }]);
});

it("shows the server's error for an item", async () => {
  const message = 'Monday, 09:00 – 17:00: That person already has a shift then.';
  apiMock
    .onPut('/patterns/pattern-1')
    .reply(400, { code: 'validation_failed', message, fieldErrors: { 'items.1': message } });
  await renderPatterns('/patterns/pattern-1');

  await pressButton('Save pattern');

  expect(await screen.findByText(message)).toBeVisible();
});

it('leaves a deleted pattern without asking about unsaved changes', async () => {
  apiMock.onDelete('/patterns/pattern-1').reply(204);
  await renderPatterns('/patterns/pattern-1');
  await fillField('Pattern name', 'Spring');

  await pressButton('Delete pattern');
  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Rota' })).toBeVisible();
});

it('applies a pattern from the Monday of the picked date', async () => {
  apiMock
    .onPost('/patterns/pattern-1/apply')
    .reply(200, { addedCount: 4, openedShifts: [], skippedShifts: [] });
  await renderPatterns('/patterns');
  await pressButton('Apply Winter');
  await pickDateTime('Starting', '2027-02-03');
  await pressControl('radio', '4 weeks');

  await pressButton('Apply to 1 – 28 Feb');

  expect(listRequestBodies('post', '/patterns/pattern-1/apply')).toEqual([
    { weekStart: '2027-02-01', weekCount: 4 },
  ]);
});
