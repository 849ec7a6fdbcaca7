import { beforeEach, describe, expect, it } from 'vitest';
import { resolveAuthSession } from '../../src/modules/auth/resolveAuthSession.js';
import { listTimeActions } from '../../src/modules/timeEntries/timeActions.js';
import { listStaffEntries } from '../factories/clockEvents.js';
import { createPeriodLock } from '../factories/payroll.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createTeam } from '../factories/teams.js';
import { createAmendment, createTimeEntry, TYPED_TIMES } from '../factories/timeEntries.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postEntry = (overrides) =>
  team.manager.client.post('/time-entries', {
    ...TYPED_TIMES,
    membershipId: team.staff.id,
    branchId: team.branch.id,
    ...overrides,
  });
const putEntry = ({ id, date, version }, overrides) =>
  team.manager.client.put(`/time-entries/${id}`, { ...TYPED_TIMES, date, version, ...overrides });
const postVoid = ({ id }) => team.manager.client.post(`/time-entries/${id}/void`, { reason: 'Duplicate' });
const postApproval = (...entries) =>
  team.manager.client.post('/time-entries/approve', { ids: entries.map(({ id }) => id) });
const createOverlappingEntry = () =>
  createTimeEntry(team, { startTime: '16:00', endTime: '20:00', flags: ['overlap'], workedMinutes: 0 });

describe('POST /time-entries', () => {
  it('adds an approved entry that is matched to the shift', async () => {
    const shift = await createPublishedShift(team, TYPED_TIMES);

    const response = await postEntry({ startTime: '09:10' });

    expect(response.body).toMatchObject({
      shiftId: shift.id,
      lateMinutes: 10,
      workedMinutes: 470,
      status: 'approved',
      history: [{ kind: 'added', authorName: 'Maya Patel' }],
    });
  });

  it('clears the lateness of a later entry in the same shift', async () => {
    const shift = await createPublishedShift(team, TYPED_TIMES);
    await createTimeEntry(team, { shiftId: shift.id, startTime: '13:00', lateMinutes: 240 });

    await postEntry({ endTime: '12:30' });

    expect(await listStaffEntries(team)).toMatchObject([{ lateMinutes: 0 }, { lateMinutes: 0 }]);
  });

  it.each([
    ['16:59', 409],
    ['17:00', 201],
  ])('for a start at %s after an entry that ends at 17:00 returns %i', async (startTime, expectedStatus) => {
    await createTimeEntry(team);

    expect((await postEntry({ startTime, endTime: '19:00' })).status).toBe(expectedStatus);
  });

  it('returns a field error for a finish in the future', async () => {
    expect((await postEntry({ date: '2027-01-12' })).body.fieldErrors).toEqual({
      endTime: "That time hasn't happened yet.",
    });
  });
});

describe('PUT /time-entries/:id', () => {
  it('keeps every earlier value with its author and time', async () => {
    const entry = await createTimeEntry(team);
    const firstResponse = await putEntry(entry, { endTime: '18:00' });

    const response = await putEntry(firstResponse.body, { endTime: '18:30', reason: 'Stocktake' });

    expect(response.body).toMatchObject({
      workedMinutes: 570,
      originalTimes: { endTime: '17:00' },
      history: [
        {
          previousTimes: { endTime: '17:00' },
          newTimes: { endTime: '18:00' },
          authorName: 'Maya Patel',
          time: '09:41',
        },
        { previousTimes: { endTime: '18:00' }, newTimes: { endTime: '18:30' }, reason: 'Stocktake' },
      ],
    });
  });

  it('notifies the member', async () => {
    await putEntry(await createTimeEntry(team), { endTime: '16:00' });

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Maya corrected your hours', body: 'Mon 11 Jan, 09:00 – 16:00' },
    ]);
  });

  it('closes an open entry and reviews its flag', async () => {
    const entry = await createTimeEntry(team, { endTime: null, flags: ['forgottenClockOut'] });

    expect((await putEntry(entry)).body).toMatchObject({
      status: 'approved',
      workedMinutes: 480,
      needsReview: false,
    });
  });

  it('returns 409 for a stale version', async () => {
    const entry = await createTimeEntry(team, { version: 2 });

    expect(await putEntry(entry, { version: 1 })).toMatchObject({
      status: 409,
      body: { code: 'stale_version' },
    });
  });
});

describe('overlap resolution', () => {
  let countedEntry;
  let overlappingEntry;

  beforeEach(async () => {
    countedEntry = await createTimeEntry(team);
    overlappingEntry = await createOverlappingEntry();
  });

  it('links the other entry and offers no approval', async () => {
    const response = await team.manager.client.get(`/time-entries/${overlappingEntry.id}`);

    expect(response.body).toMatchObject({ overlappingEntry: { id: countedEntry.id }, canApprove: false });
  });

  it('approves none of a batch that has an overlap', async () => {
    const response = await postApproval(countedEntry, overlappingEntry);

    expect(response.body.code).toBe('entry_overlap');
    expect(await listStaffEntries(team)).toMatchObject([{ status: 'closed' }, { status: 'closed' }]);
  });

  it('counts the minutes once the entry is corrected', async () => {
    const response = await putEntry(overlappingEntry, { startTime: '17:00', endTime: '20:00' });

    expect(response.body).toMatchObject({ workedMinutes: 180, flags: [] });
  });

  it('counts the minutes once the other entry is voided', async () => {
    await postVoid(countedEntry);

    expect(await listStaffEntries(team)).toMatchObject([
      { workedMinutes: 0 },
      { workedMinutes: 240, flagged: false },
    ]);
  });
});

describe('POST /time-entries/:id/void', () => {
  it('closes an open entry with no minutes', async () => {
    const response = await postVoid(await createTimeEntry(team, { endTime: null }));

    expect(response.body).toMatchObject({
      isVoided: true,
      workedMinutes: 0,
      canCorrect: false,
      history: [{ kind: 'voided', reason: 'Duplicate' }],
    });
  });

  it("rejects the entry's pending amendment", async () => {
    const entry = await createTimeEntry(team);
    const amendment = await createAmendment(team, { timeEntryId: entry.id });

    await postVoid(entry);

    expect((await team.staff.client.get(`/amendments/${amendment.id}`)).body.status).toBe('rejected');
  });
});

describe('POST /time-entries/approve', () => {
  it('counts only the entries that were not yet approved', async () => {
    const entries = [
      await createTimeEntry(team),
      await createTimeEntry(team, { date: '2027-01-08', status: 'approved' }),
    ];

    expect((await postApproval(...entries)).body).toEqual({ approvedCount: 1 });
  });

  it('returns 409 for an open entry', async () => {
    expect((await postApproval(await createTimeEntry(team, { endTime: null }))).body.code).toBe('entry_open');
  });
});

describe.each([
  [
    'adding',
    ({ membershipId, date }) => postEntry({ membershipId, date, startTime: '18:00', endTime: '19:00' }),
  ],
  ['correcting', putEntry],
  ['voiding', postVoid],
  ['approving', postApproval],
])('%s an entry', (_description, sendRequest) => {
  it('returns 409 in a locked pay period', async () => {
    const entry = await createTimeEntry(team, { date: '2026-12-15' });
    await createPeriodLock(team);

    expect(await sendRequest(entry)).toMatchObject({ status: 409, body: { code: 'period_locked' } });
  });

  it("returns 403 for a manager's own time", async () => {
    const entry = await createTimeEntry(team, { membershipId: team.manager.id });

    expect((await sendRequest(entry)).status).toBe(403);
  });
});

describe('listTimeActions', () => {
  async function listActions(member) {
    const { actor } = await resolveAuthSession(server.context, member.tokens.accessToken);
    return listTimeActions(server.context, actor, actor.accessibleBranchIds);
  }

  it('lists unreviewed flags and pending amendments', async () => {
    await createTimeEntry(team, {
      flags: ['outsideRadius'],
      distanceM: 500,
      flagReason: 'Collecting a delivery',
    });
    await createTimeEntry(team, { date: '2027-01-07', flags: ['deviceClock'], status: 'approved' });
    await createAmendment(team, { date: '2027-01-08' });

    expect(await listActions(team.manager)).toMatchObject([
      {
        kind: 'flaggedEntry',
        title: 'Clocked in 500 m away',
        detail: 'Tom · “Collecting a delivery”',
        canApprove: true,
      },
      { kind: 'amendment', title: 'Missing entry', detail: 'Tom · Fri 8 Jan · 09:00 – 17:00' },
    ]);
  });

  it('shows the hours of a closed entry that had no clock-out', async () => {
    await createTimeEntry(team, { endTime: '07:00', flags: ['forgottenClockOut'] });

    expect(await listActions(team.manager)).toMatchObject([{ detail: 'Tom · Mon 11 Jan · 22 h to pay' }]);
  });

  it("excludes a manager's own items", async () => {
    await createAmendment(team, { membershipId: team.manager.id });

    expect(await listActions(team.manager)).toEqual([]);
  });
});
