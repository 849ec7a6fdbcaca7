import { once } from 'node:events';
import { io } from 'socket.io-client';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { PERMISSIONS } from '../../src/lib/permissions.js';
import { createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

describe('GET /roles', () => {
  it('lists the presets in order and excludes removed members from the counts', async () => {
    await createMember(team, { status: 'pending' });
    await createMember(team, { status: 'removed' });

    const response = await team.owner.client.get('/roles');

    expect(response.body).toMatchObject([
      { name: 'Owner', memberCount: 1, canEdit: false },
      { name: 'Manager', memberCount: 1, canEdit: true },
      { name: 'Staff', memberCount: 2, canEdit: true },
    ]);
  });

  it('does not let a custom role with every flag grant the Owner role', async () => {
    const admin = await createMember(team, { permissions: PERMISSIONS });

    const response = await admin.client.get('/roles');

    expect(response.body.map((role) => role.canGrant)).toEqual([false, true, true, true]);
  });
});

describe('POST /roles', () => {
  it('stores a repeated flag once', async () => {
    const response = await team.owner.client.post('/roles', {
      name: 'Bookkeeper',
      permissions: ['reports.view', 'reports.view'],
    });

    expect(response.body).toMatchObject({ permissions: ['reports.view'], canDelete: true });
  });

  it('returns 403 for a flag that the caller lacks', async () => {
    const admin = await createMember(team, { permissions: ['org.admin'] });

    const response = await admin.client.post('/roles', { name: 'Bookkeeper', permissions: ['reports.view'] });

    expect(response.status).toBe(403);
  });

  it('returns 409 for a name that differs only in case', async () => {
    const response = await team.owner.client.post('/roles', { name: 'owner', permissions: [] });

    expect(response).toMatchObject({ status: 409, body: { code: 'role_name_taken' } });
  });
});

describe('PUT /roles/:id', () => {
  const putPermissions = (caller, roleId, permissions) =>
    caller.client.put(`/roles/${roleId}`, { name: 'Renamed', permissions });

  it("applies to a holder's next request", async () => {
    await putPermissions(team.owner, team.roles.manager.id, []);

    const response = await team.manager.client.put(`/branches/${team.branch.id}/min-cover`, { minCover: {} });

    expect(response.status).toBe(403);
  });

  it("disconnects a holder's socket", async () => {
    const socket = io(server.url, { transports: ['websocket'], auth: team.manager.tokens });
    onTestFinished(() => socket.disconnect());
    await once(socket, 'connect');
    const disconnection = once(socket, 'disconnect');

    await putPermissions(team.owner, team.roles.manager.id, []);

    expect(await disconnection).toContain('io server disconnect');
  });

  it('returns 403 for the Owner role', async () => {
    expect((await putPermissions(team.owner, team.roles.owner.id, PERMISSIONS)).status).toBe(403);
  });

  it('returns 403 when the role holds a flag that the caller lacks', async () => {
    const admin = await createMember(team, { permissions: ['org.admin'] });

    expect((await putPermissions(admin, team.roles.manager.id, [])).status).toBe(403);
  });

  it('returns 403 when the caller adds a flag to their own role', async () => {
    const admin = await createMember(team, { permissions: ['org.admin'] });

    expect((await putPermissions(admin, admin.roleId, ['org.admin', 'staff.view'])).status).toBe(403);
  });
});

describe('DELETE /roles/:id', () => {
  const deleteRole = (roleId) => team.owner.client.delete(`/roles/${roleId}`);

  it('deletes a role that only a removed member holds', async () => {
    const member = await createMember(team, { permissions: ['rota.edit'], status: 'removed' });

    await deleteRole(member.roleId);

    expect((await team.owner.client.get('/roles')).body).toHaveLength(3);
  });

  it.each(['active', 'pending'])('returns 409 when a holder is %s', async (status) => {
    const member = await createMember(team, { permissions: ['rota.edit'], status });

    expect(await deleteRole(member.roleId)).toMatchObject({ status: 409, body: { code: 'role_in_use' } });
  });

  it('returns 409 for a preset', async () => {
    expect(await deleteRole(team.roles.staff.id)).toMatchObject({
      status: 409,
      body: { code: 'preset_role' },
    });
  });
});
