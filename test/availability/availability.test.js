import { pickDateTime, pressButton, pressControl } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';

beforeEach(async () => {
  apiMock.onGet('/unavailable-periods').reply(200, []);
  await renderApp({ path: '/availability' });
  await pressButton("Add a time you can't work");
});

it('sends a recurring period with its times and no dates', async () => {
  await pressControl('checkbox', 'Wednesday');
  await pressControl('switch', 'All day');
  await pickDateTime('From', '15:00');

  await pressButton('Save');

  expect(listRequestBodies('post', '/unavailable-periods')).toEqual([
    { weekdays: [3], startTime: '15:00', endTime: '17:00', note: '' },
  ]);
});

it('ends a one-off period on its first day by default', async () => {
  await pressControl('tab', 'One-off');
  await pickDateTime('First day', '2027-01-20');

  await pressButton('Save');

  expect(listRequestBodies('post', '/unavailable-periods')).toEqual([
    { startDate: '2027-01-20', endDate: '2027-01-20', note: '' },
  ]);
});
