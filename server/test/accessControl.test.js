import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { memberships } from '../src/db/schema/memberships.js';
import { PERMISSIONS } from '../src/lib/permissions.js';
import { createBranch, createMember, createTeam } from './factories/teams.js';
import { CASES_BY_OPERATION_ID, OPERATION_CASES, sendOperationRequest } from './support/operationCases.js';
import { OPERATIONS } from './support/responseContract.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();

function summarizeResponse(response, hiddenValues) {
  const responseText = response.text ?? response.body.toString();
  return {
    status: response.status,
    leakedValues: hiddenValues.filter((value) => responseText.includes(value)),
  };
}

it('has a case for every operation in openapi.json', () => {
  const operationIds = OPERATIONS.map((operation) => operation.operationId);

  expect(Object.keys(CASES_BY_OPERATION_ID).sort()).toEqual(operationIds.sort());
});

describe.each(OPERATION_CASES)('$operationId', (operation) => {
  let team;
  let request;

  beforeEach(async () => {
    team = await createTeam(server);
    request = {
      caller: team.owner,
      privateValues: [],
      branchValues: [],
      ...(await operation.buildRequest(team)),
    };
  });

  const sendRequest = (client) => sendOperationRequest(client, operation, request);

  it('succeeds for the intended caller', async () => {
    const response = await sendRequest(request.caller.client);

    expect(response.ok, response.text).toBe(true);
  });

  if (operation.access === 'public') return;

  it('returns 401 when signed out', async () => {
    const response = await sendRequest(server.anonymousClient);

    expect(response.status).toBe(401);
  });

  if (operation.access === 'user') return;

  it.each(['pending', 'removed'])('returns 403 for a %s Owner', async (status) => {
    const caller = await createMember(team, { role: 'owner' });
    await server.db.update(memberships).set({ status }).where(eq(memberships.id, caller.id));

    const response = await sendRequest(caller.client);

    expect(response).toMatchObject({ status: 403, body: { code: 'membership_inactive' } });
  });

  it(`returns ${operation.otherOrganisation} for another organisation's Owner`, async () => {
    const otherTeam = await createTeam(server);

    const response = await sendRequest(otherTeam.owner.client);

    const hiddenValues = [...request.privateValues, ...request.branchValues, team.branch.id, team.staff.id];
    expect(summarizeResponse(response, hiddenValues)).toEqual({
      status: operation.otherOrganisation,
      leakedValues: [],
    });
  });

  it(`returns ${operation.otherBranch} for a Manager of another branch`, async () => {
    const otherBranch = await createBranch(team, { name: 'Other Branch' });
    const caller = await createMember(team, { role: 'manager', branchIds: [otherBranch.id] });

    const response = await sendRequest(caller.client);

    const hiddenValues = [...request.privateValues, ...request.branchValues];
    expect(summarizeResponse(response, hiddenValues)).toEqual({
      status: operation.otherBranch,
      leakedValues: [],
    });
  });

  const roleCases = operation.permissions.map((missing) => [
    missing,
    PERMISSIONS.filter((permission) => permission !== missing),
  ]);

  it.each(roleCases.length > 0 ? roleCases : [['any flag', []]])(
    `returns ${operation.withoutPermission} for a colleague without %s`,
    async (_missing, permissions) => {
      const caller = await createMember(team, { permissions });

      const response = await sendRequest(caller.client);

      expect(summarizeResponse(response, request.privateValues)).toEqual({
        status: operation.withoutPermission,
        leakedValues: [],
      });
    },
  );
});
