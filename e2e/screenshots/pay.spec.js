import { createPeriodLock } from '../../server/test/factories/payroll.js';
import { createPublishedShift } from '../../server/test/factories/shifts.js';
import { createContract } from '../../server/test/factories/teams.js';
import { createTimeEntry } from '../../server/test/factories/timeEntries.js';
import { getControl, pressButton } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

async function scrollPage(page, distance = 3000) {
  await page.mouse.move(180, 560);
  await page.mouse.wheel(0, distance);
}

test('timesheet screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/timesheets');
  await saveScreenshot(page, 'timesheets-team');
  await pressButton(page, /^Approve \d+/);
  await saveScreenshot(page, 'timesheets-team-approval');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Tom/);
  await saveScreenshot(page, 'timesheets-member');
  await scrollPage(page);
  await saveScreenshot(page, 'timesheets-member-end');

  await saveScreenshot(await openDevice(demo.members.priya, '/timesheet'), 'timesheets-own');
});

test('payroll screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/payroll');
  await saveScreenshot(page, 'payroll-current');
  await pressButton(page, 'Export');
  await saveScreenshot(page, 'payroll-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Previous pay period');
  await saveScreenshot(page, 'payroll-ended');
  await pressButton(page, 'Lock');
  await saveScreenshot(page, 'payroll-lock');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Priya.* total/);
  await saveScreenshot(page, 'payroll-member');
  await pressButton(page, 'Back');
  await pressButton(page, 'Previous pay period');
  await saveScreenshot(page, 'payroll-locked');
  await pressButton(page, 'Unlock');
  await saveScreenshot(page, 'payroll-unlock');

  await page.goto('/pay-rules');
  await saveScreenshot(page, 'pay-rules');
  await getControl(page, 'radio', '2 weeks').click();
  await scrollPage(page);
  await saveScreenshot(page, 'pay-rules-fortnightly');
});

test('report screens', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/reports');
  for (const tabName of ['Overtime', 'Cost', 'Absence', 'Hours']) {
    await getControl(page, 'tab', tabName).click();
    await saveScreenshot(page, `reports-${tabName.toLowerCase()}`);
  }
  await scrollPage(page, 330);
  await saveScreenshot(page, 'reports-hours-breakdown');
  await pressButton(page, 'Last 5 weeks, change');
  await saveScreenshot(page, 'reports-ranges');
  await getControl(page, 'radio', /^Last 13 weeks/).click();
  await saveScreenshot(page, 'reports-quarter');
  await pressButton(page, 'Last 13 weeks, change');
  await getControl(page, 'radio', 'Choose dates').click();
  await saveScreenshot(page, 'reports-custom-range');
});

test('empty states, a missing rate and a late entry', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner);
  for (const path of ['timesheet', 'payroll', 'reports']) {
    await page.goto(`/${path}`);
    await saveScreenshot(page, `pay-empty-${path}`);
  }

  await createContract(team, team.staff, { hourlyRate: 13 });
  await createPeriodLock(team);
  await createTimeEntry(team);
  await createTimeEntry(team, {
    date: '2026-12-30',
    flags: ['afterLock'],
    offline: true,
    status: 'approved',
  });
  await createTimeEntry(team, { membershipId: team.manager.id });
  await createPublishedShift(team, { date: '2027-01-08' });
  await page.goto('/payroll');
  await saveScreenshot(page, 'pay-missing-rate');
  await pressButton(page, /^Tom/);
  await saveScreenshot(page, 'pay-late-line');
  await pressButton(page, /Regular$/);
  await saveScreenshot(page, 'pay-late-entry');
});
