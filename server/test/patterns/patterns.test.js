import { beforeEach, describe, expect, it } from 'vitest';
import { createLeaveRequest } from '../factories/absences.js';
import { buildPatternBody, buildPatternItem, createPattern } from '../factories/patterns.js';
import { createDraftShift } from '../factories/shifts.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { fetchRotaWeek } from '../support/rotaRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const fetchPattern = async ({ id }) => (await team.manager.client.get(`/patterns/${id}`)).body;
const fetchPatterns = async () =>
  (await team.manager.client.get('/patterns', { branchId: team.branch.id })).body;
const fetchShifts = async (weekStart) => (await fetchRotaWeek(team, team.manager, weekStart)).shifts;
const postApply = ({ id }, weekCount, weekStart = '2027-01-18') =>
  team.manager.client.post(`/patterns/${id}/apply`, { weekStart, weekCount });

describe('POST /patterns', () => {
  const postPattern = (overrides) => team.manager.client.post('/patterns', buildPatternBody(team, overrides));

  it('stores the items and resolves their members', async () => {
    const items = [buildPatternItem({ membershipId: team.staff.id, breakMin: 30, label: 'Counter' })];

    const response = await postPattern({ items });

    expect(await fetchPattern(response.body)).toMatchObject({ items, members: [{ name: 'Tom Hale' }] });
  });

  it.each([
    [{ end: '02:00' }, 'Monday, 09:00 – 02:00: That is 17 h. A shift can be 16 h at most.'],
    [{ weekIndex: 1 }, 'Monday, 09:00 – 17:00: The pattern has no week 2.'],
  ])('returns a field error for the item %o', async (overrides, expectedMessage) => {
    const response = await postPattern({ items: [buildPatternItem(overrides)] });

    expect(response.body.fieldErrors).toEqual({ 'items.0': expectedMessage });
  });

  it('returns a field error for items of one member that overlap across weeks', async () => {
    const membershipId = team.staff.id;
    const items = [
      buildPatternItem({ membershipId, weekday: 7, start: '22:00', end: '10:00' }),
      buildPatternItem({ membershipId, weekIndex: 1 }),
    ];

    const response = await postPattern({ weekCount: 2, items });

    expect(response.body.fieldErrors).toEqual({
      'items.1': 'Monday of week 2, 09:00 – 17:00: That person already has a shift then.',
    });
  });

  it('returns a field error for more than 8 weeks', async () => {
    expect((await postPattern({ weekCount: 9 })).body.fieldErrors).toEqual({
      weekCount: 'Enter a number from 1 to 8.',
    });
  });

  it('returns 409 for a name that differs only in case', async () => {
    await createPattern(team);

    expect(await postPattern({ name: 'STANDARD WEEK' })).toMatchObject({
      status: 409,
      body: { code: 'pattern_name_taken' },
    });
  });

  it('returns 404 for a member of another organisation', async () => {
    const otherTeam = await createTeam(server);

    expect(
      await postPattern({ items: [buildPatternItem({ membershipId: otherTeam.staff.id })] }),
    ).toMatchObject({ status: 404 });
  });
});

describe('PUT /patterns/:id', () => {
  let items;

  beforeEach(async () => {
    const otherBranchMember = await createMember(team, { branchIds: [(await createBranch(team)).id] });
    items = [buildPatternItem({ membershipId: otherBranchMember.id })];
  });

  const putPattern = ({ id }) =>
    team.manager.client.put(`/patterns/${id}`, buildPatternBody(team, { name: 'Winter', items }));

  it("keeps a stored member from outside the manager's branches", async () => {
    await putPattern(await createPattern(team, { items }));

    expect(await fetchPatterns()).toMatchObject([{ name: 'Winter', itemCount: 1 }]);
  });

  it("returns 403 for a new member from outside the manager's branches", async () => {
    expect(await putPattern(await createPattern(team))).toMatchObject({ status: 403 });
  });
});

describe('DELETE /patterns/:id', () => {
  it('leaves the shifts that the pattern added', async () => {
    const pattern = await createPattern(team);
    await postApply(pattern, 1);

    await team.manager.client.delete(`/patterns/${pattern.id}`);

    expect(await fetchPatterns()).toEqual([]);
    expect(await fetchShifts('2027-01-18')).toHaveLength(1);
  });
});

describe('POST /rotas/:id/save-as-pattern', () => {
  const postSaveWeek = (rotaWeekId) =>
    team.manager.client.post(`/rotas/${rotaWeekId}/save-as-pattern`, { name: 'Winter' });

  it('converts the working copy to a one-week pattern', async () => {
    const { rotaWeekId } = await createDraftShift(team, { breakMin: 30, label: 'Counter' });

    const response = await postSaveWeek(rotaWeekId);

    expect(await fetchPattern(response.body)).toMatchObject({
      weekCount: 1,
      items: [buildPatternItem({ weekday: 3, membershipId: team.staff.id, breakMin: 30, label: 'Counter' })],
    });
  });

  it('returns 409 for a week without shifts', async () => {
    const { id } = await fetchRotaWeek(team, team.manager);

    expect(await postSaveWeek(id)).toMatchObject({ status: 409, body: { code: 'week_empty' } });
  });
});

describe('POST /patterns/:id/apply', () => {
  it('alternates the weeks of a pattern from its anchor', async () => {
    const items = [buildPatternItem({ label: 'First' }), buildPatternItem({ weekIndex: 1, label: 'Second' })];

    await postApply(await createPattern(team, { weekCount: 2, items }), 2);

    expect(await fetchShifts('2027-01-18')).toMatchObject([{ label: 'Second', state: 'draft' }]);
    expect(await fetchShifts('2027-01-25')).toMatchObject([{ label: 'First', state: 'draft' }]);
  });

  it('keeps wall-clock times through 26 weeks', async () => {
    const response = await postApply(await createPattern(team), 26);

    expect(response.body.addedCount).toBe(26);
    expect(await fetchShifts('2027-07-12')).toMatchObject([{ start: '2027-07-12T08:00:00.000Z' }]);
  });

  it('lists the shifts that leave opens', async () => {
    await createLeaveRequest(team, { startDate: '2027-01-25' });

    const response = await postApply(await createPattern(team), 3);

    expect(response.body).toMatchObject({ addedCount: 3, openedShifts: [{ date: '2027-01-25' }] });
  });

  it('adds only the new weeks of a range that it has partly filled', async () => {
    const pattern = await createPattern(team);
    await createLeaveRequest(team, { startDate: '2027-01-25' });
    await postApply(pattern, 2);

    expect((await postApply(pattern, 3)).body).toMatchObject({ addedCount: 1, openedShifts: [] });
  });

  it('returns 409 when the range has only empty weeks of the pattern', async () => {
    const response = await postApply(await createPattern(team, { weekCount: 2 }), 1);

    expect(response).toMatchObject({ status: 409, body: { code: 'pattern_weeks_empty' } });
  });

  it.each([
    [1, 27, 'Enter a number from 1 to 26.'],
    [400, 26, 'That is more than 10,000 shifts. Choose fewer weeks.'],
  ])('returns a field error for %i items over %i weeks', async (itemCount, weekCount, expectedMessage) => {
    const pattern = await createPattern(team, { items: Array(itemCount).fill(buildPatternItem()) });

    expect((await postApply(pattern, weekCount)).body.fieldErrors).toEqual({ weekCount: expectedMessage });
  });
});
