import { amendments } from '../../server/src/db/schema/amendments.js';
import { timeEntries } from '../../server/src/db/schema/timeEntries.js';
import { createTimeEntry } from '../../server/test/factories/timeEntries.js';
import { fillField, getText, pickDateTime, pressButton, setOnline } from '../support/interactions.js';
import { saveScreenshot, test } from '../support/screenshotFixtures.js';

const findRow = async (server, table, predicate) => (await server.db.select().from(table)).find(predicate);

function createDemoEntry({ server, demo }, member, overrides) {
  return createTimeEntry(
    { server, organisation: demo.organisation, branch: demo.branches.highStreet, staff: member },
    overrides,
  );
}

test('a shift on the Clock screen', async ({ demo, openDevice, setCurrentTime }) => {
  await setCurrentTime('2027-01-12T09:58:00Z');
  const page = await openDevice(demo.members.priya, '/clock');
  await saveScreenshot(page, 'clock-1-out');
  await pressButton(page, 'Clock in');
  await getText(page, /min early/).waitFor();
  await setOnline(page, false);
  await setCurrentTime('2027-01-12T13:05:00Z');
  await pressButton(page, 'Start break');
  await setCurrentTime('2027-01-12T13:35:00Z');
  await getText(page, 'On a break · 0:30').waitFor();
  await saveScreenshot(page, 'clock-2-break');
  await pressButton(page, 'End break');
  await setCurrentTime('2027-01-12T15:10:00Z');
  await getText(page, '4:42').waitFor();
  await saveScreenshot(page, 'clock-3-offline');
  await setCurrentTime('2027-01-13T08:10:00Z');
  await setOnline(page, true);
  await getText(page, 'Until 13:35').waitFor();
  await getText(page, 'Still clocked in').waitFor();
  await saveScreenshot(page, 'clock-4-forgotten');
  await pressButton(page, 'When did you finish?');
  await saveScreenshot(page, 'clock-5-finish-time');
});

test('branch choice and location check', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.members.priya, '/clock', {
    permissions: ['geolocation'],
    geolocation: { latitude: 53.962392, longitude: -1.0932 },
  });
  await pressButton(page, "I'm at another branch");
  await saveScreenshot(page, 'clock-6-branch');
  await pressButton(page, /^Station Road/);
  await getText(page, "You're 500 m away").waitFor();
  await saveScreenshot(page, 'clock-7-location');
});

test('refused taps', async ({ demo, server, openDevice, setCurrentTime }) => {
  const page = await openDevice(demo.members.priya, '/clock');
  await getText(page, 'Not clocked in').waitFor();
  await setOnline(page, false);
  await pressButton(page, 'Clock in');
  await setCurrentTime('2027-01-12T14:00:00Z');
  await createDemoEntry({ server, demo }, demo.members.priya, {
    date: demo.today,
    startTime: '13:00',
    endTime: null,
  });
  await setOnline(page, true);
  await getText(page, 'Not recorded').waitFor();
  await saveScreenshot(page, 'clock-8-refused');
  await pressButton(page, 'Send as a request');
  await pickDateTime(page, 'Finish', '12:00');
  await pressButton(page, 'Add a break');
  await saveScreenshot(page, 'time-entry-1-missing');
});

test('entry review', async ({ demo, server, openDevice }) => {
  const entry = await findRow(server, timeEntries, ({ flagged }) => flagged);
  const page = await openDevice(demo.members.daniel, `/time-entries/${entry.id}`);
  await saveScreenshot(page, 'time-entry-2-flagged');
  await pressButton(page, 'Edit times');
  await pickDateTime(page, 'Finish', '17:45');
  await fillField(page, 'Reason', 'Stayed to cash up');
  await saveScreenshot(page, 'time-entry-3-correct');
  await pressButton(page, 'Save and approve');
  await getText(page, 'History').waitFor();
  await saveScreenshot(page, 'time-entry-4-history');

  const overlap = {
    date: entry.date,
    startTime: '16:00',
    endTime: '19:00',
    flags: ['overlap'],
    offline: true,
    workedMinutes: 0,
  };
  await page.goto(`/time-entries/${(await createDemoEntry({ server, demo }, demo.members.tom, overlap)).id}`);
  await saveScreenshot(page, 'time-entry-5-overlap');
  await pressButton(page, 'Remove entry');
  await saveScreenshot(page, 'time-entry-6-remove');
});

test('amendment decision', async ({ demo, server, openDevice }) => {
  const amendment = await findRow(server, amendments, ({ status }) => status === 'pending');
  const page = await openDevice(demo.members.daniel, `/amendments/${amendment.id}`);
  await saveScreenshot(page, 'time-entry-7-amendment');
  await pressButton(page, 'Reject');
  await fillField(page, 'Reason', 'The till closed at 20:05');
  await pressButton(page, 'Reject request');
  await getText(page, 'Rejected').waitFor();
  await saveScreenshot(page, 'time-entry-8-rejected');
});

test('Today', async ({ demo, openDevice, setCurrentTime }) => {
  await setCurrentTime('2027-01-12T10:08:00Z');
  const page = await openDevice(demo.members.grace, '/team');
  await saveScreenshot(page, 'today-1-overview');
  await pressButton(page, /^On shift, \d+$/);
  await saveScreenshot(page, 'today-2-on-shift');
});
