import { beforeEach, describe, expect, it } from 'vitest';
import { resolveAuthSession } from '../../src/modules/auth/resolveAuthSession.js';
import { listJoinRequestActions } from '../../src/modules/members/memberActions.js';
import { createMember, createTeam } from '../factories/teams.js';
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
});

describe('listJoinRequestActions', () => {
  it('lists only the applicants whom the actor can admit', async () => {
    await createMember(team, { status: 'pending', role: 'owner' });
    const { actor } = await resolveAuthSession(server.context, team.manager.tokens.accessToken);

    const actions = await listJoinRequestActions(server.context, actor, actor.branchIds);

    expect(actions).toMatchObject([
      { kind: 'joinRequest', memberName: 'Zoë Carter', path: `/members/${applicant.id}` },
    ]);
  });
});
