import { listStaffEntries } from '../../server/test/factories/clockEvents.js';
import { createTeam } from '../../server/test/factories/teams.js';
import { createTimeEntry } from '../../server/test/factories/timeEntries.js';
import { expect, test } from '../support/fixtures.js';
import {
  fillField,
  getControl,
  getText,
  pickDateTime,
  pressButton,
  setOnline,
} from '../support/interactions.js';

const toInstant = (time) => `2027-01-12T${time}:00Z`;

test(
  'flags a clock-in from 500 m away in the Action Centre',
  { tag: '@acceptance-6' },
  async ({ server, openDevice }) => {
    const team = await createTeam(server, { branch: { lat: 53.9591, lng: -1.0815, requireLocation: true } });
    const managerPage = await openDevice(team.manager, '/actions');
    const staffPage = await openDevice(team.staff, '/', {
      permissions: ['geolocation'],
      geolocation: { latitude: 53.963592, longitude: -1.0815 },
    });

    await pressButton(staffPage, 'Clock in');
    await fillField(staffPage, 'Reason', 'Collecting a delivery');
    await pressButton(staffPage, 'Clock in anyway');

    await expect(getText(managerPage, 'Tom · “Collecting a delivery”')).toBeVisible();
    await getText(managerPage, 'Clocked in 500 m away').click();
    await expect(getText(managerPage, 'Not reviewed yet')).toBeVisible();
  },
);

test(
  'shows 8:00 for 8 h 30 min with a 30 min break',
  { tag: '@acceptance-7' },
  async ({ team, openDevice, setCurrentTime }) => {
    await setCurrentTime(toInstant('10:00'));
    const page = await openDevice(team.staff, '/clock');

    for (const [time, buttonName] of [
      ['10:00', 'Clock in'],
      ['13:00', 'Start break'],
      ['13:30', 'End break'],
      ['18:30', 'Clock out'],
    ]) {
      await setCurrentTime(toInstant(time));
      await pressButton(page, buttonName);
      await expect(page.getByText('Sending…')).toHaveCount(0);
    }
    await pressButton(page, 'My timesheet');

    await expect(getControl(page, 'button', /10:00 – 18:30 30 min break 8:00$/)).toBeVisible();
    await expect(page.getByLabel('8:00 Worked')).toBeVisible();
  },
);

test(
  'syncs an offline clock-in with its original time and a mark',
  { tag: '@acceptance-11' },
  async ({ team, openDevice, setCurrentTime }) => {
    const page = await openDevice(team.staff, '/clock');
    await getText(page, 'Not clocked in').waitFor();
    await setOnline(page, false);
    await setCurrentTime(toInstant('09:58'));
    await pressButton(page, 'Clock in');
    await expect(getText(page, 'Waiting to send')).toBeVisible();

    await setCurrentTime(toInstant('11:30'));
    await setOnline(page, true);
    await pressButton(page, 'My timesheet');

    await expect(getControl(page, 'button', /From 09:58 Offline/)).toBeVisible();
  },
);

test('delivers a whole offline shift once across a restart', async ({
  team,
  server,
  openDevice,
  setCurrentTime,
}) => {
  const page = await openDevice(team.staff, '/clock');
  async function pressButtonAt(time, buttonName) {
    await setCurrentTime(toInstant(time));
    await pressButton(page, buttonName);
  }
  await page.waitForFunction(() => localStorage.getItem('rotaloom.queryCache')?.includes('"clock"'));
  // A browser needs the network to reload the app itself, so only the API is cut off.
  await page.route(`${server.url}/**`, (route) => route.abort());

  await pressButtonAt('10:00', 'Clock in');
  await pressButtonAt('13:00', 'Start break');
  await page.reload();
  await pressButtonAt('13:30', 'End break');
  await pressButtonAt('18:30', 'Clock out');
  await setCurrentTime(toInstant('21:00'));
  await page.unrouteAll();
  await page.reload();

  await expect
    .poll(() => listStaffEntries(team))
    .toMatchObject([
      {
        clockIn: new Date(toInstant('10:00')),
        clockOut: new Date(toInstant('18:30')),
        workedMinutes: 480,
        offline: true,
        flagged: false,
      },
    ]);
});

test('stores an offline shift that arrives while another entry is open', async ({
  team,
  openDevice,
  setCurrentTime,
}) => {
  const page = await openDevice(team.staff, '/clock');
  await getText(page, 'Not clocked in').waitFor();
  await setOnline(page, false);
  await setCurrentTime(toInstant('10:00'));
  await pressButton(page, 'Clock in');
  await setCurrentTime(toInstant('12:00'));
  await pressButton(page, 'Clock out');
  await setCurrentTime(toInstant('14:00'));
  await createTimeEntry(team, { date: '2027-01-12', startTime: '13:00', endTime: null });

  await setOnline(page, true);

  await expect(getText(page, 'After 2 h')).toBeVisible();
  expect(await listStaffEntries(team)).toMatchObject([{ workedMinutes: 120 }, { status: 'open' }]);
});

test('applies an approved amendment and shows the original', async ({ team, openDevice }) => {
  await createTimeEntry(team);
  const staffPage = await openDevice(team.staff, '/timesheet');
  await pressButton(staffPage, /09:00 – 17:00/);
  await pressButton(staffPage, 'Request amendment');
  await pickDateTime(staffPage, 'Finish', '18:30');
  await fillField(staffPage, 'Reason', 'Stocktake');
  await pressButton(staffPage, 'Send request');
  const managerPage = await openDevice(team.manager, '/actions');
  await getText(managerPage, 'Time amendment').click();
  await getText(managerPage, '+1 h 30 min').waitFor();

  await pressButton(managerPage, 'Approve');

  await pressButton(staffPage, 'Back');
  await expect(getControl(staffPage, 'button', /09:00 – 18:30 Amended Was 09:00 – 17:00/)).toBeVisible();
});
