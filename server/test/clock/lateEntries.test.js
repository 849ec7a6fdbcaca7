import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { listStaffEntries, sendTapAt } from '../factories/clockEvents.js';
import { createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const UPLOAD_TIME = '2027-01-13T20:00:00Z';

const server = await setUpServer();
let team;
let entryId;
let laterEvents;

const buildEvent = (type, time) => ({ eventId: randomUUID(), type, occurredAt: `2027-01-13T${time}:00Z` });
const uploadEvent = (action, event) => sendTapAt(team, action, UPLOAD_TIME, { entryId, ...event });
const uploadClockIn = () => uploadEvent('clock-in', { occurredAt: '2027-01-13T09:00:00Z', laterEvents });
const createOpenEntry = (overrides) =>
  createTimeEntry(team, { date: '2027-01-13', endTime: null, ...overrides });

beforeEach(async () => {
  team = await createTeam(server);
  entryId = randomUUID();
  laterEvents = [
    buildEvent('breakStart', '11:00'),
    buildEvent('breakEnd', '11:30'),
    buildEvent('clockOut', '13:00'),
  ];
});

it('stores a complete late entry that ended before the open entry began', async () => {
  await createOpenEntry({ startTime: '16:00' });

  expect((await uploadClockIn()).body).toMatchObject({
    status: 'closed',
    workedMinutes: 210,
    offline: true,
    flagged: false,
  });
});

it('stores a complete late entry that overlaps the open entry with a flag and no minutes', async () => {
  await createOpenEntry({ startTime: '12:00' });

  expect((await uploadClockIn()).body).toMatchObject({
    endTime: '13:00',
    workedMinutes: 0,
    flags: [{ code: 'overlap' }],
  });
});

it('acknowledges a later event of a complete late entry without applying it again', async () => {
  await createOpenEntry({ startTime: '16:00' });
  const { body: expectedEntry } = await uploadClockIn();

  expect((await uploadEvent('break-start', laterEvents[0])).body).toEqual(expectedEntry);
});

it('counts the minutes of the open entry when only an uncounted entry overlaps it', async () => {
  const openEntry = await createOpenEntry({ startTime: '12:00' });
  await uploadClockIn();

  await uploadEvent('clock-out', { entryId: openEntry.id });

  expect(await listStaffEntries(team)).toMatchObject([{ workedMinutes: 0 }, { workedMinutes: 480 }]);
});

it('clears the overlap when the open entry is given a finish time days earlier', async () => {
  const { id, date } = await createOpenEntry({ date: '2027-01-08' });
  await uploadClockIn();

  await uploadEvent('clock-out', { entryId: id, finishedAt: { date, time: '17:00' } });

  expect(await listStaffEntries(team)).toMatchObject([
    { workedMinutes: 480 },
    { workedMinutes: 210, flagged: false },
  ]);
});

it('returns 409 for a late clock-in without a clock-out while another entry is open', async () => {
  await createOpenEntry({ startTime: '16:00' });
  laterEvents.pop();

  expect(await uploadClockIn()).toMatchObject({ status: 409, body: { code: 'already_clocked_in' } });
});

it('ignores laterEvents when no other entry is open', async () => {
  expect((await uploadClockIn()).body).toMatchObject({ status: 'open', breaks: [] });
});
