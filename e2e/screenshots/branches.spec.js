import { pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('branch screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/branches');
  await saveScreenshot(page, 'branches-list');
  await pressButton(page, /^Station Road/);
  await saveScreenshot(page, 'branches-editor');
  await pressButton(page, 'Archive branch');
  await pressButton(page, 'Archive');
  await saveScreenshot(page, 'branches-archive-refused');
});
