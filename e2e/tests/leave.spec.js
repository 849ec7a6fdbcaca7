import { createLeaveRequest, createSicknessEpisode } from '../../server/test/factories/absences.js';
import { PDF_CONTENT } from '../../server/test/factories/files.js';
import { createPublishedShift } from '../../server/test/factories/shifts.js';
import { createContract } from '../../server/test/factories/teams.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, openTab, pickDateTime, pressButton } from '../support/interactions.js';

const getBalanceCard = (page) => getControl(page, 'button', /^Annual leave .* left/);

test.beforeEach(({ team }) => createContract(team, team.staff));

test(
  'deducts 4 days for an approved week with a bank holiday Monday',
  { tag: '@acceptance-8' },
  async ({ team, openDevice, setCurrentTime }) => {
    await setCurrentTime('2027-05-01T09:00:00Z');
    const staffPage = await openDevice(team.staff);
    await openTab(staffPage, 'Leave');
    await pressButton(staffPage, 'Request leave');
    await pressButton(staffPage, /^Monday 3 May, .*bank holiday/i);
    await pressButton(staffPage, 'Friday 7 May');
    await expect(getText(staffPage, '3 – 7 May · 4 days. Leaves 21 days.')).toBeVisible();
    await pressButton(staffPage, 'Send request');
    await expect(getText(staffPage, '4 pending')).toBeVisible();

    const managerPage = await openDevice(team.manager, `/leave/members/${team.staff.id}`);
    await pressButton(managerPage, /3 – 7 May/);
    await pressButton(managerPage, 'Approve');

    await expect(getControl(staffPage, 'button', /3 – 7 May · 4 days/)).toContainText('Approved');
    await expect(getBalanceCard(staffPage)).toHaveAccessibleName(/ 21 of 25 days left 4 approved 0 pending/);
  },
);

test(
  'approves proposed dates when the member accepts them',
  { tag: '@acceptance-9' },
  async ({ team, openDevice }) => {
    const request = await createLeaveRequest(team, {
      startDate: '2027-02-15',
      endDate: '2027-02-19',
      status: 'pending',
    });
    const staffPage = await openDevice(team.staff, '/leave');
    const managerPage = await openDevice(team.manager, `/leave/requests/${request.id}`);
    await pressButton(managerPage, 'Propose dates');
    await pressButton(managerPage, 'Wednesday 24 February');
    await pressButton(managerPage, 'Friday 26 February');
    await pressButton(managerPage, 'Send new dates');
    await expect(getText(staffPage, 'You asked for 15 – 19 Feb')).toBeVisible();

    await pressButton(staffPage, 'Accept dates');

    await expect(getControl(staffPage, 'button', /24 – 26 Feb · 3 days/)).toContainText('Approved');
    await expect(getBalanceCard(staffPage)).toHaveAccessibleName(/ 22 of 25 days left 3 approved 0 pending/);
    await expect(getText(managerPage, 'Approved')).toBeVisible();
  },
);

test('reports sickness in three taps, attaches a fit note and closes the episode', async ({
  team,
  openDevice,
}) => {
  await createPublishedShift(team, { date: '2027-01-12' });
  const managerPage = await openDevice(team.manager, '/sickness');
  const staffPage = await openDevice(team.staff);
  await openTab(staffPage, 'Leave');
  await pressButton(staffPage, 'Report sick');
  await pressButton(staffPage, 'Tell my managers');

  await pressButton(managerPage, /^Tom Hale/);
  await expect(getControl(managerPage, 'button', 'Find cover')).toBeVisible();
  await pressButton(managerPage, 'Add fit note');
  const fileChooserPromise = managerPage.waitForEvent('filechooser');
  await pressButton(managerPage, 'Choose file');
  await (
    await fileChooserPromise
  ).setFiles({ name: 'Fit note.pdf', mimeType: 'application/pdf', buffer: PDF_CONTENT });
  await expect(getText(managerPage, 'Uploaded')).toBeVisible();
  await pressButton(managerPage, 'Save fit note');
  await pressButton(managerPage, 'Record return');
  await pickDateTime(managerPage, 'Return date', '2027-01-14');
  await pressButton(managerPage, 'Save return');

  await pressButton(staffPage, /12 – 13 Jan/);
  await expect(getText(staffPage, '2 working days · Back Thu 14 Jan')).toBeVisible();
  await expect(getText(staffPage, 'Fit note.pdf')).toBeVisible();
});

test('gives back the leave days that sickness covers', async ({ team, openDevice }) => {
  await createLeaveRequest(team, { startDate: '2027-01-04', endDate: '2027-01-08' });
  const episode = await createSicknessEpisode(team, { startDate: '2027-01-06', endDate: '2027-01-07' });
  const staffPage = await openDevice(team.staff, '/leave');
  const managerPage = await openDevice(team.manager, `/sickness/${episode.id}`);

  await pressButton(managerPage, 'Give back');
  await pressButton(managerPage, 'Give back 2 days');

  await expect(getBalanceCard(staffPage)).toHaveAccessibleName(/ 22 of 25 days left/);
});
