import { fillField, getControl, pressButton } from '../support/interactions.js';
import { expect, saveScreenshot, test } from '../support/screenshotFixtures.js';

const scrollToHeading = (page, name) =>
  getControl(page, 'heading', name).evaluate((heading) => heading.scrollIntoView());

async function saveSheetScreenshot(page, buttonName, screenshotName) {
  await pressButton(page, buttonName);
  await saveScreenshot(page, screenshotName);
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('team screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/team');
  await saveScreenshot(page, 'team-overview');
  await scrollToHeading(page, 'Asking to join');
  await saveScreenshot(page, 'team-directory');
  await pressButton(page, 'Search staff');
  await fillField(page, 'Search by name or job', 'lukasz');
  await saveScreenshot(page, 'team-search');

  for (const [firstName, screenshotName] of [
    ['Zoë', 'profile-applicant'],
    ['Ruth', 'profile-former'],
    ['Owen', 'profile-no-account'],
  ]) {
    await fillField(page, 'Search by name or job', firstName);
    await pressButton(page, new RegExp(`^${firstName}`));
    await saveScreenshot(page, screenshotName);
    await pressButton(page, 'Back');
  }
});

test('profile screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, `/members/${demo.members.tom.id}`);
  await saveScreenshot(page, 'profile-top');
  await saveSheetScreenshot(page, 'Edit', 'profile-details-sheet');
  await scrollToHeading(page, 'Contract');
  await saveScreenshot(page, 'profile-records');
  await saveSheetScreenshot(page, 'New terms', 'profile-contract-sheet');
  await saveSheetScreenshot(page, /^Role and branches/, 'profile-access-sheet');
  await saveSheetScreenshot(page, 'Remove from the team', 'profile-remove-sheet');
  await saveScreenshot(page, 'profile-bottom');
  await saveScreenshot(await openDevice(demo.members.priya, '/profile'), 'profile-own');
});

test('add staff screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/members/new');
  await fillField(
    page,
    'Names, one on each line',
    '1. Nadia Karim\n2. Ben Fraser\n3. Doyle, Erin\n4. ben fraser',
  );
  await saveScreenshot(page, 'team-add');
  await pressButton(page, 'Continue');
  await getControl(page, 'heading', 'Check the names').waitFor();
  await saveScreenshot(page, 'team-add-preview');
  await pressButton(page, 'Add 2 people');
  await getControl(page, 'button', 'Go to the rota').waitFor();
  await saveScreenshot(page, 'team-add-result');
});
