import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton, selectOption } from '../support/interactions.js';

test('keeps both ticks when two devices tick different items concurrently', async ({ team, openDevice }) => {
  const staffPage = await openDevice(team.staff, '/tasks');
  const managerPage = await openDevice(team.manager, '/tasks/new');
  await fillField(managerPage, 'What needs doing', 'Date-check the shelves');
  await selectOption(managerPage, 'Task owner', 'Tom Hale');
  await pressButton(managerPage, 'Add item');
  await fillField(managerPage, 'Item 1', 'Top shelf');
  await managerPage.keyboard.press('Enter');
  await fillField(managerPage, 'Item 2', 'Bottom shelf');
  await pressButton(managerPage, 'Save task');
  await pressButton(staffPage, /^Date-check the shelves/);

  await Promise.all([
    getControl(managerPage, 'checkbox', 'Top shelf').click(),
    getControl(staffPage, 'checkbox', 'Bottom shelf').click(),
  ]);

  await expect(getText(managerPage, '2 of 2')).toBeVisible();
  await expect(getText(staffPage, '2 of 2')).toBeVisible();
});
