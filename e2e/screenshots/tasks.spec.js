import { getControl, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('task screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/tasks');
  await saveScreenshot(page, 'tasks-empty');
  await getControl(page, 'tab', 'Everyone').click();
  await saveScreenshot(page, 'tasks-list');
  await pressButton(page, /^Controlled drugs/);
  await saveScreenshot(page, 'tasks-detail');
  await pressButton(page, 'Edit task');
  await saveScreenshot(page, 'tasks-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Mark as done');
  await pressButton(page, 'Back');
  await getControl(page, 'radio', 'Done').click();
  await saveScreenshot(page, 'tasks-done');
});
