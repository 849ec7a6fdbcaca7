import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishedShifts, shifts } from '../../src/db/schema/rota.js';
import { createLeaveRequest } from '../factories/absences.js';
import { createPeriodLock } from '../factories/payroll.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createContract, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';
import { bookLeave, getBalance, postDecision, postLeave } from './leaveClient.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff);
});

const WEEK = { startDate: '2027-02-15', endDate: '2027-02-19' };
const PROPOSAL = { decision: 'propose', startDate: '2027-02-25', endDate: '2027-02-26' };

const createPendingRequest = (overrides) =>
  createLeaveRequest(team, { ...WEEK, status: 'pending', ...overrides });

/** Returns the assignee in the working and the published copy; undefined where the copy lacks the shift. */
async function getAssigneeIds(shift) {
  const selectAssigneeId = async (table) =>
    (await server.db.select().from(table).where(eq(table.id, shift.id)))[0]?.membershipId;
  return [await selectAssigneeId(shifts), await selectAssigneeId(publishedShifts)];
}

describe('approval', () => {
  it('deducts 4 days for a week with a bank holiday Monday', async () => {
    await bookLeave(team, { startDate: '2027-05-03', endDate: '2027-05-07' });

    expect(await getBalance(team.staff)).toMatchObject({
      approvedDays: 4,
      pendingDays: 0,
      remainingDays: 21,
    });
  });

  it("charges a weekend worker's weekend and opens both shifts", async () => {
    await createContract(team, team.staff, {
      startDate: '2026-01-01',
      workingWeekdays: [6, 7],
      annualLeaveDays: 11.2,
    });
    const saturdayShift = await createPublishedShift(team, { date: '2027-06-12' });
    const sundayShift = await createPublishedShift(team, { date: '2027-06-13' });

    const request = await bookLeave(team, { startDate: '2027-06-12', endDate: '2027-06-13' });

    expect([request.days, (await getBalance(team.staff)).remainingDays]).toEqual([2, 9.2]);
    expect([...(await getAssigneeIds(saturdayShift)), ...(await getAssigneeIds(sundayShift))]).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  it('opens a night shift that runs into the first date', async () => {
    const shift = await createPublishedShift(team, {
      date: '2027-02-14',
      startTime: '22:00',
      endTime: '06:00',
    });

    await bookLeave(team, WEEK);

    expect(await getAssigneeIds(shift)).toEqual([null, null]);
  });

  it('keeps an afternoon shift during a morning of leave', async () => {
    const shift = await createPublishedShift(team, { startTime: '12:00' });

    await bookLeave(team, { startDate: shift.date, halfEnd: true });

    expect(await getAssigneeIds(shift)).toEqual([team.staff.id, team.staff.id]);
  });

  it('keeps a shift that has a time entry', async () => {
    const shift = await createPublishedShift(team, { date: '2027-01-11' });
    await createTimeEntry(team, { shiftId: shift.id });

    await bookLeave(team, { startDate: shift.date });

    expect(await getAssigneeIds(shift)).toEqual([team.staff.id, team.staff.id]);
  });

  it('opens each copy by its own assignee without publishing drafts', async () => {
    const draftShift = await createDraftShift(team, { date: '2027-02-15' });
    const reassignedShift = await createPublishedShift(team, { date: '2027-02-16' });
    await server.db
      .update(shifts)
      .set({ membershipId: team.manager.id })
      .where(eq(shifts.id, reassignedShift.id));

    await bookLeave(team, WEEK);

    expect(await getAssigneeIds(draftShift)).toEqual([null, undefined]);
    expect(await getAssigneeIds(reassignedShift)).toEqual([team.manager.id, null]);
  });

  it('recounts the dates against the current contract', async () => {
    const request = await createPendingRequest();
    await createContract(team, team.staff, { startDate: '2027-02-01', workingWeekdays: [2, 3] });

    expect((await postDecision(team.manager, request)).body.days).toBe(2);
  });

  it('returns 409 for dates in a locked pay period', async () => {
    const request = await createPendingRequest({ startDate: '2026-12-14', endDate: '2026-12-15' });
    await createPeriodLock(team);

    expect((await postDecision(team.manager, request)).body.code).toBe('period_locked');
  });
});

describe('decisions', () => {
  it.each([{ decision: 'approve' }, PROPOSAL])(
    "returns 403 for $decision on a manager's own request",
    async (body) => {
      const request = await createPendingRequest({ membershipId: team.manager.id });

      expect((await postDecision(team.manager, request, body)).status).toBe(403);
    },
  );

  it("allows an Owner's decision on their own request", async () => {
    const request = await createPendingRequest({ membershipId: team.owner.id });

    expect((await postDecision(team.owner, request)).body.status).toBe('approved');
  });

  it.each([{ decision: 'approve' }, { decision: 'decline', reason: 'Stocktake' }, PROPOSAL])(
    'gives one success and one 409 when $decision is concurrent with an approval',
    async (body) => {
      const request = await createPendingRequest();

      const responses = await Promise.all([
        postDecision(team.manager, request),
        postDecision(team.owner, request, body),
      ]);

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect(await listMemberNotifications(server, team.staff)).toHaveLength(1);
    },
  );

  it('shows the member who declined and why', async () => {
    const request = await createPendingRequest();

    await postDecision(team.manager, request, { decision: 'decline', reason: 'Stocktake' });

    const response = await team.staff.client.get(`/leave/${request.id}`);
    expect(response.body).toMatchObject({
      status: 'declined',
      reason: 'Stocktake',
      deciderName: 'Maya Patel',
    });
  });

  it('returns a field error for a decline without a reason', async () => {
    const response = await postDecision(team.manager, await createPendingRequest(), {
      decision: 'decline',
      reason: ' ',
    });

    expect(response.body.fieldErrors).toEqual({ reason: 'Give a reason.' });
  });
});

describe('proposals', () => {
  let request;

  beforeEach(async () => {
    request = await createPendingRequest();
    await postDecision(team.manager, request, PROPOSAL);
  });

  const postAnswer = (answer, member = team.staff) => member.client.post(`/leave/${request.id}/${answer}`);

  it('counts the proposed dates as pending', async () => {
    expect((await getBalance(team.staff)).pendingDays).toBe(2);
  });

  it('reserves the proposed dates and releases the requested ones', async () => {
    const proposedResponse = await postLeave(team.staff, { startDate: PROPOSAL.startDate });
    const requestedResponse = await postLeave(team.staff, { startDate: WEEK.startDate });

    expect([proposedResponse.status, requestedResponse.status]).toEqual([409, 201]);
  });

  it('approves and recounts the proposed dates on acceptance', async () => {
    await createContract(team, team.staff, { startDate: '2027-02-01', workingWeekdays: [5] });

    const response = await postAnswer('accept');

    expect(response.body).toMatchObject({
      status: 'approved',
      startDate: '2027-02-25',
      endDate: '2027-02-26',
      days: 1,
    });
    expect(await getBalance(team.staff)).toMatchObject({ approvedDays: 1, pendingDays: 0 });
  });

  it('declines the request on rejection and notifies the approvers', async () => {
    const response = await postAnswer('reject');

    expect(response.body.status).toBe('declined');
    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Tom Hale rejected the new dates' },
    ]);
  });

  it("returns 403 for an approver's acceptance", async () => {
    expect((await postAnswer('accept', team.owner)).status).toBe(403);
  });

  it('returns 409 for proposed dates that overlap other leave', async () => {
    const otherRequest = await createPendingRequest({ startDate: '2027-03-01', endDate: '2027-03-01' });

    const response = await postDecision(team.manager, otherRequest, PROPOSAL);

    expect(response.body.message).toBe('Tom already has a request for 25 – 26 Feb.');
  });
});

describe('POST /leave/:id/cancel', () => {
  const postCancel = (member, request) => member.client.post(`/leave/${request.id}/cancel`);

  it('returns the days of leave that has not begun', async () => {
    await postCancel(team.staff, await createLeaveRequest(team, WEEK));

    expect((await getBalance(team.staff)).remainingDays).toBe(25);
  });

  it.each([
    ['2027-06-15T10:59:00Z', 200],
    ['2027-06-15T11:00:00Z', 409],
  ])("at %s returns %i for the member's own afternoon of leave", async (currentTime, expectedStatus) => {
    const request = await createLeaveRequest(team, { startDate: '2027-06-15', halfStart: true });
    server.setCurrentTime(currentTime);

    expect((await postCancel(team.staff, request)).status).toBe(expectedStatus);
  });

  it('allows an approver to cancel past leave', async () => {
    const request = await createLeaveRequest(team, { startDate: '2027-01-05' });

    expect((await postCancel(team.manager, request)).body.status).toBe('cancelled');
  });

  it('returns 409 for leave in a locked pay period', async () => {
    const request = await createLeaveRequest(team, { startDate: '2026-12-14' });
    await createPeriodLock(team);

    expect((await postCancel(team.manager, request)).body.code).toBe('period_locked');
  });
});

describe('POST /leave/:id/shorten', () => {
  const postShorten = (request, range) =>
    team.manager.client.post(`/leave/${request.id}/shorten`, { startDate: request.startDate, ...range });

  it('keeps the charges stored on approval after a contract change', async () => {
    const request = await createLeaveRequest(team, WEEK);
    await createContract(team, team.staff, { startDate: '2027-02-01', workingWeekdays: [6] });

    await postShorten(request, { endDate: '2027-02-17', halfEnd: true });

    expect((await getBalance(team.staff)).approvedDays).toBe(2.5);
  });

  it('allows removing the dates after a locked pay period', async () => {
    const request = await createLeaveRequest(team, { startDate: '2026-12-30', endDate: '2027-01-06' });
    await createPeriodLock(team);

    expect((await postShorten(request, { endDate: '2027-01-04' })).body.days).toBe(3);
  });

  it('returns 400 for dates outside the leave', async () => {
    const response = await postShorten(await createLeaveRequest(team, WEEK), { endDate: '2027-02-22' });

    expect(response.body.fieldErrors).toEqual({ endDate: 'Choose a shorter part of the booked dates.' });
  });
});
