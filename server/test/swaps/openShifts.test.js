import { beforeEach, describe, expect, it } from 'vitest';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { enableSwapApproval } from '../factories/swaps.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';
import { listAssigneeIds } from '../support/shiftAssignees.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const createOpenShift = (overrides) => createPublishedShift(team, { membershipId: null, ...overrides });

const claimShift = (member, shift) => member.client.post('/swaps', { toShiftId: shift.id });

describe('claiming an open shift', () => {
  it('assigns it in both copies and notifies the manager', async () => {
    const shift = await createOpenShift();

    await claimShift(team.staff, shift);

    expect(await listAssigneeIds(server, shift.id)).toEqual([team.staff.id, team.staff.id]);
    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Tom has taken an open shift' },
    ]);
  });

  it.each([false, true])(
    'gives one success and one 409 for concurrent claims when swapNeedsApproval is %s',
    async (needsApproval) => {
      if (needsApproval) await enableSwapApproval(team);
      const shift = await createOpenShift();
      const colleague = await createMember(team);

      const responses = await Promise.all([claimShift(team.staff, shift), claimShift(colleague, shift)]);

      expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    },
  );

  it('accepts a new claim after a manager declines the first', async () => {
    await enableSwapApproval(team);
    const shift = await createOpenShift();
    const { body: firstClaim } = await claimShift(team.staff, shift);
    await team.manager.client.post(`/swaps/${firstClaim.id}/decline`);

    const response = await claimShift(await createMember(team), shift);

    expect(response.body.status).toBe('awaiting_manager');
  });

  it('reports that the member has the shift when their claim is repeated', async () => {
    const shift = await createOpenShift();
    await claimShift(team.staff, shift);

    expect((await claimShift(team.staff, shift)).body.message).toBe('That shift is already yours.');
  });

  it('returns 403 for a shift of another branch', async () => {
    const shift = await createOpenShift({ branchId: (await createBranch(team)).id });

    expect((await claimShift(team.staff, shift)).status).toBe(403);
  });

  it("opens the requester's shift in an exchange", async () => {
    const fromShift = await createPublishedShift(team);
    const toShift = await createOpenShift({ startTime: '12:00', endTime: '20:00' });

    await team.staff.client.post('/swaps', { fromShiftId: fromShift.id, toShiftId: toShift.id });

    expect(await listAssigneeIds(server, fromShift.id)).toEqual([null, null]);
    expect(await listAssigneeIds(server, toShift.id)).toEqual([team.staff.id, team.staff.id]);
  });
});

describe('GET /swap-overview', () => {
  it('lists only the future published open shifts that the member is free for and has the role for', async () => {
    const member = await createMember(team, { roleLabels: ['Counter'] });
    const expectedShift = await createOpenShift({ label: 'Counter' });
    await createOpenShift({ label: 'Pharmacist' });
    await createOpenShift({ date: '2027-01-12' });
    await createOpenShift({ date: '2027-01-14' });
    await createPublishedShift(team, { membershipId: member.id, date: '2027-01-14' });
    await createDraftShift(team, { membershipId: null, date: '2027-01-15' });

    expect((await member.client.get('/swap-overview')).body.openShifts).toMatchObject([
      { id: expectedShift.id },
    ]);
  });
});

describe('GET /shifts/:id/swap-state', () => {
  it.each([
    ['an own future shift', {}, { canOffer: true, canClaim: false }],
    ['an own started shift', { date: '2027-01-12' }, { canOffer: false, canClaim: false }],
    ['an open shift', { membershipId: null }, { canOffer: false, canClaim: true }],
  ])('returns the allowed actions of %s', async (_description, overrides, expectedState) => {
    const shift = await createPublishedShift(team, overrides);

    expect((await team.staff.client.get(`/shifts/${shift.id}/swap-state`)).body).toMatchObject(expectedState);
  });
});
