import { createPublishedShift } from '../../server/test/factories/shifts.js';
import { enableSwapApproval } from '../../server/test/factories/swaps.js';
import { getControl, getText, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('day view', async ({ demo, openDevice }) => {
  const { grace, tom } = demo.members;
  const page = await openDevice(grace, '/rota?view=day&date=2027-01-13');
  await getText(page, 'Who can cover 17:00 – 20:00').waitFor();
  await saveScreenshot(page, 'cover-day');
  await saveScreenshot(await openDevice(grace, '/rota?view=day&date=2027-01-15'), 'cover-day-drafts');
  await saveScreenshot(await openDevice(tom, '/rota?view=day&date=2027-01-16'), 'cover-day-staff');
  await saveScreenshot(await openDevice(tom, '/rota?view=day&date=2027-02-03'), 'cover-day-empty');
});

test('find cover', async ({ demo, openDevice }) => {
  const page = await openDevice(
    demo.members.grace,
    `/find-cover?branchId=${demo.branches.highStreet.id}&date=2027-01-13`,
  );
  await saveScreenshot(page, 'cover-find');
  await pressButton(page, 'Edit times');
  await saveScreenshot(page, 'cover-find-times');
  await pressButton(page, 'See who can cover');
  await pressButton(page, /^Offer to/);
  await getText(page, 'Offered').waitFor();
  await saveScreenshot(page, 'cover-find-offered');
  await pressButton(page, /^Assign Priya/);
  await getText(page, 'Covered').waitFor();
  await saveScreenshot(page, 'cover-find-covered');
  await page.goto(`/find-cover?branchId=${demo.branches.highStreet.id}&date=2027-01-14`);
  await saveScreenshot(page, 'cover-find-empty');
});

test('find cover for a started or claimed shift', async ({ team, openDevice }) => {
  await enableSwapApproval(team);
  const openShift = { membershipId: null, label: 'Counter', breakMin: 30 };
  const startedShift = await createPublishedShift(team, { ...openShift, date: '2027-01-12' });
  const claimedShift = await createPublishedShift(team, openShift);
  await team.staff.client.post('/swaps', { toShiftId: claimedShift.id });

  const page = await openDevice(team.manager, `/find-cover?shiftId=${startedShift.id}`);
  await saveScreenshot(page, 'cover-find-started');
  await page.goto(`/find-cover?shiftId=${claimedShift.id}`);
  await saveScreenshot(page, 'cover-find-claimed');
});

test('cover rules', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.daniel, '/cover-rules');
  await saveScreenshot(page, 'cover-rules');
  await pressButton(page, /^Pharmacist/);
  await saveScreenshot(page, 'cover-rules-editor');
  await saveScreenshot(await openDevice(demo.members.sam, '/cover-rules'), 'cover-rules-empty');
});

test('availability', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.tom, '/availability');
  await saveScreenshot(page, 'availability');
  await pressButton(page, /^Mon and Thu/);
  await saveScreenshot(page, 'availability-weekly');
  await getControl(page, 'tab', 'One-off').click();
  await saveScreenshot(page, 'availability-one-off');
  await saveScreenshot(await openDevice(demo.members.amara, '/availability'), 'availability-empty');
});
