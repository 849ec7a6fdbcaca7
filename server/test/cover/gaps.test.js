import { beforeEach, describe, expect, it } from 'vitest';
import { resolveAuthSession } from '../../src/modules/auth/resolveAuthSession.js';
import { listGapActions } from '../../src/modules/cover/gapActions.js';
import { listNewShortfalls } from '../../src/modules/cover/shortfallService.js';
import { createSicknessEpisode } from '../factories/absences.js';
import { buildCoverRuleBody, createCoverRule } from '../factories/cover.js';
import { createDraftShift, createPublishedShift } from '../factories/shifts.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const setMinCover = (minCover) =>
  team.manager.client.put(`/branches/${team.branch.id}/min-cover`, { minCover });

describe('cover rules', () => {
  const postRule = (overrides) =>
    team.manager.client.post(`/branches/${team.branch.id}/cover-rules`, buildCoverRuleBody(overrides));
  const getShortfalls = async () =>
    (await team.manager.client.get(`/branches/${team.branch.id}/shortfalls`, { weekStart: '2027-01-11' }))
      .body;

  it('sorts and deduplicates weekdays', async () => {
    expect((await postRule({ weekdays: [5, 1, 5] })).body.weekdays).toEqual([1, 5]);
  });

  it('returns a field error without weekdays', async () => {
    expect((await postRule({ weekdays: [] })).body.fieldErrors).toEqual({
      weekdays: 'Choose at least one day.',
    });
  });

  it('evaluates an updated rule against the working copy', async () => {
    const rule = await createCoverRule(team);
    await createDraftShift(team, { label: 'Pharmacist' });

    await team.manager.client.put(`/cover-rules/${rule.id}`, buildCoverRuleBody({ endTime: '20:00' }));

    expect(await getShortfalls()).toMatchObject([
      { date: '2027-01-13', message: 'No pharmacist 17:00 – 20:00' },
    ]);
  });

  it('reports no shortfall for a deleted rule', async () => {
    await team.manager.client.delete(`/cover-rules/${(await createCoverRule(team)).id}`);

    expect(await getShortfalls()).toEqual([]);
  });
});

describe('listNewShortfalls', () => {
  it('omits shortfalls that already exist', async () => {
    await createCoverRule(team, { weekdays: [3, 4] });
    const shift = await createPublishedShift(team, { label: 'Pharmacist' });

    const shortfalls = await listNewShortfalls(server.context, team.organisation, {
      removedShiftIds: [shift.id],
    });

    expect(shortfalls).toEqual([
      { branchId: team.branch.id, date: '2027-01-13', message: 'No pharmacist 09:00 – 17:00' },
    ]);
  });
});

describe('listGapActions', () => {
  async function listActions(member = team.manager) {
    const { actor } = await resolveAuthSession(server.context, member.tokens.accessToken);
    return listGapActions(server.context, actor, [team.branch.id]);
  }

  it('lists head-count gaps from today on, only in weeks that have shifts', async () => {
    await setMinCover({ 1: 2, 3: 2 });
    await createPublishedShift(team);

    expect(await listActions()).toMatchObject([
      { title: 'Tomorrow is 1 short', detail: 'Wed 13 Jan · 1 of 2' },
    ]);
  });

  it("lists a sick member's shift once, named after the shortfall that it causes", async () => {
    await setMinCover({ 3: 1 });
    await createCoverRule(team);
    const shift = await createPublishedShift(team, { label: 'Pharmacist' });
    await createSicknessEpisode(team);

    expect(await listActions()).toMatchObject([
      {
        title: 'No pharmacist 09:00 – 17:00',
        detail: 'Wed 13 Jan · Tom is away',
        path: `/find-cover?shiftId=${shift.id}`,
      },
    ]);
  });

  it('lists the part of a shortfall that an open shift would leave', async () => {
    await createCoverRule(team, { endTime: '20:00' });
    await createPublishedShift(team, { membershipId: null, label: 'Pharmacist' });

    expect(await listActions()).toMatchObject([
      { title: 'No pharmacist 09:00 – 17:00' },
      { title: 'No pharmacist 17:00 – 20:00' },
    ]);
  });

  it("lists last night's open shift until it ends", async () => {
    await createPublishedShift(team, {
      membershipId: null,
      date: '2027-01-11',
      startTime: '22:00',
      endTime: '10:00',
    });
    await createPublishedShift(team, {
      membershipId: null,
      date: '2027-01-11',
      startTime: '22:00',
      endTime: '07:00',
    });

    expect(await listActions()).toMatchObject([
      { title: 'Open shift', detail: 'Mon 11 Jan · 22:00 – 10:00' },
    ]);
  });

  it('returns nothing without rota.edit', async () => {
    await createPublishedShift(team, { membershipId: null });

    expect(await listActions(team.staff)).toEqual([]);
  });
});

describe('GET /branches/:id/gaps', () => {
  const getGaps = async (date = '2027-01-13') =>
    (await team.manager.client.get(`/branches/${team.branch.id}/gaps`, { date })).body;

  it('limits the suggested shift of a whole-day shortfall to 12 h', async () => {
    await createCoverRule(team, { startTime: '08:00', endTime: '08:00' });

    expect(await getGaps()).toMatchObject([
      { shiftId: null, shift: { startTime: '08:00', endTime: '20:00', breakMin: 30, label: 'Pharmacist' } },
    ]);
  });

  it('starts the suggested shift of a shortfall in progress at the current time', async () => {
    await createCoverRule(team, { weekdays: [2], startTime: '00:00', endTime: '00:00' });

    expect(await getGaps('2027-01-12')).toMatchObject([{ shift: { startTime: '09:41', endTime: '21:41' } }]);
  });

  it("suggests the day's usual times for a head-count gap", async () => {
    await setMinCover({ 3: 2 });
    await createPublishedShift(team, { startTime: '07:00', endTime: '11:00' });

    expect(await getGaps()).toMatchObject([
      { title: '1 short', shift: { startTime: '07:00', endTime: '11:00' } },
    ]);
  });
});
