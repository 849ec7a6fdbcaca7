import { createTask } from '../../server/test/factories/tasks.js';
import { createContract } from '../../server/test/factories/teams.js';
import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/interactions.js';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("erases the screen and cache of a removed member's open app", async ({ team, openDevice }) => {
  const task = await createTask(team);
  const staffPage = await openDevice(team.staff, '/tasks');
  await expect.poll(() => readStorage(staffPage)).toContain(task.title);
  const managerPage = await openDevice(team.manager, `/members/${team.staff.id}`);

  await pressButton(managerPage, 'Remove from the team');
  await pressButton(managerPage, 'Remove');

  await expect(staffPage.getByText(task.title)).toHaveCount(0);
  await expect(staffPage.getByRole('tab')).toHaveCount(0);
  await expect.poll(() => readStorage(staffPage)).not.toMatch(/Date-check|Corner Pharmacy|High Street/);
});

test("opens a member's timesheet and leave from their profile", async ({ team, openDevice }) => {
  await createContract(team, team.staff, { annualLeaveDays: 22.4 });
  const page = await openDevice(team.manager, `/members/${team.staff.id}`);

  await pressButton(page, 'Timesheet');
  await expect(page).toHaveURL(`/timesheets/${team.staff.id}`);
  await expect(getText(page, 'Tom Hale')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Leave');
  await expect(page).toHaveURL(`/leave/members/${team.staff.id}`);
  await expect(getText(page, /22\.4/)).toBeVisible();
});

test("updates an open More menu when the member's role changes", async ({ team, openDevice }) => {
  const staffPage = await openDevice(team.staff, '/more');
  await expect(getControl(staffPage, 'button', 'Tasks')).toBeVisible();
  const ownerPage = await openDevice(team.owner, `/members/${team.staff.id}`);

  await pressButton(ownerPage, /^Role and branches/);
  await getControl(ownerPage, 'radio', 'Manager').click();
  await pressButton(ownerPage, 'Save');

  await expect(getControl(staffPage, 'button', 'Payroll')).toBeVisible();
});

test('adds pasted names to the rota', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager, '/team');
  await pressButton(page, 'Add staff');
  await fillField(
    page,
    'Names, one on each line',
    '1. Leah Brooks\r\n\r\n2.\tMarcus\tBell\r\n• leah brooks\r\nTom Hale\r\n',
  );
  await pressButton(page, 'Continue');
  await expect(getText(page, 'Line 4: Same as line 1.')).toBeVisible();

  await pressButton(page, 'Add 2 people');
  await pressButton(page, 'Go to the rota');

  await expect(getControl(page, 'tab', 'Rota')).toHaveAttribute('aria-selected', 'true');
  const { body: members } = await team.manager.client.get('/members');
  expect(members.filter((member) => !member.hasAccount)).toMatchObject([
    { name: 'Leah Brooks' },
    { name: 'Marcus Bell' },
  ]);
});
