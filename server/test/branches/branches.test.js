import { beforeEach, describe, expect, it } from 'vitest';
import { createDraftShift } from '../factories/shifts.js';
import { createBranch, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

describe('POST /branches', () => {
  const postBranch = (overrides) =>
    team.owner.client.post('/branches', { name: 'Market Square', ...overrides });

  it('defaults to a 150 m radius and no location check', async () => {
    const response = await postBranch();

    expect(response.body).toMatchObject({ lat: null, lng: null, radiusM: 150, requireLocation: false });
  });

  it.each([
    ['51.5072', '-0.1276'],
    ['51,5072', '−0,1276'],
    ['51.5072° N,', ' 0.1276° w'],
  ])('parses the typed coordinates %s %s', async (lat, lng) => {
    const response = await postBranch({ lat, lng });

    expect(response.body).toMatchObject({ lat: 51.5072, lng: -0.1276 });
  });

  it('returns a field error for a longitude in the latitude field', async () => {
    const response = await postBranch({ lat: '0.1276° W', lng: '0' });

    expect(response.body.fieldErrors).toEqual({ lat: 'Enter a number from -90 to 90, like 51.5072.' });
  });

  it('returns a field error for a location check without coordinates', async () => {
    const response = await postBranch({ lat: '', lng: '', requireLocation: true });

    expect(response.body.fieldErrors).toEqual({ lat: "The location check needs the branch's position." });
  });

  it('returns 409 for a name that differs only in case and spacing', async () => {
    const response = await postBranch({ name: ' high  street' });

    expect(response).toMatchObject({ status: 409, body: { code: 'branch_name_taken' } });
  });
});

describe('PUT /branches/:id/min-cover', () => {
  it('stores the required cover by weekday', async () => {
    const response = await team.manager.client.put(`/branches/${team.branch.id}/min-cover`, {
      minCover: { 1: 2, 7: '1' },
    });

    expect(response.body.minCover).toEqual({ 1: 2, 7: 1 });
  });
});

describe('POST /branches/:id/archive', () => {
  const postArchive = (branch) => team.owner.client.post(`/branches/${branch.id}/archive`);

  it('removes a branch with past shifts from the profile', async () => {
    const branch = await createBranch(team);
    await createDraftShift(team, { branchId: branch.id, date: '2027-01-04' });

    await postArchive(branch);

    expect((await team.owner.client.get('/me')).body.branches).toMatchObject([{ id: team.branch.id }]);
  });

  it('returns 409 when the branch has a future shift', async () => {
    const branch = await createBranch(team);
    await createDraftShift(team, { branchId: branch.id });

    expect(await postArchive(branch)).toMatchObject({ status: 409, body: { code: 'branch_has_shifts' } });
  });

  it('returns 409 for the only branch', async () => {
    expect(await postArchive(team.branch)).toMatchObject({ status: 409, body: { code: 'last_branch' } });
  });
});
