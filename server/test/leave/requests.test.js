import { beforeEach, describe, expect, it } from 'vitest';
import { createLeaveRequest } from '../factories/absences.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';
import { getBalance, postLeave } from './leaveClient.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createContract(team, team.staff);
});

describe('POST /leave', () => {
  it('counts a new request as pending', async () => {
    await postLeave(team.staff, { startDate: '2027-05-03', endDate: '2027-05-07' });

    expect(await getBalance(team.staff)).toMatchObject({
      approvedDays: 0,
      pendingDays: 4,
      remainingDays: 21,
    });
  });

  it("notifies only the approvers of the member's branches", async () => {
    const otherManager = await createMember(team, {
      role: 'manager',
      branchIds: [(await createBranch(team)).id],
    });

    const { body: request } = await postLeave(team.staff, { startDate: '2027-02-15', endDate: '2027-02-19' });

    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      {
        title: 'Tom Hale asked for leave',
        body: 'Annual leave · 15 – 19 Feb · 5 days',
        path: `/leave/requests/${request.id}`,
      },
    ]);
    expect(await listMemberNotifications(server, otherManager)).toEqual([]);
  });

  it('accepts a morning and an afternoon on the same date', async () => {
    await postLeave(team.staff, { startDate: '2027-06-15', halfEnd: true });
    await postLeave(team.staff, { startDate: '2027-06-15', halfStart: true });

    expect((await getBalance(team.staff)).pendingDays).toBe(1);
  });

  it('returns 409 for a half day inside a requested full day', async () => {
    await postLeave(team.staff, { startDate: '2027-06-15' });

    const response = await postLeave(team.staff, { startDate: '2027-06-15', halfStart: true });

    expect(response).toMatchObject({
      status: 409,
      body: { message: 'You already have a request for 15 Jun.' },
    });
  });

  it('stores one of two concurrent requests for the same date', async () => {
    const sendRequest = () => postLeave(team.staff, { startDate: '2027-06-15' });

    const responses = await Promise.all([sendRequest(), sendRequest()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each(['declined', 'cancelled'])('accepts the dates of a %s request', async (status) => {
    await createLeaveRequest(team, { startDate: '2027-06-15', status });

    expect((await postLeave(team.staff, { startDate: '2027-06-15' })).status).toBe(201);
  });

  it('returns 400 for both half-day flags on a single date', async () => {
    const response = await postLeave(team.staff, { startDate: '2027-06-15', halfStart: true, halfEnd: true });

    expect(response.body.fieldErrors).toEqual({ halfEnd: 'Choose the morning or the afternoon.' });
  });

  it('returns 400 with the reason for leave past the last bundled bank holiday year', async () => {
    const response = await postLeave(team.staff, { startDate: '2040-12-31', endDate: '2041-01-02' });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('Bank holidays are only known to the end of 2040') },
    });
  });

  it('accepts a request that exceeds the balance', async () => {
    await postLeave(team.staff, { startDate: '2027-06-07', endDate: '2027-07-16' });

    expect((await getBalance(team.staff)).remainingDays).toBe(-5);
  });
});

describe('POST /leave/preview', () => {
  async function getPreview(values) {
    return (await team.staff.client.post('/leave/preview', { membershipId: team.staff.id, ...values })).body;
  }

  it('lists the charge, bank holiday and rota status of each date', async () => {
    await createPublishedShift(team, { date: '2027-05-02' });

    const preview = await getPreview({ startDate: '2027-05-02', endDate: '2027-05-04', halfEnd: true });

    expect(preview.dates).toEqual([
      { date: '2027-05-02', chargedDays: 0, bankHoliday: null, isRostered: true },
      { date: '2027-05-03', chargedDays: 0, bankHoliday: expect.any(String), isRostered: false },
      { date: '2027-05-04', chargedDays: 0.5, bankHoliday: null, isRostered: false },
    ]);
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'with halfStart %s after a night shift sets opensPreviousNightShift to %s',
    async (halfStart, expectedValue) => {
      await createPublishedShift(team, { date: '2027-01-19', startTime: '22:00', endTime: '07:00' });

      const preview = await getPreview({ startDate: '2027-01-20', endDate: '2027-01-21', halfStart });

      expect(preview.opensPreviousNightShift).toBe(expectedValue);
    },
  );

  it('warns when the dates exceed the balance', async () => {
    const preview = await getPreview({ startDate: '2027-06-07', endDate: '2027-07-16' });

    expect(preview).toMatchObject({
      blocker: null,
      balanceEffect: { isOverBalance: true, message: 'Goes 5 days over the allowance.' },
    });
  });

  it('reports each leave year that the dates touch', async () => {
    const preview = await getPreview({ startDate: '2027-12-30', endDate: '2028-01-04' });

    expect(preview.balanceEffect.message).toBe('Leaves 23 days for 2027. Leaves 24 days for 2028.');
  });

  it('ignores the replaced request in the overlap check and the balance', async () => {
    const request = await createLeaveRequest(team, {
      startDate: '2027-02-15',
      endDate: '2027-02-19',
      status: 'pending',
    });

    const preview = await getPreview({
      startDate: '2027-02-18',
      endDate: '2027-02-19',
      replacedRequestId: request.id,
    });

    expect(preview).toMatchObject({ blocker: null, balanceEffect: { message: 'Leaves 23 days.' } });
  });
});

describe('POST /members/:id/leave', () => {
  const recordLeave = (member) =>
    team.manager.client.post(`/members/${member.id}/leave`, {
      startDate: '2027-01-13',
      endDate: '2027-01-13',
    });

  it('approves the leave and notifies the member', async () => {
    const response = await recordLeave(team.staff);

    expect(response.body).toMatchObject({ status: 'approved', days: 1 });
    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Maya Patel booked leave for you' },
    ]);
  });

  it("returns 403 for a manager's own leave", async () => {
    expect((await recordLeave(team.manager)).status).toBe(403);
  });

  it('returns 409 for a removed member', async () => {
    const response = await recordLeave(await createMember(team, { status: 'removed' }));

    expect(response).toMatchObject({ status: 409, body: { code: 'member_inactive' } });
  });
});

describe('GET /members/:id/leave', () => {
  async function listStartDates(date) {
    const { body } = await team.staff.client.get(`/members/${team.staff.id}/leave`, { date });
    return body.items.map(({ startDate }) => startDate).sort();
  }

  beforeEach(async () => {
    await createLeaveRequest(team, { startDate: '2026-12-01' });
    await createLeaveRequest(team, { startDate: '2026-12-02', status: 'pending' });
    await createLeaveRequest(team, { startDate: '2028-02-01' });
  });

  it('includes later and undecided requests in the current year', async () => {
    expect(await listStartDates()).toEqual(['2026-12-02', '2028-02-01']);
  });

  it("lists only an earlier year's own requests", async () => {
    expect(await listStartDates('2026-06-01')).toEqual(['2026-12-01', '2026-12-02']);
  });
});
