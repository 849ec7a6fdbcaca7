import { beforeEach, describe, expect, it } from 'vitest';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createBranch(team, { name: 'Station Road' });
});

describe('GET /me', () => {
  it("lists only a member's own branches", async () => {
    const response = await team.manager.client.get('/me');

    expect(response.body.branches).toMatchObject([{ name: 'High Street' }]);
  });

  it('lists every branch for a holder of org.admin', async () => {
    const response = await team.owner.client.get('/me');

    expect(response.body.branches).toMatchObject([{ name: 'High Street' }, { name: 'Station Road' }]);
  });

  it('gives a pending member no permissions or branches', async () => {
    const pendingManager = await createMember(team, { role: 'manager', status: 'pending' });

    const response = await pendingManager.client.get('/me');

    expect(response.body).toMatchObject({ membership: { status: 'pending', permissions: [] }, branches: [] });
  });

  it('lists the exact instants of the nearby clock changes', async () => {
    const response = await team.staff.client.get('/me');

    expect(response.body.organisation.utcOffsets.slice(1)).toEqual([
      { from: '2026-10-25T01:00:00.000Z', offsetMinutes: 0 },
      { from: '2027-03-28T01:00:00.000Z', offsetMinutes: 60 },
    ]);
  });
});
