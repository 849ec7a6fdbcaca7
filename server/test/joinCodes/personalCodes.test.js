import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/memberships.js';
import { createJoinCode, redeemJoinCode } from '../factories/joinCodes.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { createSignedInUser } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let member;

beforeEach(async () => {
  team = await createTeam(server);
  member = await createMember(team, { userId: null, linkedAt: null });
});

const postPersonalCode = (issuer = team.manager) => issuer.client.post(`/members/${member.id}/personal-code`);
const updateMembership = ({ id }, values) =>
  server.db.update(memberships).set(values).where(eq(memberships.id, id));

async function addMemberToOtherBranch() {
  await updateMembership(member, { branchIds: [team.branch.id, (await createBranch(team)).id] });
}

describe('POST /members/:id/personal-code', () => {
  it('returns the same code while it is active', async () => {
    const { body: firstCode } = await postPersonalCode();

    expect((await postPersonalCode()).body.code).toBe(firstCode.code);
  });

  it('replaces an expired code', async () => {
    const { body: firstCode } = await postPersonalCode();
    server.setCurrentTime(firstCode.expiresAt);

    expect((await postPersonalCode()).body).toMatchObject({
      status: 'active',
      localExpiry: { date: '2027-01-26' },
    });
  });

  it('returns 409 for a membership that once had a login', async () => {
    await updateMembership(member, { linkedAt: member.createdAt });

    expect(await postPersonalCode()).toMatchObject({ status: 409, body: { code: 'member_not_linkable' } });
  });

  it('returns 403 for a member who holds a flag that the caller lacks', async () => {
    await updateMembership(member, { roleId: team.roles.owner.id });

    expect((await postPersonalCode()).status).toBe(403);
  });

  it('returns 403 for a member who also works at a branch that the caller cannot access', async () => {
    await addMemberToOtherBranch();

    expect((await postPersonalCode()).status).toBe(403);
  });

  it('returns a code to org.admin for a member of several branches', async () => {
    await addMemberToOtherBranch();

    expect((await postPersonalCode(team.owner)).body.status).toBe('active');
  });

  it("returns 403 for a caller who cannot read the member's pay", async () => {
    const editor = await createMember(team, { permissions: ['staff.view', 'rota.edit'] });

    expect((await postPersonalCode(editor)).status).toBe(403);
  });
});

describe('POST /join-codes/redeem', () => {
  let user;
  let personalCode;

  beforeEach(async () => {
    user = await createSignedInUser(server);
    personalCode = (await postPersonalCode()).body;
  });

  it('links the login to the existing membership', async () => {
    const response = await redeemJoinCode(user, personalCode);

    expect(response.body.membership).toMatchObject({ id: member.id, name: member.name, status: 'active' });
  });

  it("replaces the user's pending join request", async () => {
    await redeemJoinCode(user, await createJoinCode(team, { autoApprove: false }));

    const response = await redeemJoinCode(user, personalCode);

    expect(response.body.memberships).toMatchObject([{ id: member.id, status: 'active' }]);
  });

  it('links only one of two concurrent users', async () => {
    const otherUser = await createSignedInUser(server);

    const responses = await Promise.all(
      [user, otherUser].map((caller) => redeemJoinCode(caller, personalCode)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it.each([
    ['the code expires', () => server.setCurrentTime(personalCode.expiresAt)],
    ['the code is revoked', () => team.manager.client.delete(`/members/${member.id}/personal-code`)],
    ['the member is removed', () => updateMembership(member, { status: 'removed' })],
    ["the member's role changes", () => updateMembership(member, { roleId: team.roles.owner.id })],
    ['the member gains a branch that the issuer lacks', addMemberToOtherBranch],
    ['the issuer is demoted', () => updateMembership(team.manager, { roleId: team.roles.staff.id })],
    ['the issuer is removed', () => updateMembership(team.manager, { status: 'removed' })],
  ])('returns 404 after %s', async (_description, applyChange) => {
    await applyChange();

    expect((await redeemJoinCode(user, personalCode)).status).toBe(404);
  });

  it('returns 409 for a removed member of the same organisation', async () => {
    await team.staff.client.delete('/account/membership');

    expect(await redeemJoinCode(team.staff, personalCode)).toMatchObject({
      status: 409,
      body: { code: 'membership_exists' },
    });
  });
});
