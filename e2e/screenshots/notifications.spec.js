import { notifications } from '../../server/src/db/schema/notifications.js';
import { getControl, getText, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('inbox and notification settings', async ({ demo, server, openDevice }) => {
  const page = await openDevice(demo.members.daniel, '/inbox');
  await saveScreenshot(page, 'notifications-inbox');
  await pressButton(page, 'Notification settings');
  await getControl(page, 'switch', /^Tasks/).click();
  await saveScreenshot(page, 'notifications-settings');
  await pressButton(page, /^Shift reminder/);
  await saveScreenshot(page, 'notifications-reminder');

  await server.db.delete(notifications);
  await page.goto('/inbox');
  await saveScreenshot(page, 'notifications-inbox-empty');
});

test('calendar sync', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/calendar-sync');
  await saveScreenshot(page, 'calendar-sync-off');
  await pressButton(page, 'Create my link');
  await getText(page, 'Your private link').waitFor();
  await saveScreenshot(page, 'calendar-sync-on');
  await pressButton(page, 'Turn off');
  await saveScreenshot(page, 'calendar-sync-revoke');
});
