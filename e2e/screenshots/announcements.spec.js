import { pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('announcement screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.daniel, '/announcements');
  await saveScreenshot(page, 'announcements-manager');
  await pressButton(page, 'Read by 3 of 6');
  await saveScreenshot(page, 'announcements-receipts');
  await pressButton(page, 'Back');
  await pressButton(page, 'New announcement');
  await saveScreenshot(page, 'announcements-compose');
  await saveScreenshot(await openDevice(demo.members.priya, '/announcements'), 'announcements-staff');
});

test('empty announcement feed', async ({ team, openDevice }) => {
  await saveScreenshot(await openDevice(team.manager, '/announcements'), 'announcements-empty');
});
