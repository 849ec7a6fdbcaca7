import { beforeEach, describe, expect, it } from 'vitest';
import { createSicknessEpisode } from '../factories/absences.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const fetchMyWeek = async (member) => (await member.client.get('/me/week')).body;

describe('GET /me/week', () => {
  it('lists published shifts and no drafts', async () => {
    const publishedShift = await createPublishedShift(team);
    await createDraftShift(team, { date: '2027-01-14' });

    expect((await fetchMyWeek(team.staff)).shifts).toMatchObject([{ id: publishedShift.id }]);
  });

  it("includes Sunday's night shift on Monday", async () => {
    await createPublishedShift(team, { date: '2027-01-10', startTime: '22:00', endTime: '06:00' });
    server.setCurrentTime('2027-01-11T02:00:00Z');

    expect((await fetchMyWeek(team.staff)).shifts).toMatchObject([{ date: '2027-01-10', colleagues: [] }]);
  });

  it('lists only the colleagues whose shifts overlap', async () => {
    await createPublishedShift(team);
    await createPublishedShift(team, {
      membershipId: team.manager.id,
      date: '2027-01-12',
      startTime: '22:00',
      endTime: '10:00',
    });
    await createPublishedShift(team, { membershipId: team.owner.id, startTime: '17:00', endTime: '20:00' });

    expect((await fetchMyWeek(team.staff)).shifts[0].colleagues).toMatchObject([{ name: team.manager.name }]);
  });

  it('returns the remaining leave days', async () => {
    await createContract(team, team.staff, { annualLeaveDays: 16.8 });

    expect((await fetchMyWeek(team.staff)).remainingLeaveDays).toBe(16.8);
  });

  it('returns the set-up progress to the Owner of a new organisation', async () => {
    await team.owner.client.put(`/branches/${team.branch.id}/min-cover`, { minCover: { 1: 0, 2: 2 } });

    expect((await fetchMyWeek(team.owner)).setupProgress).toEqual({
      hasStaff: true,
      hasCover: true,
      hasPublishedWeek: false,
    });
  });

  it('returns no set-up progress to a Manager', async () => {
    expect((await fetchMyWeek(team.manager)).setupProgress).toBeNull();
  });
});

describe('an absent colleague', () => {
  let shift;

  beforeEach(async () => {
    shift = await createPublishedShift(team);
    await createPublishedShift(team, { membershipId: team.manager.id });
    await createSicknessEpisode(team, { membershipId: team.manager.id });
  });

  it('is omitted from My Week', async () => {
    expect((await fetchMyWeek(team.staff)).shifts).toMatchObject([{ colleagues: [], isAway: false }]);
  });

  it('is omitted from the shift detail', async () => {
    expect((await team.staff.client.get(`/shifts/${shift.id}`)).body.colleagues).toEqual([]);
  });
});

describe('GET /shifts/:id', () => {
  it('returns 404 for a draft shift', async () => {
    const shift = await createDraftShift(team);

    expect((await team.staff.client.get(`/shifts/${shift.id}`)).status).toBe(404);
  });

  it("returns the caller's own shift at a branch that they do not belong to", async () => {
    const shift = await createPublishedShift(team, { branchId: (await createBranch(team)).id });

    expect((await team.staff.client.get(`/shifts/${shift.id}`)).body.branchName).toBe('Station Road');
  });
});
