import { fillField, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('signed-out screens', async ({ openDevice }) => {
  const page = await openDevice(null);
  await saveScreenshot(page, 'auth-welcome');
  await pressButton(page, 'Sign in');
  await saveScreenshot(page, 'auth-sign-in');
  await pressButton(page, 'Back');
  await pressButton(page, 'Create account');
  await fillField(page, 'Full name', 'Alex Morgan');
  await pressButton(page, 'Create account');
  await saveScreenshot(page, 'auth-sign-up-errors');
});

test('More', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/more');
  await saveScreenshot(page, 'more');
  await pressButton(page, 'Sign out');
  await saveScreenshot(page, 'more-sign-out');
});
