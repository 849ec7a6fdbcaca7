import { createLeaveRequest } from '../../server/test/factories/absences.js';
import { createPublishedShift } from '../../server/test/factories/shifts.js';
import { createContract, createMember, createTeam } from '../../server/test/factories/teams.js';
import { addDays } from '../../server/src/lib/dates.js';
import { getText, pressButton, selectOption } from '../support/interactions.js';
import { dragOverTarget, getGridControl, startDrag } from '../support/rotaGrid.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

test('rota grid and publish review', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/rota');
  await saveScreenshot(page, 'rota-grid');
  await startDrag(page, getGridControl(page, 'Amara.*, Thursday 14 January, 12:00'));
  await dragOverTarget(page, getGridControl(page, 'Amara.*, Wednesday 13 January'));
  await saveScreenshot(page, 'rota-drag');
  await page.mouse.up();
  await getText(page, 'Undo').waitFor();
  await saveScreenshot(page, 'rota-dropped');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Publish');
  await saveScreenshot(page, 'rota-publish');
  await pressButton(page, 'Close');
  await pressButton(page, /^Wednesday 13 January/);
  await saveScreenshot(page, 'rota-day');
});

test('shift editor', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.grace, '/rota');
  await pressButton(page, /^Open shifts, Saturday 16 January, 09:00/);
  await saveScreenshot(page, 'rota-editor-open-shift');
  await pressButton(page, 'Close');
  await pressButton(page, /^Tom.*, Wednesday 13 January.*add shift/);
  await saveScreenshot(page, 'rota-editor-new');
  await selectOption(page, 'Day', 'Thu 14 Jan');
  await saveScreenshot(page, 'rota-editor-refused');
});

test('empty week, copy and menu', async ({ demo, server, openDevice }) => {
  await createLeaveRequest(
    { server, organisation: demo.organisation, staff: demo.members.daniel },
    { startDate: '2027-01-29', endDate: '2027-01-30' },
  );
  const page = await openDevice(demo.members.grace, '/rota?date=2027-01-25');
  await saveScreenshot(page, 'rota-empty');
  await pressButton(page, 'Copy last week');
  await getText(page, 'Left open').waitFor();
  await saveScreenshot(page, 'rota-copied');
  await pressButton(page, 'Done');
  await pressButton(page, 'Rota options');
  await saveScreenshot(page, 'rota-menu');
  await pressButton(page, 'Discard unpublished changes');
  await saveScreenshot(page, 'rota-discard');
});

test('team rota', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/rota');
  await saveScreenshot(page, 'rota-team');
  await pressButton(page, 'Next week');
  const pendingRoute = new Promise((resolve) => page.route(/weekStart=2027-01-25/, resolve, { times: 1 }));
  await pressButton(page, 'Next week');
  await saveScreenshot(page, 'rota-loading', { isLoading: true });
  await (await pendingRoute).continue();
  await saveScreenshot(page, 'rota-team-unpublished');
});

test('large team in a bank holiday week', async ({ server, openDevice }) => {
  const team = await createTeam(server, { branch: { minCover: { 1: 12, 2: 10, 3: 10, 4: 10, 5: 12 } } });
  const firstNames = ['Aisha', 'Alexandra', 'Ben', 'Chloe', 'Dev', 'Ewa', 'Femi', 'Gwen', 'Hugo', 'Isla'];
  const names = firstNames.flatMap((firstName) =>
    ['Begum', 'Clarke', 'Fernandes', 'Khan', 'Murphy'].map((surname) => `${firstName} ${surname}`),
  );
  for (const [index, name] of names.entries()) {
    const member = await createMember(team, { name });
    const shift = {
      membershipId: member.id,
      date: addDays('2027-03-29', index % 5),
      label: index % 2 ? 'Carer' : 'Nurse',
    };
    await createContract(team, member);
    await createPublishedShift(team, { ...shift, startTime: '07:00', endTime: '13:45' });
    if (index === 1) await createPublishedShift(team, { ...shift, startTime: '20:00', endTime: '04:00' });
  }
  const page = await openDevice(team.manager, '/rota?date=2027-03-29');
  await saveScreenshot(page, 'rota-large-team');
});
