import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createJoinCode, redeemJoinCode } from '../factories/joinCodes.js';
import { createMember, createTeam } from '../factories/teams.js';
import { createUserSession, USER_PASSWORD } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const signInUser = (email, password) => server.anonymousClient.post('/auth/login', { email, password });
const switchMembership = (membershipId) => team.staff.client.put('/account/membership', { membershipId });

async function joinOtherOrganisation() {
  await redeemJoinCode(team.staff, await createJoinCode(await createTeam(server)));
}

describe('PUT /account', () => {
  const putAccount = (overrides) =>
    team.staff.client.put('/account', {
      name: 'Thomas Hale',
      email: team.staff.email,
      phone: '07700 900123',
      ...overrides,
    });

  it('updates the user and the active membership', async () => {
    expect((await putAccount()).body).toMatchObject({
      user: { name: 'Thomas Hale' },
      membership: { name: 'Thomas Hale', phone: '07700 900123' },
    });
  });

  it("does not copy the phone to another organisation's membership", async () => {
    await joinOtherOrganisation();

    await putAccount();

    expect((await switchMembership(team.staff.id)).body.membership).toMatchObject({
      name: 'Thomas Hale',
      phone: null,
    });
  });

  it('changes the email that signs in', async () => {
    await putAccount({ email: 'Thomas@Example.com', currentPassword: USER_PASSWORD });

    expect((await signInUser('thomas@example.com', USER_PASSWORD)).status).toBe(200);
  });

  it.each([undefined, 'incorrect'])(
    'returns 400 for a new email when currentPassword is %s',
    async (currentPassword) => {
      expect(await putAccount({ email: 'tom.hale@example.com', currentPassword })).toMatchObject({
        status: 400,
        body: { fieldErrors: { currentPassword: "That password isn't right." } },
      });
    },
  );

  it("returns 409 for another account's email", async () => {
    expect(await putAccount({ email: team.owner.email, currentPassword: USER_PASSWORD })).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });
});

describe('PUT /account/password', () => {
  const newPassword = randomUUID();
  const putPassword = (currentPassword) =>
    team.staff.client.put('/account/password', { currentPassword, newPassword });

  it('replaces the password', async () => {
    await putPassword(USER_PASSWORD);

    expect((await signInUser(team.staff.email, newPassword)).status).toBe(200);
    expect((await signInUser(team.staff.email, USER_PASSWORD)).status).toBe(401);
  });

  it('revokes every session except the current one', async () => {
    const otherSession = await createUserSession(server, team.staff.userId);

    await putPassword(USER_PASSWORD);

    expect((await otherSession.client.get('/me')).status).toBe(401);
    expect((await team.staff.client.get('/me')).status).toBe(200);
  });

  it('returns a 400 field error for a wrong current password', async () => {
    expect(await putPassword('incorrect')).toMatchObject({
      status: 400,
      body: { fieldErrors: { currentPassword: "That password isn't right." } },
    });
  });
});

describe('PUT /account/membership', () => {
  it('leaves the active membership of other sessions unchanged', async () => {
    await joinOtherOrganisation();
    const otherSession = await createUserSession(server, team.staff.userId);

    await switchMembership(team.staff.id);

    expect((await team.staff.client.get('/me')).body.organisation.id).toBe(team.organisation.id);
    expect((await otherSession.client.get('/me')).body.organisation.id).not.toBe(team.organisation.id);
  });

  it("returns 404 for another user's membership", async () => {
    expect((await switchMembership(team.owner.id)).status).toBe(404);
  });

  it('returns 404 for a removed membership', async () => {
    await team.staff.client.delete('/account/membership');

    expect((await switchMembership(team.staff.id)).status).toBe(404);
  });
});

describe('DELETE /account/membership', () => {
  it.each(['active', 'pending'])('ends a membership that is %s', async (status) => {
    const member = await createMember(team, { status });

    const response = await member.client.delete('/account/membership');

    expect(response.body).toMatchObject({ membership: null, memberships: [] });
  });

  it('returns 409 for the last Owner', async () => {
    expect(await team.owner.client.delete('/account/membership')).toMatchObject({
      status: 409,
      body: { code: 'last_owner' },
    });
  });
});
