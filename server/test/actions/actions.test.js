import { beforeEach, describe, expect, it } from 'vitest';
import { createLeaveRequest } from '../factories/absences.js';
import { createPublishedShift } from '../factories/shifts.js';
import { createBranch, createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await createPublishedShift(team, { membershipId: null });
  await createMember(team, { status: 'pending' });
  await createLeaveRequest(team, { status: 'pending', startDate: '2027-02-15', endDate: '2027-02-19' });
});

async function listActionKinds(member, query) {
  const response = await member.client.get('/actions', query);
  return response.body.map((item) => item.kind);
}

describe('GET /actions', () => {
  it('merges all sources in order of urgency', async () => {
    expect(await listActionKinds(team.manager)).toEqual(['gap', 'leave', 'joinRequest']);
  });

  it("lists only the kinds that the caller's flags allow", async () => {
    const approver = await createMember(team, { permissions: ['leave.approve'] });

    expect(await listActionKinds(approver)).toEqual(['leave']);
  });

  it('filters by branch', async () => {
    const otherBranch = await createBranch(team);

    expect(await listActionKinds(team.owner, { branchId: otherBranch.id })).toEqual([]);
  });

  it('returns 403 for a branch that the caller does not manage', async () => {
    const otherBranch = await createBranch(team);

    const response = await team.manager.client.get('/actions', { branchId: otherBranch.id });

    expect(response.status).toBe(403);
  });
});
