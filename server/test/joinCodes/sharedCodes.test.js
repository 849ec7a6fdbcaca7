import { beforeEach, describe, expect, it } from 'vitest';
import { PERMISSIONS } from '../../src/lib/permissions.js';
import { buildJoinCodeBody, createJoinCode, redeemJoinCode } from '../factories/joinCodes.js';
import { createBranch, createMember, createRole, createTeam } from '../factories/teams.js';
import { createSignedInUser } from '../factories/users.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const NOT_RECOGNISED = { status: 404, body: { message: 'Code not recognised' } };

const server = await setUpServer();
let team;
let user;

beforeEach(async () => {
  team = await createTeam(server);
  user = await createSignedInUser(server);
});

describe('POST /join-codes', () => {
  it('returns 8 characters without look-alikes, and the local expiry time', async () => {
    server.setCurrentTime('2027-06-01T23:30:00Z');

    expect(await createJoinCode(team)).toMatchObject({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      localExpiry: { date: '2027-06-09', time: '00:30' },
    });
  });

  it.each([
    ['manager', ['org.admin']],
    ['owner', PERMISSIONS],
  ])('returns 403 when the creator cannot grant the %s role', async (preset, permissions) => {
    const admin = await createMember(team, { permissions });

    const response = await admin.client.post(
      '/join-codes',
      buildJoinCodeBody(team, { roleId: team.roles[preset].id }),
    );

    expect(response.status).toBe(403);
  });
});

describe('GET /join-codes', () => {
  it('omits the codes for a role that the caller cannot grant', async () => {
    const admin = await createMember(team, { permissions: ['org.admin'] });
    await createJoinCode(team, { roleId: team.roles.manager.id });
    await createJoinCode(team);

    expect((await admin.client.get('/join-codes')).body.items).toMatchObject([{ roleName: 'Staff' }]);
  });

  it('reports an expired code', async () => {
    await createJoinCode(team);
    server.setCurrentTime('2027-02-01T00:00:00Z');

    expect((await team.owner.client.get('/join-codes')).body.items).toMatchObject([{ status: 'expired' }]);
  });
});

describe('POST /join-codes/redeem', () => {
  it("creates an active membership with the code's role and branch", async () => {
    const response = await redeemJoinCode(user, await createJoinCode(team, { lifetimeDays: null }));

    expect(response.body.membership).toMatchObject({
      status: 'active',
      roleName: 'Staff',
      branchIds: [team.branch.id],
    });
  });

  it('creates a pending membership without permissions when approval is needed', async () => {
    const joinCode = await createJoinCode(team, { autoApprove: false, roleId: team.roles.manager.id });

    const response = await redeemJoinCode(user, joinCode);

    expect(response.body.membership).toMatchObject({ status: 'pending', permissions: [] });
  });

  it('notifies only the managers who can admit the member', async () => {
    const viewer = await createMember(team, { permissions: ['staff.view'] });

    await redeemJoinCode(user, await createJoinCode(team, { autoApprove: false }));

    expect(await listMemberNotifications(server, team.manager)).toMatchObject([
      { title: 'Alex Morgan wants to join' },
    ]);
    expect(await listMemberNotifications(server, viewer)).toEqual([]);
  });

  it('ignores case, spaces and hyphens', async () => {
    const { code } = await createJoinCode(team);

    const response = await redeemJoinCode(user, {
      code: ` ${code.slice(0, 4)} - ${code.slice(4)}\n`.toLowerCase(),
    });

    expect(response.status).toBe(200);
  });

  it('rejects a code at its expiry time', async () => {
    const joinCode = await createJoinCode(team);
    server.setCurrentTime(joinCode.expiresAt);

    expect(await redeemJoinCode(user, joinCode)).toMatchObject(NOT_RECOGNISED);
  });

  it('rejects a revoked code', async () => {
    const joinCode = await createJoinCode(team);
    await team.owner.client.delete(`/join-codes/${joinCode.id}`);

    expect(await redeemJoinCode(user, joinCode)).toMatchObject(NOT_RECOGNISED);
  });

  it('rejects a code for an archived branch', async () => {
    const branch = await createBranch(team);
    const joinCode = await createJoinCode(team, { branchId: branch.id });
    await team.owner.client.post(`/branches/${branch.id}/archive`);

    expect(await redeemJoinCode(user, joinCode)).toMatchObject(NOT_RECOGNISED);
  });

  it('rejects a code whose role has gained a flag that its creator lacks', async () => {
    const role = await createRole(team);
    const creator = await createMember(team, { permissions: ['org.admin'] });
    const joinCode = await createJoinCode(team, { creator, roleId: role.id });
    await team.owner.client.put(`/roles/${role.id}`, { name: role.name, permissions: ['reports.view'] });

    expect(await redeemJoinCode(user, joinCode)).toMatchObject(NOT_RECOGNISED);
  });

  it.each([
    [200, 'staff'],
    [404, 'manager'],
  ])('returns %i for a %s code after its creator has left', async (expectedStatus, preset) => {
    const creator = await createMember(team, { role: 'owner' });
    const joinCode = await createJoinCode(team, { creator, roleId: team.roles[preset].id });
    await creator.client.delete('/account/membership');

    expect((await redeemJoinCode(user, joinCode)).status).toBe(expectedStatus);
  });

  it("makes a removed member pending on the same membership, with the code's role", async () => {
    await team.manager.client.delete('/account/membership');

    const response = await redeemJoinCode(team.manager, await createJoinCode(team));

    expect(response.body.membership).toMatchObject({
      id: team.manager.id,
      status: 'pending',
      roleName: 'Staff',
    });
  });

  it('does not admit a pending member who enters an auto-approve code', async () => {
    const pendingMember = await createMember(team, { status: 'pending' });

    const response = await redeemJoinCode(pendingMember, await createJoinCode(team));

    expect(response).toMatchObject({ status: 409, body: { code: 'already_member' } });
  });

  it('creates one membership for two concurrent requests', async () => {
    const joinCode = await createJoinCode(team);

    const responses = await Promise.all([redeemJoinCode(user, joinCode), redeemJoinCode(user, joinCode)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 429 for a valid code after 10 unrecognised codes', async () => {
    await Promise.all(Array.from({ length: 10 }, () => redeemJoinCode(user, { code: '00000000' })));

    expect((await redeemJoinCode(user, await createJoinCode(team))).status).toBe(429);
  });
});
