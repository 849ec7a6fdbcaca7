import { beforeEach, describe, expect, it } from 'vitest';
import { listStaffEntries } from '../factories/clockEvents.js';
import { createPeriodLock } from '../factories/payroll.js';
import { createTeam } from '../factories/teams.js';
import { createAmendment, createTimeEntry, TYPED_TIMES } from '../factories/timeEntries.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let entry;

beforeEach(async () => {
  team = await createTeam(server);
  entry = await createTimeEntry(team);
});

const postRequest = (overrides) =>
  team.staff.client.post('/amendments', {
    ...TYPED_TIMES,
    timeEntryId: entry.id,
    endTime: '18:30',
    reason: 'Stocktake',
    ...overrides,
  });
const postMissingEntry = (overrides) =>
  postRequest({ timeEntryId: undefined, branchId: team.branch.id, date: '2027-01-08', ...overrides });
const postApproval = ({ id }) => team.manager.client.post(`/amendments/${id}/approve`);

describe('POST /amendments', () => {
  it('leaves the entry unchanged and notifies the approvers', async () => {
    await postRequest();

    expect(await listStaffEntries(team)).toEqual([entry]);
    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Tom asked to amend their hours' },
    ]);
  });

  it('returns 400 for unchanged times', async () => {
    expect((await postRequest(TYPED_TIMES)).status).toBe(400);
  });

  it('returns 409 for a second request on one entry', async () => {
    await postRequest();

    expect((await postRequest({ startTime: '19:00', endTime: '20:00' })).body.code).toBe('amendment_pending');
  });

  it('returns 409 for a repeated missing-entry request', async () => {
    await postMissingEntry();

    expect((await postMissingEntry()).body.code).toBe('amendment_pending');
  });

  it('names the entry that a request overlaps', async () => {
    const response = await postMissingEntry({ date: entry.date });

    expect(response.body.message).toBe('That overlaps the entry on Mon 11 Jan, 09:00 – 17:00.');
  });

  it('returns 409 in a locked pay period', async () => {
    await createPeriodLock(team);

    expect((await postMissingEntry({ date: '2026-12-15' })).body.code).toBe('period_locked');
  });
});

describe('POST /amendments/:id/approve', () => {
  it('replaces the times and breaks and keeps the original', async () => {
    const request = await postRequest({ breaks: [{ startTime: '13:00', endTime: '13:30' }] });

    const response = await postApproval(request.body);

    expect(response.body).toMatchObject({
      status: 'approved',
      deciderName: 'Maya Patel',
      previousTimes: { endTime: '17:00' },
    });
    expect((await team.staff.client.get(`/time-entries/${entry.id}`)).body).toMatchObject({
      workedMinutes: 540,
      originalTimes: { endTime: '17:00', breaks: [] },
      history: [{ kind: 'amended', reason: 'Stocktake' }],
    });
  });

  it('adds a missing entry once when two approvals are concurrent', async () => {
    const { body } = await postMissingEntry();

    const responses = await Promise.all([postApproval(body), postApproval(body)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listStaffEntries(team)).toMatchObject([
      { date: '2027-01-08', workedMinutes: 570, isManual: true },
      { id: entry.id },
    ]);
  });

  it('returns 409 when an overlapping entry arrived after the request', async () => {
    const { body } = await postMissingEntry();
    await createTimeEntry(team, { date: '2027-01-08' });

    expect((await postApproval(body)).body.code).toBe('entry_overlap');
  });

  it('leaves a location flag unreviewed', async () => {
    const { id, date } = await createTimeEntry(team, { date: '2027-01-07', flags: ['locationDenied'] });

    await postApproval((await postRequest({ timeEntryId: id, date })).body);

    expect((await team.manager.client.get(`/time-entries/${id}`)).body).toMatchObject({
      endTime: '18:30',
      needsReview: true,
    });
  });

  it("returns 403 for a manager's own request", async () => {
    expect((await postApproval(await createAmendment(team, { membershipId: team.manager.id }))).status).toBe(
      403,
    );
  });
});

describe('POST /amendments/:id/reject', () => {
  it('keeps the entry and gives the member the reason', async () => {
    const { id } = (await postRequest()).body;

    await team.manager.client.post(`/amendments/${id}/reject`, { reason: 'We closed at 17:00' });

    expect(await listStaffEntries(team)).toEqual([entry]);
    expect((await team.staff.client.get(`/amendments/${id}`)).body).toMatchObject({
      status: 'rejected',
      rejectionReason: 'We closed at 17:00',
    });
    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Maya rejected your amendment' },
    ]);
  });
});

describe('DELETE /amendments/:id', () => {
  it('allows a new request for the entry', async () => {
    await team.staff.client.delete(`/amendments/${(await postRequest()).body.id}`);

    expect((await postRequest()).status).toBe(201);
  });
});
