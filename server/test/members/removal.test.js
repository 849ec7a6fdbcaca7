import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishedShifts, shifts } from '../../src/db/schema/rota.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const postRemoval = (member, caller = team.manager) => caller.client.post(`/members/${member.id}/remove`);

async function reloadRow(table, { id }) {
  const [row] = await server.db.select().from(table).where(eq(table.id, id));
  return row;
}

describe('POST /members/:id/remove', () => {
  it("refuses the member's next request", async () => {
    await postRemoval(team.staff);

    expect((await team.staff.client.get('/members')).body.code).toBe('membership_inactive');
  });

  it('opens a future shift in both copies', async () => {
    const shift = await createPublishedShift(team, { date: '2027-01-12', startTime: '10:00' });

    await postRemoval(team.staff);

    expect(await reloadRow(shifts, shift)).toMatchObject({ membershipId: null });
    expect(await reloadRow(publishedShifts, shift)).toMatchObject({ membershipId: null });
  });

  it('keeps a shift that has started', async () => {
    const shift = await createPublishedShift(team, { date: '2027-01-12', startTime: '09:00' });

    await postRemoval(team.staff);

    expect(await reloadRow(publishedShifts, shift)).toMatchObject({ membershipId: team.staff.id });
  });

  it('returns 403 when a Manager removes an Owner', async () => {
    await createMember(team, { role: 'owner' });

    expect((await postRemoval(team.owner)).status).toBe(403);
  });

  it('returns 409 for the last Owner', async () => {
    expect(await postRemoval(team.owner, team.owner)).toMatchObject({
      status: 409,
      body: { code: 'last_owner' },
    });
  });

  it('keeps one Owner when the last two remove each other concurrently', async () => {
    const otherOwner = await createMember(team, { role: 'owner' });

    const responses = await Promise.all([
      postRemoval(otherOwner, team.owner),
      postRemoval(team.owner, otherOwner),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});

describe('POST /members/:id/reinstate', () => {
  it('restores access with the same membership and role', async () => {
    await postRemoval(team.manager, team.owner);

    await team.owner.client.post(`/members/${team.manager.id}/reinstate`);

    expect((await team.manager.client.get('/me')).body.membership).toMatchObject({
      id: team.manager.id,
      status: 'active',
      roleName: 'Manager',
    });
  });
});
