import { beforeEach, describe, expect, it } from 'vitest';
import { createSicknessEpisode } from '../factories/absences.js';
import { createUnavailablePeriod } from '../factories/cover.js';
import { buildShiftBody, createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createBranch, createContract, createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';
import { listAssigneeIds } from '../support/shiftAssignees.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const createOpenShift = (overrides) =>
  createPublishedShift(team, { membershipId: null, breakMin: 30, ...overrides });

async function createSickShift(date = '2027-01-13') {
  await createSicknessEpisode(team, { startDate: date });
  return createPublishedShift(team, { date });
}

const createOtherBranchMember = async () =>
  createMember(team, { branchIds: [(await createBranch(team)).id] });

describe('POST /cover/search', () => {
  const listCandidates = async (shift, caller = team.manager) =>
    (await caller.client.post('/cover/search', { shiftId: shift.id })).body.candidates;

  it('ranks by warnings, then overtime, then hours under contract', async () => {
    await createContract(team, team.staff, { hoursPerWeek: 40 });
    await createUnavailablePeriod(team);
    await createContract(team, await createMember(team), { hoursPerWeek: 4.5 });
    await createContract(team, team.manager, { hoursPerWeek: 10 });
    await createContract(team, team.owner, { hoursPerWeek: 20 });

    expect(await listCandidates(await createOpenShift())).toMatchObject([
      { name: 'Olivia Grant', reason: '20 h under contract', hasWarning: false },
      { name: 'Maya Patel', reason: '10 h under contract' },
      { name: 'Amara Osei', reason: 'Adds 3 h overtime', hasWarning: true },
      { name: 'Tom Hale', reason: "Falls when Tom can't work: Wed 13 Jan, all day." },
    ]);
  });

  it('omits members who are busy, absent or lack the role', async () => {
    await createDraftShift(team, { membershipId: team.owner.id });
    await createSicknessEpisode(team);
    await createMember(team, { roleLabels: ['Counter'] });

    expect(await listCandidates(await createOpenShift({ label: 'Pharmacist' }))).toMatchObject([
      { id: team.manager.id },
    ]);
  });

  it('includes another branch only for a caller who manages it', async () => {
    const { id } = await createOtherBranchMember();
    const shift = await createOpenShift();

    expect(await listCandidates(shift, team.owner)).toContainEqual(
      expect.objectContaining({ id, otherBranchName: 'Station Road' }),
    );
    expect(await listCandidates(shift)).not.toContainEqual(expect.objectContaining({ id }));
  });
});

describe('POST /cover/assign', () => {
  const assignOwner = (target) =>
    team.manager.client.post('/cover/assign', { ...target, membershipId: team.owner.id });

  it('publishes a new shift and no other draft', async () => {
    const draftShift = await createDraftShift(team);

    const { body } = await assignOwner({ newShift: buildShiftBody(team) });

    expect(await listAssigneeIds(server, body.shiftId)).toEqual([team.owner.id, team.owner.id]);
    expect(await listAssigneeIds(server, draftShift.id)).toEqual([team.staff.id, undefined]);
  });

  it("notifies both members when a sick member's shift is reassigned", async () => {
    await assignOwner({ shiftId: (await createSickShift()).id });

    expect(await listMemberNotifications(server, team.owner)).toMatchObject([
      { title: 'You have a new shift' },
    ]);
    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { body: 'You no longer work Wed 13 Jan, 09:00 – 17:00 at High Street.' },
    ]);
  });

  it('splits the shift of a member who reports sick after clocking in', async () => {
    const shift = await createSickShift('2027-01-12');
    await createTimeEntry(team, { shiftId: shift.id });

    await assignOwner({ shiftId: shift.id });

    const { body } = await team.staff.client.get('/rotas', {
      branchId: team.branch.id,
      weekStart: '2027-01-11',
    });
    expect(body.shifts).toMatchObject([
      { id: shift.id, membershipId: team.staff.id, startTime: '09:00', endTime: '09:41' },
      { membershipId: team.owner.id, startTime: '09:41', endTime: '17:00' },
    ]);
  });

  it('returns 409 when the published assignee has clocked in for a shift that a draft opened', async () => {
    const shift = await createPublishedShift(team, { date: '2027-01-12' });
    await team.manager.client.put(`/shifts/${shift.id}`, { ...shift, membershipId: null });
    await createTimeEntry(team, { shiftId: shift.id });

    expect((await assignOwner({ shiftId: shift.id })).body.code).toBe('shift_has_time_entry');
  });

  it('returns 409 for a shift that is already covered', async () => {
    expect(await assignOwner({ shiftId: (await createPublishedShift(team)).id })).toMatchObject({
      status: 409,
      body: { code: 'shift_covered' },
    });
  });

  it('returns 409 for a member with an overlapping shift', async () => {
    await createDraftShift(team, { membershipId: team.owner.id });

    expect(await assignOwner({ shiftId: (await createOpenShift()).id })).toMatchObject({
      status: 409,
      body: { code: 'shift_overlap' },
    });
  });
});

describe('POST /cover/offer', () => {
  const offerShift = (shift) => team.owner.client.post('/cover/offer', { shiftId: shift.id });

  it("opens a sick member's shift in both copies", async () => {
    const shift = await createSickShift();

    await offerShift(shift);

    expect(await listAssigneeIds(server, shift.id)).toEqual([null, null]);
  });

  it('shows the shift to a recipient from another branch', async () => {
    const recipient = await createOtherBranchMember();
    const shift = await createSickShift();

    await offerShift(shift);

    expect(await listMemberNotifications(server, recipient)).toMatchObject([
      { title: 'Can you cover a shift?' },
    ]);
    expect((await recipient.client.get('/swap-overview')).body.openShifts).toMatchObject([
      { id: shift.id, isOffered: true },
    ]);
  });

  it('lets a recipient from another branch claim the shift', async () => {
    const recipient = await createOtherBranchMember();
    const shift = await createSickShift();
    await offerShift(shift);

    await recipient.client.post('/swaps', { toShiftId: shift.id });

    expect(await listAssigneeIds(server, shift.id)).toEqual([recipient.id, recipient.id]);
  });

  it('returns 409 for a shift that has started', async () => {
    expect(await offerShift(await createSickShift('2027-01-12'))).toMatchObject({
      status: 409,
      body: { code: 'shift_started' },
    });
  });
});
