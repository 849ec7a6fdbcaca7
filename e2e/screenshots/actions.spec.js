import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('Action Centre', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/actions');
  await saveScreenshot(page, 'actions');
  await page
    .getByText(/^Expense ·/)
    .first()
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'actions-scrolled');
});

test('empty Action Centre', async ({ team, openDevice }) => {
  await saveScreenshot(await openDevice(team.manager, '/actions'), 'actions-empty');
});
