import { pressButton, setOnline } from '../support/interactions.js';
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

test('branch list states', async ({ demo, server, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/more');
  const pendingRoute = new Promise((resolve) => page.route(`${server.url}/branches`, resolve, { times: 1 }));
  await pressButton(page, 'Branches');
  await saveScreenshot(page, 'branches-loading', { isLoading: true });
  await (await pendingRoute).abort();
  await saveScreenshot(page, 'branches-error');
  await setOnline(page, false);
  await pressButton(page, 'Retry');
  await saveScreenshot(page, 'branches-offline');
});
