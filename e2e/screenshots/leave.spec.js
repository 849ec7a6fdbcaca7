import { createLeaveRequest } from '../../server/test/factories/absences.js';
import { createContract } from '../../server/test/factories/teams.js';
import { getControl, getText, pressButton } from '../support/interactions.js';
import { expect, saveScreenshot, test } from '../support/screenshotFixtures.js';

test('own leave', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/leave');
  await saveScreenshot(page, 'leave-overview');
  await pressButton(page, /^Annual leave .* left/);
  await saveScreenshot(page, 'leave-arithmetic');
  await pressButton(page, 'Close');
  await pressButton(page, /^Apr 2026 – Mar 2027/);
  await saveScreenshot(page, 'leave-years');
  await pressButton(page, 'Close');
  await pressButton(page, "Who's off");
  await pressButton(page, 'Thursday 14 January, 1 off');
  await saveScreenshot(page, 'leave-calendar');
  await pressButton(page, 'Back');
  await pressButton(page, /25 – 26 Feb/);
  await saveScreenshot(page, 'leave-proposal');
  await pressButton(page, 'Back');

  await pressButton(page, 'Request leave');
  await pressButton(page, 'Wednesday 27 January');
  await getControl(page, 'tab', 'Morning').click();
  await expect(getText(page, /0\.5 days\./)).toBeVisible();
  await saveScreenshot(page, 'leave-form-half-day');
  await pressButton(page, 'Next month');
  await pressButton(page, 'Wednesday 24 February');
  await expect(getText(page, /over the allowance/)).toBeVisible();
  await saveScreenshot(page, 'leave-form-over-balance');
  await pressButton(page, 'Next month');
  await pressButton(page, 'Wednesday 24 March');
  await pressButton(page, 'Tuesday 30 March');
  await expect(getText(page, /^24 – 30 Mar/)).toBeVisible();
  await saveScreenshot(page, 'leave-form-range');
  await page.getByLabel('Note (optional)').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'leave-form-charges');
});

test('leave decisions', async ({ demo, server, openDevice }) => {
  const request = await createLeaveRequest(
    { server, organisation: demo.organisation, staff: demo.members.priya },
    { startDate: '2027-01-14', endDate: '2027-01-18', status: 'pending', note: "My brother's graduation" },
  );
  const page = await openDevice(demo.members.daniel, `/leave/requests/${request.id}`);
  await saveScreenshot(page, 'leave-decision');
  await pressButton(page, 'Decline');
  await saveScreenshot(page, 'leave-decision-decline');
  await page.reload();
  await pressButton(page, 'Propose dates');
  await saveScreenshot(page, 'leave-decision-propose-empty');
  await pressButton(page, 'Thursday 21 January');
  await pressButton(page, 'Monday 25 January');
  await expect(getText(page, /^21 – 25 Jan/)).toBeVisible();
  await saveScreenshot(page, 'leave-decision-propose');
  await page.reload();
  await pressButton(page, 'Approve');
  await expect(getText(page, 'Approved')).toBeVisible();
  await saveScreenshot(page, 'leave-decision-approved');
  await pressButton(page, 'Cancel leave');
  await saveScreenshot(page, 'leave-decision-cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Shorten');
  await saveScreenshot(page, 'leave-decision-shorten');
});

test('team leave', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/leave/team');
  await pressButton(page, 'Thursday 14 January, 1 off');
  await saveScreenshot(page, 'leave-team-calendar');
  await getControl(page, 'tab', 'Balances').click();
  await saveScreenshot(page, 'leave-team-balances');
  await pressButton(page, /^Tom/);
  await saveScreenshot(page, 'leave-team-member');
  await pressButton(page, 'Record sickness');
  await saveScreenshot(page, 'leave-team-member-sickness');
  await pressButton(page, 'Close');
  await pressButton(page, 'Record leave');
  await saveScreenshot(page, 'leave-team-record');
});

test('leave of a new starter', async ({ team, openDevice }) => {
  await saveScreenshot(await openDevice(team.staff, '/leave'), 'leave-starter-empty');
  await createContract(team, team.staff, { startDate: '2027-04-12' });
  const page = await openDevice(team.manager, `/leave/members/${team.staff.id}`);
  await pressButton(page, 'Adjust allowance');
  await saveScreenshot(page, 'leave-starter-suggestion');
  await pressButton(page, 'Use this');
  await saveScreenshot(page, 'leave-starter-adjustment');
});
