import { beforeEach, describe, expect, it } from 'vitest';
import { PERMISSIONS } from '../../src/lib/permissions.js';
import { buildMemberDetailsBody } from '../factories/members.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

describe('GET /members/:id', () => {
  it("returns the caller's own details without edit actions", async () => {
    const response = await team.staff.client.get(`/members/${team.staff.id}`);

    expect(response.body).toMatchObject({
      details: { email: team.staff.email },
      canEditDetails: false,
      canEditAccess: false,
      canRemove: false,
    });
  });

  it('omits the personal details for org.admin without staff.view', async () => {
    const administrator = await createMember(team, { permissions: ['org.admin'] });

    const response = await administrator.client.get(`/members/${team.staff.id}`);

    expect(response.body).toMatchObject({ details: null, canEditDetails: false, canEditAccess: true });
  });
});

describe('PUT /members/:id', () => {
  const putDetails = (member, overrides) =>
    team.manager.client.put(`/members/${member.id}`, buildMemberDetailsBody(overrides));

  it('stores blank fields as null and removes repeated role labels', async () => {
    const response = await putDetails(team.staff, {
      phone: ' ',
      payrollNumber: '',
      roleLabels: ['Dispenser', 'dispenser ', 'Counter'],
    });

    expect(response.body).toMatchObject({
      roleLabels: ['Dispenser', 'Counter'],
      details: { phone: null, payrollNumber: null, dateOfBirth: '1998-04-02' },
    });
  });

  it.each([
    ['+44 (0) 7700 900123', '+44 (0) 7700 900123'],
    ['\u202A+44\u00A07700\u2011900123\u202C', '+44 7700-900123'],
  ])('accepts the phone number %j', async (phone, expectedPhone) => {
    const response = await putDetails(team.staff, { phone });

    expect(response.body.details.phone).toBe(expectedPhone);
  });

  it.each([
    ['phone', 'ask Maya'],
    ['dateOfBirth', '2027-01-12'],
    ['email', 'tom at example'],
  ])('returns a field error for %s %j', async (field, value) => {
    const response = await putDetails(team.staff, { [field]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('keeps the email of a member who has an account', async () => {
    const response = await putDetails(team.staff, { email: 'other@example.com' });

    expect(response.body.details.email).toBe(team.staff.email);
  });

  it('stores the email of a member without an account', async () => {
    const member = await createMember(team, { userId: null });

    const response = await putDetails(member, { email: ' Leah@Example.com' });

    expect(response.body.details.email).toBe('leah@example.com');
  });

  it('returns 409 for a payroll number that another member has', async () => {
    await createMember(team, { payrollNumber: 'cp104' });

    expect(await putDetails(team.staff)).toMatchObject({
      status: 409,
      body: { code: 'payroll_number_taken' },
    });
  });

  it('returns 403 when the member holds a flag that the caller lacks', async () => {
    const administrator = await createMember(team, { permissions: ['org.admin'] });

    expect((await putDetails(administrator)).status).toBe(403);
  });
});

describe('PUT /members/:id/access', () => {
  const putAccess = (caller, member, preset, branchIds = member.branchIds) =>
    caller.client.put(`/members/${member.id}/access`, { roleId: team.roles[preset].id, branchIds });

  it("applies the role and branches to the member's next request", async () => {
    const branch = await createBranch(team);

    await putAccess(team.owner, team.staff, 'manager', [branch.id]);

    expect((await team.staff.client.get('/me')).body.membership).toMatchObject({
      roleName: 'Manager',
      branchIds: [branch.id],
    });
  });

  it('keeps the first branch first when the request lists it last', async () => {
    const branch = await createBranch(team);

    const response = await putAccess(team.owner, team.staff, 'staff', [branch.id, team.branch.id]);

    expect(response.body.branchIds).toEqual([team.branch.id, branch.id]);
  });

  it('returns 403 for a role with a flag that the caller lacks', async () => {
    const administrator = await createMember(team, { permissions: ['org.admin'] });

    expect((await putAccess(administrator, administrator, 'manager')).status).toBe(403);
  });

  it('returns 403 when a non-Owner with every flag promotes to or demotes from Owner', async () => {
    const deputy = await createMember(team, { permissions: PERMISSIONS });
    await createMember(team, { role: 'owner' });

    expect((await putAccess(deputy, team.staff, 'owner')).status).toBe(403);
    expect((await putAccess(deputy, team.owner, 'staff')).status).toBe(403);
  });

  it("returns 404 for another organisation's branch", async () => {
    const otherTeam = await createTeam(server);

    expect((await putAccess(team.owner, team.staff, 'staff', [otherTeam.branch.id])).status).toBe(404);
  });

  it.each([
    ['has no account', { userId: null }],
    ['is pending', { status: 'pending' }],
  ])('returns 409 for a demotion when the only other Owner %s', async (_description, overrides) => {
    await createMember(team, { role: 'owner', ...overrides });

    expect(await putAccess(team.owner, team.owner, 'manager')).toMatchObject({
      status: 409,
      body: { code: 'last_owner' },
    });
  });

  it('keeps one Owner when the last two demote themselves concurrently', async () => {
    const owners = [team.owner, await createMember(team, { role: 'owner' })];

    const responses = await Promise.all(owners.map((owner) => putAccess(owner, owner, 'staff')));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
