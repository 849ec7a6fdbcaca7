import { beforeEach, describe, expect, it } from 'vitest';
import { createSicknessEpisode } from '../factories/absences.js';
import { createCoverRule, createUnavailablePeriod } from '../factories/cover.js';
import { buildShiftBody, createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { enableSwapApproval } from '../factories/swaps.js';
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

const searchCover = async (shift, caller = team.manager) =>
  (await caller.client.post('/cover/search', { shiftId: shift.id })).body;

const listPublishedShifts = async (weekStart) =>
  (await team.staff.client.get('/rotas', { branchId: team.branch.id, weekStart })).body.shifts;

async function createPendingClaim() {
  await enableSwapApproval(team);
  const shift = await createOpenShift();
  const { body: claim } = await team.staff.client.post('/swaps', { toShiftId: shift.id });
  return { shift, claim };
}

describe('POST /cover/search', () => {
  const listCandidates = async (shift, caller) => (await searchCover(shift, caller)).candidates;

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

  it('requires the role that the absent assignee of an unlabelled shift provided', async () => {
    await createCoverRule(team);
    const { id: membershipId } = await createMember(team, { roleLabels: ['Counter', 'Pharmacist'] });
    await createSicknessEpisode(team, { membershipId });

    const search = await searchCover(await createPublishedShift(team, { membershipId }));

    expect(search.shift.label).toBe('Pharmacist');
  });

  it('returns the id of a shift whose assignee reported sick after clocking in', async () => {
    const shift = await createSickShift('2027-01-12');
    await createTimeEntry(team, { shiftId: shift.id });

    expect(await searchCover(shift)).toMatchObject({ shiftId: shift.id, shift: { startTime: '09:41' } });
  });

  it('returns a claim that awaits approval', async () => {
    const { shift, claim } = await createPendingClaim();

    expect(await searchCover(shift)).toMatchObject({
      pendingClaim: { swapId: claim.id, memberName: 'Tom Hale' },
      canOffer: false,
    });
  });

  it.each([
    [['rota.edit'], 'A shift over 4.5 h needs a 30 min break.'],
    [['rota.edit', 'staff.view'], 'A shift over 4.5 h needs a 30 min break for under-18s.'],
  ])('states the age group only to a holder of staff.view: %j', async (permissions, expectedReason) => {
    await createMember(team, { dateOfBirth: '2010-06-01' });
    const shift = await createOpenShift({ endTime: '14:00', breakMin: 0 });

    const candidates = await listCandidates(shift, await createMember(team, { permissions }));

    expect(candidates.at(-1).reason).toBe(expectedReason);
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

    expect(await listPublishedShifts('2027-01-11')).toMatchObject([
      { id: shift.id, membershipId: team.staff.id, startTime: '09:00', endTime: '09:41' },
      { membershipId: team.owner.id, startTime: '09:41', endTime: '17:00' },
    ]);
  });

  it('moves the start of a shift in progress to the current time', async () => {
    const shift = await createOpenShift({ date: '2027-01-12' });

    await assignOwner({ shiftId: shift.id });

    expect(await listPublishedShifts('2027-01-11')).toMatchObject([
      { id: shift.id, startTime: '09:41', endTime: '17:00', breakMin: 30 },
    ]);
  });

  it("moves the remainder of Sunday's night shift to the next week after midnight", async () => {
    const shift = await createOpenShift({ date: '2027-01-17', startTime: '22:00', endTime: '07:00' });
    server.setCurrentTime('2027-01-18T04:00:00Z');

    await assignOwner({ shiftId: shift.id });

    expect(await listPublishedShifts('2027-01-18')).toMatchObject([
      { id: shift.id, date: '2027-01-18', startTime: '04:00', breakMin: 0 },
    ]);
  });

  it("cancels another member's pending claim and notifies them", async () => {
    const { shift, claim } = await createPendingClaim();

    await assignOwner({ shiftId: shift.id });

    expect((await team.staff.client.get(`/swaps/${claim.id}`)).body.status).toBe('cancelled');
    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'A claim has been cancelled' },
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

  it('does not restore the offer when the shift is published with an assignee and then reopened', async () => {
    const recipient = await createOtherBranchMember();
    const shift = await createOpenShift();
    await offerShift(shift);

    for (const edit of [
      { membershipId: team.staff.id, version: 2 },
      { membershipId: null, version: 3 },
    ]) {
      await team.manager.client.put(`/shifts/${shift.id}`, { ...shift, ...edit });
      await team.manager.client.post(`/rotas/${shift.rotaWeekId}/publish`);
    }

    expect(await listAssigneeIds(server, shift.id)).toEqual([null, null]);
    expect((await recipient.client.get('/swap-overview')).body.openShifts).toEqual([]);
  });

  it('notifies a recipient once when the request is repeated', async () => {
    const shift = await createOpenShift();
    await offerShift(shift);

    expect((await offerShift(shift)).status).toBe(200);
    expect(await listMemberNotifications(server, team.staff)).toHaveLength(1);
  });

  it('returns 409 for a shift that has started', async () => {
    expect(await offerShift(await createSickShift('2027-01-12'))).toMatchObject({
      status: 409,
      body: { code: 'shift_started' },
    });
  });
});
