import { beforeEach, expect, it } from 'vitest';
import { sicknessEpisodes } from '../../src/db/schema/sickness.js';
import { insertRow } from '../factories/rows.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const date = '2027-01-12';
const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const listAttendance = async (caller = team.manager) => (await caller.client.get('/time/today')).body;

it.each([
  [{ startTime: '09:41' }, { status: 'due', lateMinutes: 0 }],
  [{ startTime: '09:30' }, { status: 'late', lateMinutes: 11 }],
  [{ startTime: '05:00', endTime: '09:00' }, { status: 'missed' }],
])('reports the unworked shift %j at 09:41 as %j', async (times, expectedRow) => {
  await createPublishedShift(team, { date, ...times });

  expect(await listAttendance()).toMatchObject([expectedRow]);
});

it.each([
  [{ endTime: null }, { status: 'working', sinceTime: '09:00' }],
  [
    { endTime: null, breaks: [{ start: '2027-01-12T09:30:00.000Z', end: null }] },
    { status: 'onBreak', sinceTime: '09:30' },
  ],
  [{ endTime: '09:35' }, { status: 'finished', sinceTime: '09:35' }],
])('reports the entry %j as %j', async (values, expectedRow) => {
  const shift = await createPublishedShift(team, { date });
  await createTimeEntry(team, { date, shiftId: shift.id, ...values });

  expect(await listAttendance()).toMatchObject([expectedRow]);
});

it("includes last night's open entry and excludes yesterday's closed one", async () => {
  await createTimeEntry(team, { membershipId: team.owner.id });
  await createTimeEntry(team, { startTime: '22:00', endTime: null });

  expect(await listAttendance()).toMatchObject([{ name: 'Tom Hale', sinceDate: '2027-01-11' }]);
});

it('excludes a sick member', async () => {
  await createPublishedShift(team, { date });
  await insertRow(server, sicknessEpisodes, {
    orgId: team.organisation.id,
    membershipId: team.staff.id,
    startDate: date,
    createdAt: server.context.getCurrentTime(),
  });

  expect(await listAttendance()).toEqual([]);
});

it("excludes a branch outside the caller's", async () => {
  await createTimeEntry(team, { date, endTime: null, branchId: (await createBranch(team)).id });

  expect(await listAttendance()).toEqual([]);
});

it('gives no entry id to a caller with only staff.view', async () => {
  await createTimeEntry(team, { date, endTime: null });
  const caller = await createMember(team, { permissions: ['staff.view'] });

  expect(await listAttendance(caller)).toMatchObject([{ status: 'working', entryId: null }]);
});
