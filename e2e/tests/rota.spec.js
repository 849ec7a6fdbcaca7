import { createDraftShift, createPublishedShift } from '../../server/test/factories/shifts.js';
import { createContract, createMember } from '../../server/test/factories/teams.js';
import { expect, test } from '../support/fixtures.js';
import {
  fillField,
  getControl,
  getText,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/interactions.js';
import { dragOverTarget, getGridControl, startDrag } from '../support/rotaGrid.js';

const DANGER_COLOR = 'rgb(190, 18, 60)';
const WARNING_FILL_COLOR = 'rgb(254, 240, 192)';

async function submitNewShift(page) {
  await pressButton(page, 'Add shift · 8 h');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test(
  'shows 1/2 in red for one shift on a day that requires two',
  { tag: '@acceptance-3' },
  async ({ team, openDevice }) => {
    const page = await openDevice(team.manager);
    await pressButton(page, 'Rota options');
    await pressButton(page, 'Required cover');
    await pressButton(page, 'Increase Monday');
    await pressButton(page, 'Increase Monday');
    await pressButton(page, 'Save cover');

    await pressButton(page, 'Add shift');
    await selectOption(page, 'Staff', 'Tom Hale');
    await selectOption(page, 'Day', 'Mon 11 Jan');
    await submitNewShift(page);

    const mondayHeader = getControl(page, 'button', 'Monday 11 January, cover 1 of 2, gap');
    await expect(mondayHeader.getByText('1/2')).toHaveCSS('color', DANGER_COLOR);
  },
);

test(
  'shows an overtime badge for 24 h planned on a 20 h contract',
  { tag: '@acceptance-4' },
  async ({ team, openDevice }) => {
    await createContract(team, team.staff, { hoursPerWeek: 20 });
    const page = await openDevice(team.manager);
    await pressButton(page, 'Add shift');
    await selectOption(page, 'Staff', 'Tom Hale');
    await submitNewShift(page);
    await pressButton(page, 'Tom Hale, Wednesday 13 January, add shift');
    await submitNewShift(page);

    await pressButton(page, 'Tom Hale, Thursday 14 January, add shift');
    await expect(page.getByText('Takes Tom to 24 h this week, 4 h over contract.')).toBeVisible();
    await submitNewShift(page);

    const badge = page.getByLabel('Tom Hale, 24 h of 20 h, 4 h overtime').getByText('24/20').locator('..');
    await expect(badge).toHaveCSS('background-color', WARNING_FILL_COLOR);
  },
);

test('shows a dragged shift to staff only after republishing', async ({ team, openDevice }) => {
  await createPublishedShift(team);
  const staffPage = await openDevice(team.staff, '/rota');
  const page = await openDevice(team.manager);

  await startDrag(page, getGridControl(page, 'Tom Hale, Wednesday 13 January, 09:00'));
  await dragOverTarget(page, getGridControl(page, 'Olivia Grant, Friday 15 January'));
  await page.mouse.up();
  await expect(getControl(page, 'button', 'Friday 15 January, cover 1')).toBeVisible();
  await staffPage.reload();
  await expect(getGridControl(staffPage, 'Tom Hale, Wednesday 13 January, 09:00')).toBeVisible();
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish changes');

  await expect(getGridControl(staffPage, 'Olivia Grant, Friday 15 January, 09:00')).toBeVisible();
});

test('scrolls through 50 staff while a shift is held at the edge', async ({ team, openDevice }) => {
  for (let index = 0; index < 47; index += 1) await createMember(team, { name: `Member${index} Smith` });
  await createDraftShift(team, { membershipId: null });
  const page = await openDevice(team.manager);
  const lastRowCell = getGridControl(page, 'Tom Hale, Wednesday 13 January');
  await startDrag(page, getGridControl(page, 'Open shifts, Wednesday 13 January, 09:00'));
  const grid = await page.getByTestId('rotaGrid').boundingBox();

  await page.mouse.move(grid.width / 2, grid.y + grid.height, { steps: 4 });
  await expect(lastRowCell).toBeInViewport({ ratio: 1 });
  await dragOverTarget(page, lastRowCell);
  await page.mouse.up();

  await expect(page.getByText('Moved to Tom, Wed 13 Jan.').first()).toBeVisible();
});

test('adds a second shift to a cell, and discards it', async ({ team, openDevice }) => {
  await createPublishedShift(team);
  const page = await openDevice(team.manager);
  const eveningShift = getGridControl(page, 'Tom Hale, Wednesday 13 January, 18:00 – 02:00');
  await getGridControl(page, 'Tom Hale, Wednesday 13 January, 09:00').click();
  await pressButton(page, 'Add another');
  await expect(getText(page, 'Edit shift')).toBeHidden();
  await pickDateTime(page, 'Start', '18:00');
  await pickDateTime(page, 'End', '02:00');
  await submitNewShift(page);
  await expect(eveningShift).toBeVisible();

  await pressButton(page, 'Rota options');
  await pressButton(page, 'Discard unpublished changes');
  await pressButton(page, 'Discard');

  await expect(eveningShift).toBeHidden();
});

test('fills later weeks from a week that is saved as a pattern', async ({ team, openDevice }) => {
  await createPublishedShift(team);
  const page = await openDevice(team.manager);
  await pressButton(page, 'Rota options');
  await pressButton(page, 'Save this week as a pattern');
  await fillField(page, 'Pattern name', 'Winter');
  await pressButton(page, 'Save pattern');

  await pressButton(page, 'Next week');
  await pressButton(page, 'Apply pattern');
  await pressButton(page, /^Winter/);
  await pressButton(page, 'Increase Weeks to fill');
  await pressButton(page, 'Apply to 18 – 31 Jan');

  await expect(
    getGridControl(page, 'Tom Hale, Wednesday 20 January, 09:00 – 17:00, unpublished'),
  ).toBeVisible();
  await pressButton(page, 'Next week');
  await expect(getGridControl(page, 'Tom Hale, Wednesday 27 January, 09:00')).toBeVisible();
});

test("shows the organisation's local time on a phone in New York", async ({ team, openDevice }) => {
  await createPublishedShift(team, { date: '2027-07-12', startTime: '00:30', endTime: '08:00' });

  const page = await openDevice(team.staff, '/rota?date=2027-07-12', { timezoneId: 'America/New_York' });

  await expect(getGridControl(page, 'Tom Hale, Monday 12 July, 00:30')).toBeVisible();
});

test('shows the team rota after an offline cold start, although it was never opened', async ({
  team,
  server,
  openDevice,
}) => {
  await createPublishedShift(team, { membershipId: team.manager.id, note: 'First week' });
  await createPublishedShift(team, {
    membershipId: team.manager.id,
    note: 'Second week',
    date: '2027-01-21',
  });
  const page = await openDevice(team.staff);
  const readStoredCache = () => page.evaluate(() => localStorage.getItem('rotaloom.queryCache') ?? '');
  await expect.poll(readStoredCache).toMatch(/First week.*Second week/);

  // A phone has the bundle installed, so only the API becomes unreachable.
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
  await openTab(page, 'Rota');

  await expect(getText(page, "You're offline.")).toBeVisible();
  await expect(getGridControl(page, 'Maya Patel, Wednesday 13 January, 09:00')).toBeVisible();
  await pressButton(page, 'Next week');
  await expect(getGridControl(page, 'Maya Patel, Thursday 21 January, 09:00')).toBeVisible();
});
