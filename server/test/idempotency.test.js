import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { deleteExpiredIdempotencyKeys } from '../src/modules/idempotency/idempotencyKeys.js';
import { buildShiftBody } from './factories/shifts.js';
import { createTeam } from './factories/teams.js';
import { OPERATION_CASES, sendOperationRequest } from './support/operationCases.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
let team;
let headers;

beforeEach(async () => {
  team = await createTeam(server);
  headers = { 'Idempotency-Key': randomUUID() };
});

const acceptsKey = ({ parameters }) => parameters?.some(({ name }) => name === 'idempotency-key');

function postOpenShift(member, overrides) {
  return member.client.sendRequest('post', '/shifts', {
    headers,
    body: buildShiftBody(team, { membershipId: null, ...overrides }),
  });
}

it.each(OPERATION_CASES.filter(acceptsKey))(
  '$operationId gives two concurrent requests with one key the same result',
  async (operation) => {
    const request = { caller: team.owner, headers, ...(await operation.buildRequest(team)) };
    const sendRequest = () => sendOperationRequest(request.caller.client, operation, request);

    const [firstResponse, secondResponse] = await Promise.all([sendRequest(), sendRequest()]);

    expect(secondResponse).toMatchObject({ ok: true, body: firstResponse.body });
  },
);

it('does not store the key of a refused request', async () => {
  await postOpenShift(team.owner, { endTime: '09:00' });

  expect((await postOpenShift(team.owner)).body.rotaWeek.shifts).toHaveLength(1);
});

it("does not return another member's result", async () => {
  await postOpenShift(team.owner);

  expect((await postOpenShift(team.manager)).body.rotaWeek.shifts).toHaveLength(2);
});

it('writes again once the key has expired', async () => {
  await postOpenShift(team.owner);
  server.setCurrentTime('2027-01-13T09:42:00Z');
  await deleteExpiredIdempotencyKeys(server.context);

  expect((await postOpenShift(team.owner)).body.rotaWeek.shifts).toHaveLength(2);
});
