import { buildNewOrganisationBody } from '../../server/test/factories/organisations.js';
import { createUserSession, USER_PASSWORD } from '../../server/test/factories/users.js';
import { fillField, getText, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('account', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/account');
  await saveScreenshot(page, 'account');
  await pressButton(page, 'Change password');
  await saveScreenshot(page, 'account-password');
  await pressButton(page, 'Close');
  await pressButton(page, 'Your data');
  await saveScreenshot(page, 'account-privacy');
});

test('account details', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/account');
  await pressButton(page, 'Edit details');
  await saveScreenshot(page, 'account-details');
  await fillField(page, 'Email', 'priya.nair@example.com');
  await saveScreenshot(page, 'account-new-email');
});

test('account deletion by the last Owner', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, '/account');
  await pressButton(page, 'Delete account');
  await saveScreenshot(page, 'account-deletion');
  await fillField(page, 'Password', USER_PASSWORD);
  await pressButton(page, 'Delete my account');
  await getText(page, /only Owner/).waitFor();
  await saveScreenshot(page, 'account-deletion-refused');
});

test('several organisations', async ({ demo, server, openDevice }) => {
  const { grace, priya } = demo.members;
  const page = await openDevice(priya, '/organisations');
  const { client } = await createUserSession(server, priya.userId);
  await client.post('/organisations', buildNewOrganisationBody());
  await page.reload();
  await getText(page, 'Harbour Café').waitFor();
  await saveScreenshot(page, 'account-organisations');
  await pressButton(page, /^Leave Larkfield/);
  await saveScreenshot(page, 'account-leave-organisation');

  const { client: ownerClient } = await createUserSession(server, grace.userId);
  await ownerClient.post(`/members/${priya.id}/remove`);
  await getText(page, 'Hello, Priya').waitFor();
  await saveScreenshot(page, 'start-removed');
});

test('password reset form', async ({ openDevice }) => {
  await saveScreenshot(await openDevice(null, '/reset-password'), 'account-reset-password');
});

test('one-time codes', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, `/members/${demo.members.tom.id}`);
  await pressButton(page, /^Forgotten password/);
  await saveScreenshot(page, 'codes-reset-intro');
  await pressButton(page, 'Get code');
  await getText(page, 'Share code').waitFor();
  await saveScreenshot(page, 'codes-reset');

  await page.goto('/team');
  await pressButton(page, /^Owen/);
  await pressButton(page, 'Invite');
  await saveScreenshot(page, 'codes-personal-intro');
  await pressButton(page, 'Get code');
  await getText(page, 'Share link').waitFor();
  await saveScreenshot(page, 'codes-personal');
});
