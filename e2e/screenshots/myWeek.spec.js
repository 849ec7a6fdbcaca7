import { createSicknessEpisode } from '../../server/test/factories/absences.js';
import { createPublishedShift } from '../../server/test/factories/shifts.js';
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
  await page.getByText('On shift').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'my-week-offline-on-shift');
});

test('My Week and the rota during sickness without an end date', async ({ team, openDevice }) => {
  await createPublishedShift(team);
  await createSicknessEpisode(team, { startDate: '2027-01-12', endDate: null });
  await saveScreenshot(await openDevice(team.staff), 'my-week-away');
  const page = await openDevice(team.manager, '/rota');
  await pressButton(page, /^Tom.*, Friday 15 January.*add shift/);
  await saveScreenshot(page, 'rota-editor-away');
});

test("a new Owner's My Week", async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, '/my-week');
  await saveScreenshot(page, 'my-week-setup');
  await pressButton(page, /^Set your cover/);
  await saveScreenshot(page, 'my-week-required-cover');
});
