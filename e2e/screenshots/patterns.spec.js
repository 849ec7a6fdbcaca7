import { pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('pattern screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/rota');
  await pressButton(page, 'Rota options');
  await pressButton(page, 'Save this week as a pattern');
  await saveScreenshot(page, 'patterns-save-week');
  await page.goto('/patterns');
  await saveScreenshot(page, 'patterns-list');
  await pressButton(page, 'Apply Standard week');
  await saveScreenshot(page, 'patterns-apply');
  await pressButton(page, 'Close');
  await pressButton(page, /^Weekend rotation/);
  await saveScreenshot(page, 'patterns-editor');
  await pressButton(page, /^Daniel.*, Saturday, 09:00/);
  await saveScreenshot(page, 'patterns-shift');
});

test('pattern empty states', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager, '/rota');
  await pressButton(page, 'Apply pattern');
  await saveScreenshot(page, 'patterns-picker-empty');
  await pressButton(page, 'New pattern');
  await saveScreenshot(page, 'patterns-new');
  await page.goto('/patterns');
  await saveScreenshot(page, 'patterns-empty');
});
