import { createSicknessEpisode } from '../../server/test/factories/absences.js';
import { getText, pressButton } from '../support/interactions.js';
import { expect, saveScreenshot, test } from '../support/screenshotFixtures.js';

test('own sickness', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.tom, '/leave');
  await pressButton(page, 'Report sick');
  await saveScreenshot(page, 'sickness-report');
  await pressButton(page, 'Tell my managers');
  await expect(getText(page, 'View')).toBeVisible();
  await saveScreenshot(page, 'sickness-reported');
});

test('team sickness', async ({ demo, server, openDevice }) => {
  await createSicknessEpisode(
    { server, organisation: demo.organisation, staff: demo.members.leah },
    { startDate: '2027-01-05', endDate: '2027-01-15', notes: 'Chest infection. Seeing the GP on Wednesday.' },
  );
  const page = await openDevice(demo.members.grace, '/sickness');
  await saveScreenshot(page, 'sickness-team');
  await pressButton(page, /^Leah/);
  await saveScreenshot(page, 'sickness-episode');
  await pressButton(page, 'Record return');
  await saveScreenshot(page, 'sickness-return');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change dates');
  await saveScreenshot(page, 'sickness-dates');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit notes');
  await saveScreenshot(page, 'sickness-notes');
  await pressButton(page, 'Close');
  await pressButton(page, 'Give back');
  await saveScreenshot(page, 'sickness-give-back');
  await page.reload();
  await pressButton(page, 'Add fit note');
  await saveScreenshot(page, 'sickness-fit-note');
});

test('team without sickness', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager, '/sickness');
  await saveScreenshot(page, 'sickness-team-empty');
  await pressButton(page, 'Record sickness');
  await saveScreenshot(page, 'sickness-team-record');
});
