import { USER_PASSWORD } from '../../server/test/factories/users.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/interactions.js';

test('keeps the session across a restart after sign-in', async ({ team, openDevice }) => {
  const page = await openDevice(null, '/sign-in');
  await fillField(page, 'Email', team.staff.email);
  await fillField(page, 'Password', USER_PASSWORD);
  await pressButton(page, 'Sign in');
  await getControl(page, 'tab', 'My Week').waitFor();

  await page.reload();

  await expect(getControl(page, 'tab', 'My Week')).toBeVisible();
});

test('saves a form after the access token has expired', async ({ team, openDevice, setCurrentTime }) => {
  const page = await openDevice(team.owner, '/branches');
  await pressButton(page, 'Add branch');
  await fillField(page, 'Branch name', 'Market Square');
  await setCurrentTime('2027-01-12T12:00:00Z');

  await pressButton(page, 'Save branch');

  await expect(getControl(page, 'button', /^Market Square/)).toBeVisible();
});

test('shows a change from another device without a refresh', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, '/branches');
  await getText(page, 'No location check').waitFor();

  await team.owner.client.post('/branches', { name: 'Market Square' });

  await expect(getText(page, 'Market Square')).toBeVisible();
});
