import { beforeEach, describe, expect, it } from 'vitest';
import { cancelMemberSwaps } from '../../src/modules/swaps/removal.js';
import { createLeaveRequest } from '../factories/absences.js';
import { buildShiftBody, createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createExchangeShifts, createSwapAwaitingManager, createSwapOffer } from '../factories/swaps.js';
import { createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';
import { listAssigneeIds } from '../support/shiftAssignees.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postAction = (member, swap, action) => member.client.post(`/swaps/${swap.id}/${action}`);

const getStatus = async (swap) => (await team.owner.client.get(`/swaps/${swap.id}`)).body.status;

const editShift = (shift, overrides) =>
  team.manager.client.put(`/shifts/${shift.id}`, buildShiftBody(team, { version: 1, ...overrides }));

describe('POST /swaps', () => {
  it('notifies the colleague of an offer', async () => {
    const { swap, colleague } = await createSwapOffer(team);

    expect(await listMemberNotifications(server, colleague)).toMatchObject([
      {
        title: 'Tom wants to swap shifts',
        body: 'Tom takes Thu 14 Jan, 09:00 – 17:00. You take Wed 13 Jan, 09:00 – 17:00.',
        path: `/swaps/${swap.id}`,
      },
    ]);
  });

  it('returns 409 for a shift that has started', async () => {
    const { terms } = await createExchangeShifts(team);
    server.setCurrentTime('2027-01-13T09:00:00Z');

    expect(await team.staff.client.post('/swaps', terms)).toMatchObject({
      status: 409,
      body: { code: 'shift_started' },
    });
  });

  it('returns 404 for an unpublished shift', async () => {
    const shift = await createDraftShift(team);

    const response = await team.staff.client.post('/swaps', {
      fromShiftId: shift.id,
      toMembershipId: team.manager.id,
    });

    expect(response.status).toBe(404);
  });

  it('returns 409 for a duplicate offer', async () => {
    const { terms } = await createSwapOffer(team);

    expect((await team.staff.client.post('/swaps', terms)).body.code).toBe('duplicate_swap');
  });

  it("omits a colleague's absence from the refusal", async () => {
    const { terms, colleague } = await createExchangeShifts(team);
    await createLeaveRequest(team, { membershipId: colleague.id });

    const response = await team.staff.client.post('/swaps', terms);

    expect(response.body).toEqual({ code: 'colleague_unavailable', message: "Amara can't work that shift." });
  });
});

describe('POST /swaps/:id/accept', () => {
  it('exchanges the assignees in both copies', async () => {
    const { swap, colleague, fromShift, toShift } = await createSwapOffer(team);

    await postAction(colleague, swap, 'accept');

    expect(await listAssigneeIds(server, fromShift.id)).toEqual([colleague.id, colleague.id]);
    expect(await listAssigneeIds(server, toShift.id)).toEqual([team.staff.id, team.staff.id]);
  });

  it('notifies the requester and no manager', async () => {
    const { swap, colleague } = await createSwapOffer(team);

    await postAction(colleague, swap, 'accept');

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Amara accepted your swap' },
    ]);
    expect(await listMemberNotifications(server, team.manager)).toEqual([]);
  });

  it('exchanges two shifts that overlap each other', async () => {
    const { terms, colleague } = await createExchangeShifts(team);
    const lateShift = await createPublishedShift(team, {
      membershipId: colleague.id,
      startTime: '12:00',
      endTime: '20:00',
    });
    const { body: swap } = await team.staff.client.post('/swaps', { ...terms, toShiftId: lateShift.id });

    expect((await postAction(colleague, swap, 'accept')).body.status).toBe('done');
  });

  it('gives the shift away when there is no toShiftId', async () => {
    const { terms, colleague, fromShift, toShift } = await createExchangeShifts(team);
    const { body: swap } = await team.staff.client.post('/swaps', { ...terms, toShiftId: null });

    await postAction(colleague, swap, 'accept');

    expect(await listAssigneeIds(server, fromShift.id)).toEqual([colleague.id, colleague.id]);
    expect(await listAssigneeIds(server, toShift.id)).toEqual([colleague.id, colleague.id]);
  });

  it('completes one of two concurrently accepted offers and cancels the other', async () => {
    const { swap, colleague, fromShift } = await createSwapOffer(team);
    const { body: otherSwap } = await team.staff.client.post('/swaps', {
      fromShiftId: fromShift.id,
      toMembershipId: team.manager.id,
    });

    const responses = await Promise.all([
      postAction(colleague, swap, 'accept'),
      postAction(team.manager, otherSwap, 'accept'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect([await getStatus(swap), await getStatus(otherSwap)].sort()).toEqual(['cancelled', 'done']);
  });

  it.each([
    ['time', (shift) => editShift(shift, { startTime: '10:00' })],
    ['owner', (shift) => editShift(shift, { membershipId: null })],
    ['existence', (shift) => team.manager.client.delete(`/shifts/${shift.id}`, { version: 1 })],
  ])("returns 409 after an unpublished change to the shift's %s", async (_field, changeShift) => {
    const { swap, colleague, fromShift } = await createSwapOffer(team);
    await changeShift(fromShift);

    expect(await postAction(colleague, swap, 'accept')).toMatchObject({
      status: 409,
      body: { message: 'Your manager is changing this shift' },
    });
  });

  it('completes despite an unpublished note, which stays unpublished', async () => {
    const { swap, colleague, fromShift } = await createSwapOffer(team);
    await editShift(fromShift, { note: 'Stocktake' });

    await postAction(colleague, swap, 'accept');

    const { body } = await colleague.client.get('/rotas', {
      branchId: team.branch.id,
      weekStart: '2027-01-11',
    });
    expect(body.shifts[0]).toMatchObject({ membershipId: colleague.id, note: '' });
  });

  it('returns 409 when the times were republished after the offer', async () => {
    const { swap, colleague, fromShift } = await createSwapOffer(team);
    await editShift(fromShift, { endTime: '20:00' });
    await team.manager.client.post(`/rotas/${fromShift.rotaWeekId}/publish`);

    expect((await postAction(colleague, swap, 'accept')).status).toBe(409);
  });

  it('returns 409 when the colleague has gained an overlapping draft', async () => {
    const { swap, colleague } = await createSwapOffer(team);
    await createDraftShift(team, { membershipId: colleague.id, startTime: '16:00', endTime: '20:00' });

    expect(await postAction(colleague, swap, 'accept')).toMatchObject({
      status: 409,
      body: { code: 'shift_overlap' },
    });
  });

  it('returns 409 when the shift has a time entry', async () => {
    const { swap, colleague, fromShift } = await createSwapOffer(team);
    await createTimeEntry(team, { shiftId: fromShift.id });

    expect((await postAction(colleague, swap, 'accept')).body.code).toBe('shift_started');
  });
});

describe('manager approval', () => {
  it('leaves the rota unchanged after acceptance and notifies the manager', async () => {
    const { fromShift } = await createSwapAwaitingManager(team);

    expect(await listAssigneeIds(server, fromShift.id)).toEqual([team.staff.id, team.staff.id]);
    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'A shift swap needs your approval' },
    ]);
  });

  it('completes the swap on approval', async () => {
    const { swap, fromShift, colleague } = await createSwapAwaitingManager(team);

    await postAction(team.manager, swap, 'approve');

    expect(await listAssigneeIds(server, fromShift.id)).toEqual([colleague.id, colleague.id]);
  });

  it.each([
    ['manager', 403],
    ['owner', 200],
  ])('for a participating %s returns %i', async (role, expectedStatus) => {
    const { swap, colleague } = await createSwapAwaitingManager(team, { role });

    expect((await postAction(colleague, swap, 'approve')).status).toBe(expectedStatus);
  });

  it('gives one success and one 409 for concurrent decisions', async () => {
    const { swap } = await createSwapAwaitingManager(team);

    const responses = await Promise.all([
      postAction(team.manager, swap, 'approve'),
      postAction(team.owner, swap, 'decline'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('closing a swap', () => {
  it('notifies the requester of a decline', async () => {
    const { swap, colleague } = await createSwapOffer(team);

    await postAction(colleague, swap, 'decline');

    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'Amara declined the swap' },
    ]);
  });

  it('returns 409 for accepting a cancelled offer', async () => {
    const { swap, colleague } = await createSwapOffer(team);
    await postAction(team.staff, swap, 'cancel');

    expect((await postAction(colleague, swap, 'accept')).status).toBe(409);
  });

  it('reports an offer as expired once a shift has started', async () => {
    await createSwapOffer(team);
    server.setCurrentTime('2027-01-13T09:00:00Z');

    expect((await team.staff.client.get('/swaps')).body.items).toMatchObject([
      { status: 'expired', canCancel: false },
    ]);
  });

  it('cancels the pending swaps of a removed member', async () => {
    const { swap, colleague } = await createSwapOffer(team);

    await cancelMemberSwaps(server.context, colleague);

    expect(await getStatus(swap)).toBe('cancelled');
    expect(await listMemberNotifications(server, team.staff)).toMatchObject([
      { title: 'A swap has been cancelled' },
    ]);
  });
});
