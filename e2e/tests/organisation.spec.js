import { createJoinCode } from '../../server/test/factories/joinCodes.js';
import { createMember } from '../../server/test/factories/teams.js';
import { USER_PASSWORD } from '../../server/test/factories/users.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, openTab, pressButton } from '../support/interactions.js';

const readDisplayedCode = (page) =>
  page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}$/)
    .textContent();

async function signUpUser(page) {
  await pressButton(page, 'Create account');
  await fillField(page, 'Full name', 'Alex Morgan');
  await fillField(page, 'Email', 'alex@example.com');
  await fillField(page, 'Password', USER_PASSWORD);
  await pressButton(page, 'Create account');
}

test(
  'opens an empty rota after a new user creates an organisation',
  { tag: '@acceptance-1' },
  async ({ openDevice }) => {
    const page = await openDevice(null);
    await signUpUser(page);

    await pressButton(page, /^Create an organisation/);
    await fillField(page, 'Organisation name', 'Harbour Café');
    await fillField(page, 'Branch name', 'Quayside');
    await pressButton(page, 'Create organisation');

    await expect(getText(page, 'No shifts yet – add one or apply a pattern')).toBeVisible();
    await expect(getText(page, 'Quayside')).toBeVisible();
  },
);

test(
  'lists a member as active after a second device enters an auto-approve code',
  { tag: '@acceptance-2' },
  async ({ team, openDevice }) => {
    const ownerPage = await openDevice(team.owner);
    await openTab(ownerPage, 'More');
    await pressButton(ownerPage, 'Join codes');
    await pressButton(ownerPage, 'New join code');
    await getControl(ownerPage, 'switch', /^Auto-approve/).click();
    await pressButton(ownerPage, 'Create code');
    const code = await readDisplayedCode(ownerPage);
    await pressButton(ownerPage, 'Close');
    await pressButton(ownerPage, 'Back');
    await openTab(ownerPage, 'Team');

    const staffPage = await openDevice(null);
    await signUpUser(staffPage);
    await pressButton(staffPage, /^Join with a code/);
    await fillField(staffPage, 'Join code', code);
    await pressButton(staffPage, 'Join');

    await expect(getControl(staffPage, 'tab', 'Clock')).toBeVisible();
    await expect(getControl(ownerPage, 'button', /^Alex Morgan/)).toContainText('Active');
  },
);

test('admits a pending member who followed a join link, without a refresh', async ({ team, openDevice }) => {
  const { code } = await createJoinCode(team, { autoApprove: false });
  const staffPage = await openDevice(null, `/join?code=${code}`);
  await signUpUser(staffPage);
  await pressButton(staffPage, 'Join');
  await expect(getText(staffPage, 'Waiting for approval')).toBeVisible();

  await pressButton(await openDevice(team.manager, '/team'), 'Admit Alex Morgan');

  await expect(getControl(staffPage, 'tab', 'Clock')).toBeVisible();
});

test('links a new account to a profile with a personal code', async ({ team, openDevice }) => {
  const member = await createMember(team, { name: 'Owen Price', userId: null, linkedAt: null });
  const managerPage = await openDevice(team.manager, `/members/${member.id}`);
  await pressButton(managerPage, 'Invite');
  await pressButton(managerPage, 'Get code');

  const staffPage = await openDevice(null, `/join?code=${await readDisplayedCode(managerPage)}`);
  await signUpUser(staffPage);
  await pressButton(staffPage, 'Join');
  await openTab(staffPage, 'More');
  await pressButton(staffPage, 'My profile and documents');

  await expect(getText(staffPage, 'Owen Price')).toBeVisible();
  await expect(managerPage.getByText('Not using the app yet')).toHaveCount(0);
});

test("resets a password with an Owner's code and signs the other device out", async ({
  team,
  openDevice,
}) => {
  const signedInPage = await openDevice(team.staff);
  const ownerPage = await openDevice(team.owner, `/members/${team.staff.id}`);
  await pressButton(ownerPage, /^Forgotten password/);
  await pressButton(ownerPage, 'Get code');

  const staffPage = await openDevice(null, '/sign-in');
  await pressButton(staffPage, 'Forgotten your password?');
  await fillField(staffPage, 'Reset code', await readDisplayedCode(ownerPage));
  await fillField(staffPage, 'Email', team.staff.email);
  await fillField(staffPage, 'New password', `new ${USER_PASSWORD}`);
  await pressButton(staffPage, 'Save and sign in');

  await expect(getControl(staffPage, 'tab', 'My Week')).toBeVisible();
  await expect(getControl(signedInPage, 'button', 'Sign in')).toBeVisible();
});
