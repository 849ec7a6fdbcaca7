import { createJoinCode } from '../../server/src/modules/joinCodes/joinCodeService.js';
import { createUser } from '../../server/test/factories/users.js';
import { fillField, getControl, getText, pressButton, selectOption } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('first run', async ({ demo, server, openDevice }) => {
  const { code } = await createJoinCode(server.context, demo.members.grace.actor, {
    branchId: demo.branches.highStreet.id,
    roleId: demo.roles.staff.id,
    autoApprove: false,
    lifetimeDays: null,
  });
  const page = await openDevice({ userId: (await createUser(server, { email: 'alex@example.com' })).id });
  await saveScreenshot(page, 'start-get-started');
  await pressButton(page, /^Create an organisation/);
  await saveScreenshot(page, 'start-create-organisation');
  await page.getByTestId('Time zone select').click();
  await page.getByPlaceholder('Search').fill('lon');
  await saveScreenshot(page, 'start-time-zones');
  await page.getByTestId('London (Europe)').click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Join with a code/);
  await fillField(page, 'Join code', 'k7qm');
  await saveScreenshot(page, 'start-join');
  await fillField(page, 'Join code', 'k7qm-2xpd');
  await pressButton(page, 'Join');
  await getText(page, 'Code not recognised').waitFor();
  await saveScreenshot(page, 'start-join-refused');
  await fillField(page, 'Join code', code);
  await pressButton(page, 'Join');
  await getText(page, 'Waiting for approval').waitFor();
  await saveScreenshot(page, 'start-pending');
});

test('invitation while signed out', async ({ openDevice }) => {
  await saveScreenshot(await openDevice(null, '/join?code=K7QM2XPD'), 'start-invitation');
});

test('join codes', async ({ demo, openDevice, setCurrentTime }) => {
  const page = await openDevice(demo.members.grace, '/join-codes');
  await saveScreenshot(page, 'join-codes-list');
  await pressButton(page, 'New join code');
  await saveScreenshot(page, 'join-codes-new');
  await selectOption(page, 'Role', 'Manager');
  await getControl(page, 'switch', /^Auto-approve/).click();
  await saveScreenshot(page, 'join-codes-new-warning');
  await pressButton(page, 'Create code');
  await getText(page, 'Share link').waitFor();
  await saveScreenshot(page, 'join-codes-share');
  await pressButton(page, 'Revoke code');
  await saveScreenshot(page, 'join-codes-revoke');

  await setCurrentTime('2027-01-20T09:00:00Z');
  await page.reload();
  await pressButton(page, /Expired/);
  await saveScreenshot(page, 'join-codes-expired');
});

test('empty join code list', async ({ team, openDevice }) => {
  await saveScreenshot(await openDevice(team.owner, '/join-codes'), 'join-codes-empty');
});

test('roles and settings', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/roles');
  await saveScreenshot(page, 'roles-list');
  await pressButton(page, /^Owner/);
  await saveScreenshot(page, 'roles-owner');
  await pressButton(page, 'Back');
  await pressButton(page, /^Bookkeeper/);
  await saveScreenshot(page, 'roles-editor');
  await pressButton(page, 'Delete role');
  await saveScreenshot(page, 'roles-delete');
  await page.goto('/organisation');
  await saveScreenshot(page, 'organisation-settings');
});
