import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { unavailablePeriods } from '../../src/db/schema/availability.js';
import { calendarFeeds } from '../../src/db/schema/calendarFeeds.js';
import { leaveRequests } from '../../src/db/schema/leave.js';
import { devices } from '../../src/db/schema/notifications.js';
import { publishedShifts, shifts } from '../../src/db/schema/rota.js';
import { sicknessEpisodes } from '../../src/db/schema/sickness.js';
import { swapRequests } from '../../src/db/schema/swaps.js';
import { timeEntries } from '../../src/db/schema/timeEntries.js';
import { createLeaveRequest, createSicknessEpisode } from '../factories/absences.js';
import { createUnavailablePeriod } from '../factories/cover.js';
import { insertRow } from '../factories/rows.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createSwapOffer } from '../factories/swaps.js';
import { createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postRemoval = (member, caller = team.manager) => caller.client.post(`/members/${member.id}/remove`);

async function reloadRow(table, { id }) {
  const [row] = await server.db.select().from(table).where(eq(table.id, id));
  return row;
}

describe('POST /members/:id/remove', () => {
  it("refuses the member's next request", async () => {
    await postRemoval(team.staff);

    expect((await team.staff.client.get('/members')).body.code).toBe('membership_inactive');
  });

  it('opens a future shift in both copies', async () => {
    const shift = await createPublishedShift(team, { date: '2027-01-12', startTime: '10:00' });

    await postRemoval(team.staff);

    expect(await reloadRow(shifts, shift)).toMatchObject({ membershipId: null });
    expect(await reloadRow(publishedShifts, shift)).toMatchObject({ membershipId: null });
  });

  it('keeps a shift that has started', async () => {
    const shift = await createPublishedShift(team, { date: '2027-01-12', startTime: '09:00' });

    await postRemoval(team.staff);

    expect(await reloadRow(publishedShifts, shift)).toMatchObject({ membershipId: team.staff.id });
  });

  it('cancels pending leave and keeps approved leave', async () => {
    const pendingRequest = await createLeaveRequest(team, {
      status: 'pending',
      startDate: '2027-02-01',
      endDate: '2027-02-02',
    });
    const approvedRequest = await createLeaveRequest(team, {
      startDate: '2027-01-04',
      endDate: '2027-01-05',
    });

    await postRemoval(team.staff);

    expect(await reloadRow(leaveRequests, pendingRequest)).toMatchObject({ status: 'cancelled' });
    expect(await reloadRow(leaveRequests, approvedRequest)).toMatchObject({ status: 'approved' });
  });

  it('cancels a swap that was offered to the member', async () => {
    const { swap, colleague } = await createSwapOffer(team);

    await postRemoval(colleague);

    expect(await reloadRow(swapRequests, swap)).toMatchObject({ status: 'cancelled' });
  });

  it('flags an open time entry and leaves a closed one unchanged', async () => {
    const closedEntry = await createTimeEntry(team);
    const openEntry = await createTimeEntry(team, { date: '2027-01-12', endTime: null });

    await postRemoval(team.staff);

    expect(await reloadRow(timeEntries, openEntry)).toMatchObject({ flagged: true });
    expect(await reloadRow(timeEntries, closedEntry)).toEqual(closedEntry);
  });

  it("revokes the member's push tokens and calendar feed", async () => {
    const { id: membershipId, authSession } = team.staff;
    await insertRow(server, devices, {
      membershipId,
      authSessionId: authSession.id,
      pushToken: 'push-token',
      platform: 'ios',
    });
    await insertRow(server, calendarFeeds, { membershipId, token: 'feed-token' });

    await postRemoval(team.staff);

    expect(await server.db.$count(devices, eq(devices.membershipId, membershipId))).toBe(0);
    expect(await server.db.$count(calendarFeeds, eq(calendarFeeds.membershipId, membershipId))).toBe(0);
  });

  it('ends a sickness episode that has no end date', async () => {
    const episode = await createSicknessEpisode(team, { startDate: '2027-01-04', endDate: null });

    await postRemoval(team.staff);

    expect(await reloadRow(sicknessEpisodes, episode)).toMatchObject({ endDate: '2027-01-12' });
  });

  it("deletes the member's unavailable periods", async () => {
    const period = await createUnavailablePeriod(team);

    await postRemoval(team.staff);

    expect(await reloadRow(unavailablePeriods, period)).toBeUndefined();
  });

  it('returns 403 when a Manager removes an Owner', async () => {
    await createMember(team, { role: 'owner' });

    expect((await postRemoval(team.owner)).status).toBe(403);
  });

  it('returns 409 for the last Owner', async () => {
    expect(await postRemoval(team.owner, team.owner)).toMatchObject({
      status: 409,
      body: { code: 'last_owner' },
    });
  });

  it('keeps one Owner when the last two remove each other concurrently', async () => {
    const otherOwner = await createMember(team, { role: 'owner' });

    const responses = await Promise.all([
      postRemoval(otherOwner, team.owner),
      postRemoval(team.owner, otherOwner),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
