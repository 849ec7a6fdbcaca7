import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/memberships.js';
import { timeEntries } from '../../src/db/schema/timeEntries.js';
import { users } from '../../src/db/schema/users.js';
import { createJoinCode, redeemJoinCode } from '../factories/joinCodes.js';
import { createMember, createTeam } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { createSignedInUser, USER_PASSWORD } from '../factories/users.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const deleteAccount = (member, currentPassword = USER_PASSWORD) =>
  member.client.post('/account/delete', { currentPassword });

it('deletes the user and revokes their session', async () => {
  await deleteAccount(team.staff);

  expect(await server.db.$count(users, eq(users.id, team.staff.userId))).toBe(0);
  expect((await team.staff.client.get('/me')).status).toBe(401);
});

it('keeps the name and time entries without the contact details', async () => {
  const member = await createMember(team, { phone: '07700 900123' });
  await createTimeEntry(team, { membershipId: member.id });

  await deleteAccount(member);

  const [membership] = await server.db.select().from(memberships).where(eq(memberships.id, member.id));
  expect(membership).toMatchObject({
    status: 'removed',
    name: member.name,
    userId: null,
    email: null,
    phone: null,
  });
  expect(await server.db.$count(timeEntries, eq(timeEntries.membershipId, member.id))).toBe(1);
});

it('returns 400 for a wrong password', async () => {
  expect((await deleteAccount(team.staff, 'incorrect')).status).toBe(400);
});

it('returns 409 naming the organisation for its last Owner', async () => {
  expect(await deleteAccount(team.owner)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('the only Owner of Corner Pharmacy') },
  });
});

it('deletes only one of two Owners who ask concurrently', async () => {
  const otherOwner = await createMember(team, { role: 'owner' });

  const responses = await Promise.all([deleteAccount(team.owner), deleteAccount(otherOwner)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

describe('when the Owner is the only active member with an account', () => {
  beforeEach(async () => {
    await team.manager.client.delete('/account/membership');
    await team.staff.client.delete('/account/membership');
    await createMember(team, { userId: null, linkedAt: null });
  });

  it('deletes the account', async () => {
    expect((await deleteAccount(team.owner)).status).toBe(204);
  });

  it('revokes the join codes', async () => {
    const joinCode = await createJoinCode(team);

    await deleteAccount(team.owner);

    expect((await redeemJoinCode(await createSignedInUser(server), joinCode)).status).toBe(404);
  });

  it('ends the pending memberships', async () => {
    const pendingMember = await createMember(team, { status: 'pending' });

    await deleteAccount(team.owner);

    expect((await pendingMember.client.get('/me')).body.membership).toBeNull();
  });
});
