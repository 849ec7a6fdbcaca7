import { beforeEach, describe, expect, it } from 'vitest';
import { listJoinRequestActions } from '../../src/modules/members/memberActions.js';
import { createJoinCode, redeemJoinCode } from '../factories/joinCodes.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { getActor } from '../support/actors.js';
import { listMemberNotifications } from '../support/inbox.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let applicant;

beforeEach(async () => {
  team = await createTeam(server);
  applicant = await createMember(team, { name: 'Zoë Carter', status: 'pending' });
});

const postDecision = (member, decision) => team.manager.client.post(`/members/${member.id}/${decision}`);

async function findInDirectory(member) {
  const response = await team.manager.client.get('/members');
  return response.body.find(({ id }) => id === member.id);
}

describe('POST /members/:id/admit', () => {
  it('activates and notifies the applicant', async () => {
    await postDecision(applicant, 'admit');

    expect((await applicant.client.get('/me')).body.membership.status).toBe('active');
    expect(await listMemberNotifications(server, applicant)).toMatchObject([
      { title: 'Welcome to Corner Pharmacy' },
    ]);
  });

  it('returns 409 after the request was declined', async () => {
    await postDecision(applicant, 'decline');

    expect((await postDecision(applicant, 'admit')).status).toBe(409);
  });

  it("returns 403 when the applicant's role has a flag that the caller lacks", async () => {
    const administrator = await createMember(team, { status: 'pending', permissions: ['org.admin'] });

    expect((await postDecision(administrator, 'admit')).status).toBe(403);
  });
});

describe('POST /members/:id/decline', () => {
  it('omits a first-time applicant from former staff', async () => {
    await postDecision(applicant, 'decline');

    expect(await findInDirectory(applicant)).toBeUndefined();
  });

  it('prevents reinstating a first-time applicant', async () => {
    await postDecision(applicant, 'decline');

    expect(await postDecision(applicant, 'reinstate')).toMatchObject({
      status: 409,
      body: { code: 'never_admitted' },
    });
  });

  it('keeps a rejoining member in former staff', async () => {
    const formerMember = await createMember(team, { status: 'pending', removedAt: new Date('2026-06-01') });

    await postDecision(formerMember, 'decline');

    expect(await findInDirectory(formerMember)).toMatchObject({ status: 'removed' });
  });

  it("restores the branches of a former member who entered another branch's code", async () => {
    const otherBranch = await createBranch(team);
    await postDecision(team.staff, 'remove');
    await redeemJoinCode(team.staff, await createJoinCode(team, { branchId: otherBranch.id }));

    await team.owner.client.post(`/members/${team.staff.id}/decline`);

    expect(await findInDirectory(team.staff)).toMatchObject({ branchIds: [team.branch.id] });
  });
});

describe('POST /members/:id/reinstate', () => {
  it('restores access with the same membership and role', async () => {
    await team.owner.client.post(`/members/${team.manager.id}/remove`);

    await team.owner.client.post(`/members/${team.manager.id}/reinstate`);

    expect((await team.manager.client.get('/me')).body.membership).toMatchObject({
      id: team.manager.id,
      status: 'active',
      roleName: 'Manager',
    });
  });

  it('returns 403 when the member also has a branch that the caller cannot access', async () => {
    const branchIds = [team.branch.id, (await createBranch(team)).id];
    const areaManager = await createMember(team, { role: 'manager', branchIds });
    await team.owner.client.post(`/members/${areaManager.id}/remove`);

    expect((await postDecision(areaManager, 'reinstate')).status).toBe(403);
  });
});

describe('listJoinRequestActions', () => {
  it('lists only the applicants whom the actor can admit', async () => {
    await createMember(team, { status: 'pending', role: 'owner' });
    const actor = await getActor(server, team.manager);

    const actions = await listJoinRequestActions(server.context, actor, actor.branchIds);

    expect(actions).toMatchObject([
      { kind: 'joinRequest', memberName: 'Zoë Carter', path: `/members/${applicant.id}` },
    ]);
  });
});
