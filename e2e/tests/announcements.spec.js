import { expect, test } from '../support/fixtures.js';
import { fillField, getText, pressButton } from '../support/interactions.js';

test('records a read receipt when the announcement is on screen', async ({ team, openDevice }) => {
  const managerPage = await openDevice(team.manager, '/announcements');
  await pressButton(managerPage, 'New announcement');
  await fillField(managerPage, 'Message', 'The stocktake is on Friday.');
  await pressButton(managerPage, 'Post');
  await expect(getText(managerPage, 'Read by 0 of 2')).toBeVisible();

  const staffPage = await openDevice(team.staff, '/announcements');

  await expect(getText(staffPage, 'The stocktake is on Friday.')).toBeVisible();
  await expect(getText(managerPage, 'Read by 1 of 2')).toBeVisible();
});
