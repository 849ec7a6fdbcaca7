import { getControl } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('Action Centre', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/actions');
  await saveScreenshot(page, 'actions');
  await page
    .getByText(/^Expense ·/)
    .first()
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'actions-scrolled');
  await getControl(page, 'radio', /^Gaps/).click();
  await saveScreenshot(page, 'actions-gaps');
});

test('empty Action Centre', async ({ team, openDevice }) => {
  await saveScreenshot(await openDevice(team.manager, '/actions'), 'actions-empty');
});
