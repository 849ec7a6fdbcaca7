import { pressButton, setOnline } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('My Week and a shift', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya);
  await saveScreenshot(page, 'my-week');
  await page.getByText('Next week').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'my-week-scrolled');
  await pressButton(page, /^THU ?14/);
  await saveScreenshot(page, 'my-week-shift');
  await pressButton(page, 'Back');
  await setOnline(page, false);
  await pressButton(page, 'Clock in');
  await saveScreenshot(page, 'my-week-offline-on-shift');
});

test("a new Owner's My Week", async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, '/my-week');
  await saveScreenshot(page, 'my-week-setup');
  await pressButton(page, /^Set your cover/);
  await saveScreenshot(page, 'my-week-required-cover');
});
