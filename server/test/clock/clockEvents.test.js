import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listStaffEntries, sendTapAt } from '../factories/clockEvents.js';
import { createPeriodLock } from '../factories/payroll.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let entryId;

beforeEach(async () => {
  team = await createTeam(server);
  entryId = randomUUID();
});

const toInstantOnShiftDay = (time) => `2027-01-13T${time}Z`;
const sendTap = (action, time, overrides) =>
  sendTapAt(team, action, toInstantOnShiftDay(time), { entryId, ...overrides });
const listFlagCodes = (response) => response.body.flags.map(({ code }) => code);

describe('worked minutes', () => {
  it('truncates each tap to the minute and subtracts the break', async () => {
    await sendTap('clock-in', '09:00:59');
    await sendTap('break-start', '13:00:01');
    await sendTap('break-end', '13:30:58');

    const response = await sendTap('clock-out', '17:30:00');

    expect(response.body).toMatchObject({
      status: 'closed',
      breakMinutes: 30,
      workedMinutes: 480,
      flagged: false,
      offline: false,
    });
  });

  it('ends a running break at clock-out', async () => {
    await sendTap('clock-in', '09:00:00');
    await sendTap('break-start', '16:45:00');

    const response = await sendTap('clock-out', '17:00:00');

    expect(response.body).toMatchObject({ breaks: [{ endTime: '17:00' }], workedMinutes: 465 });
  });

  it.each([
    ['clock-out', '08:59:00', 'event_out_of_order'],
    ['break-start', '08:59:00', 'event_out_of_order'],
    ['break-end', '10:00:00', 'not_on_break'],
  ])('returns 409 for %s at %s after a clock-in at 09:00', async (action, time, code) => {
    await sendTap('clock-in', '09:00:00');

    expect(await sendTap(action, time)).toMatchObject({ status: 409, body: { code } });
  });

  it('returns 409 for a second running break', async () => {
    await sendTap('clock-in', '09:00:00');
    await sendTap('break-start', '12:00:00');

    expect(await sendTap('break-start', '12:01:00')).toMatchObject({
      status: 409,
      body: { code: 'already_on_break' },
    });
  });
});

describe('shift matching', () => {
  it('counts lateness from the published shift', async () => {
    const shift = await createPublishedShift(team);

    expect((await sendTap('clock-in', '09:12:40')).body).toMatchObject({
      shiftId: shift.id,
      lateMinutes: 12,
    });
  });

  it('ignores a draft shift', async () => {
    await createDraftShift(team);

    expect((await sendTap('clock-in', '09:12:00')).body).toMatchObject({ shiftId: null, lateMinutes: 0 });
  });

  it("matches yesterday's overnight shift after midnight", async () => {
    const shift = await createPublishedShift(team, {
      date: '2027-01-12',
      startTime: '23:45',
      endTime: '07:00',
    });

    expect((await sendTap('clock-in', '00:05:00')).body).toMatchObject({
      shiftId: shift.id,
      lateMinutes: 20,
      date: '2027-01-13',
    });
  });

  it.each([
    ['05:59:00', undefined],
    ['06:00:00', 0],
    ['12:29:00', 0],
    ['12:30:00', 1],
    ['17:00:00', undefined],
  ])('matches a clock-in at %s to index %s of two touching shifts', async (time, expectedIndex) => {
    const shifts = [
      await createPublishedShift(team, { endTime: '13:00' }),
      await createPublishedShift(team, { startTime: '13:00' }),
    ];

    expect((await sendTap('clock-in', time)).body.shiftId).toBe(shifts[expectedIndex]?.id ?? null);
  });

  it('counts no lateness for a second entry in the same shift', async () => {
    const shift = await createPublishedShift(team);
    await createTimeEntry(team, { shiftId: shift.id, date: shift.date, endTime: '12:00' });

    expect((await sendTap('clock-in', '13:00:00')).body).toMatchObject({ shiftId: shift.id, lateMinutes: 0 });
  });

  it("clears a later entry's lateness when the shift's first entry arrives late", async () => {
    const shift = await createPublishedShift(team);
    await createTimeEntry(team, {
      shiftId: shift.id,
      date: shift.date,
      startTime: '13:00',
      lateMinutes: 240,
    });
    await sendTap('clock-in', '20:00:00', { occurredAt: toInstantOnShiftDay('09:05:00') });

    await sendTap('clock-out', '20:00:00', { occurredAt: toInstantOnShiftDay('12:30:00') });

    expect(await listStaffEntries(team)).toMatchObject([{ lateMinutes: 5 }, { lateMinutes: 0 }]);
  });

  it("defaults to the shift's branch", async () => {
    const branch = await createBranch(team);
    await createPublishedShift(team, { branchId: branch.id });

    expect((await sendTap('clock-in', '09:00:00')).body.branchId).toBe(branch.id);
  });

  it('requires a branch from a member of two branches who has no shift', async () => {
    team.staff = await createMember(team, { branchIds: [team.branch.id, (await createBranch(team)).id] });

    expect((await sendTap('clock-in', '09:00:00')).body.fieldErrors).toEqual({
      branchId: 'Choose a branch.',
    });
  });
});

describe('location check', () => {
  const BRANCH_POSITION = { lat: 53.9591, lng: -1.0815 };
  const DISTANT_POSITION = { status: 'located', lat: 53.963592, lng: -1.0815 };
  const clockInFromPosition = (position) =>
    sendTap('clock-in', '09:00:00', { position, reason: 'Collecting a delivery' });

  it('stores no position when the branch has no check', async () => {
    await clockInFromPosition(DISTANT_POSITION);

    expect(await listStaffEntries(team)).toMatchObject([{ inLat: null, distanceM: null, flagged: false }]);
  });

  describe('when the branch requires it', () => {
    beforeEach(async () => {
      team = await createTeam(server, { branch: { ...BRANCH_POSITION, requireLocation: true } });
    });

    it.each([
      [{ status: 'located', ...BRANCH_POSITION }, []],
      [DISTANT_POSITION, ['outsideRadius']],
      [{ status: 'denied' }, ['locationDenied']],
      [undefined, ['locationUnavailable']],
    ])('gives position %j the flags %j', async (position, expectedCodes) => {
      expect(listFlagCodes(await clockInFromPosition(position))).toEqual(expectedCodes);
    });

    it('shows a manager the distance and reason but no coordinates', async () => {
      await clockInFromPosition(DISTANT_POSITION);

      const response = await team.manager.client.get(`/time-entries/${entryId}`);

      expect(response.body).toMatchObject({
        flags: [{ title: 'Clocked in 500 m away' }],
        flagReason: 'Collecting a delivery',
      });
      expect(response.text).not.toContain('53.96');
    });
  });
});

describe('late and skewed events', () => {
  it.each([
    ['09:02:00', false],
    ['09:02:01', true],
  ])('marks a 09:00 tap received at %s as offline: %s', async (time, offline) => {
    const response = await sendTap('clock-in', time, { occurredAt: toInstantOnShiftDay('09:00:00') });

    expect(response.body).toMatchObject({ offline, startTime: '09:00', flagged: false });
  });

  it('keeps the offline mark of an earlier event', async () => {
    await sendTap('clock-in', '09:00:00', { offline: true });

    expect((await sendTap('clock-out', '17:00:00')).body.offline).toBe(true);
  });

  it.each([
    ['08:55:00', []],
    ['08:54:59', ['deviceClock']],
    ['09:05:01', ['deviceClock']],
  ])('gives a device time of %s at 09:00 the flags %j', async (time, expectedCodes) => {
    const deviceTime = toInstantOnShiftDay(time);

    const response = await sendTap('clock-in', '09:00:00', { occurredAt: deviceTime, sentAt: deviceTime });

    expect(listFlagCodes(response)).toEqual(expectedCodes);
  });

  it.each(['1970-01-01T00:00:00Z', '2027-01-15T09:00:00Z'])(
    'returns 400 for a tap at %s',
    async (occurredAt) => {
      expect((await sendTap('clock-in', '09:00:00', { occurredAt })).status).toBe(400);
    },
  );

  it('stores an overlapping entry with a flag and no minutes', async () => {
    await createTimeEntry(team, { date: '2027-01-13' });
    await sendTap('clock-in', '20:00:00', { occurredAt: toInstantOnShiftDay('08:55:00') });

    const response = await sendTap('clock-out', '20:00:00', { occurredAt: toInstantOnShiftDay('17:10:00') });

    expect(response.body).toMatchObject({ flags: [{ code: 'overlap' }], workedMinutes: 0, endTime: '17:10' });
  });

  it('stores an approvable entry in a locked pay period', async () => {
    await createPeriodLock(team);
    await sendTap('clock-in', '09:00:00', { occurredAt: '2026-12-31T09:00:00Z' });
    await sendTap('clock-out', '09:00:00', { occurredAt: '2026-12-31T13:00:00Z' });

    await team.manager.client.post('/time-entries/approve', { ids: [entryId] });

    expect(await listStaffEntries(team)).toMatchObject([
      { arrivedAfterLock: true, flagged: true, status: 'approved', workedMinutes: 240 },
    ]);
  });

  it("records nothing for an event from another membership's queue", async () => {
    const response = await sendTap('clock-in', '09:00:00', { membershipId: team.manager.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'membership_changed' } });
    expect(await listStaffEntries(team)).toEqual([]);
  });

  it("returns 409 for the id of a colleague's entry", async () => {
    const entry = await createTimeEntry(team, { membershipId: team.manager.id });

    expect(await sendTap('clock-in', '09:00:00', { entryId: entry.id })).toMatchObject({
      status: 409,
      body: { code: 'already_clocked_in' },
    });
  });
});

describe('GET /time/clock', () => {
  it('returns an old open entry with the coming shifts and their branch', async () => {
    const entry = await createTimeEntry(team, { date: '2027-01-04', endTime: null });
    await createPublishedShift(team);

    expect((await team.staff.client.get('/time/clock')).body).toMatchObject({
      entries: [{ id: entry.id }],
      shifts: [{ matchFrom: '2027-01-13T06:00:00.000Z' }],
      branches: [{ id: team.branch.id }],
    });
  });
});
