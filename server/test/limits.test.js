// The upload, announcement and report limits, and the attempt limits for an account, are tested with their modules.
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { rateLimits } from '../src/db/schema/auth.js';
import { createTask } from './factories/tasks.js';
import { createTeam } from './factories/teams.js';
import { createSignedInUser, createUser, USER_PASSWORD } from './factories/users.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();
const proxiedServer = await setUpServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
const team = await createTeam(server);

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_ACCOUNT_FAILURES = 10;
const MAX_ADDRESS_FAILURES = 200;
const CLIENT_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

const buildUnknownEmail = () => `${randomUUID()}@example.com`;

function postForwarded({ url }, forwardedFor, path, body) {
  return supertest(url).post(path).set('X-Forwarded-For', forwardedFor).send(body);
}

function postSignIn(targetServer, forwardedFor, email = buildUnknownEmail()) {
  return postForwarded(targetServer, forwardedFor, '/auth/login', { email, password: USER_PASSWORD });
}

function postUnknownResetCode(targetServer, forwardedFor) {
  const body = { email: buildUnknownEmail(), code: '00000000', password: USER_PASSWORD };
  return postForwarded(targetServer, forwardedFor, '/auth/reset-password', body);
}

async function postUnknownJoinCode(targetServer, forwardedFor) {
  const { tokens } = await createSignedInUser(targetServer);
  const request = postForwarded(targetServer, forwardedFor, '/join-codes/redeem', { code: '00000000' });
  return request.auth(tokens.accessToken, { type: 'bearer' });
}

/** Calls `sendRequest` in sequence, and returns the last result. */
async function repeatRequest(requestCount, sendRequest) {
  for (let index = 1; index < requestCount; index += 1) await sendRequest();
  return sendRequest();
}

beforeEach(() => Promise.all([server, proxiedServer].map(({ db }) => db.delete(rateLimits))));

describe('JSON body size', () => {
  function postPaddedBody(byteCount) {
    const body = { refreshToken: '', padding: '' };
    const padding = 'a'.repeat(byteCount - JSON.stringify(body).length);
    return server.anonymousClient.post('/auth/logout', { ...body, padding });
  }

  it('accepts 1 MB', async () => {
    expect((await postPaddedBody(MAX_BODY_BYTES)).status).toBe(204);
  });

  it('returns 413 with the limit for one more byte', async () => {
    expect(await postPaddedBody(MAX_BODY_BYTES + 1)).toMatchObject({
      status: 413,
      body: { code: 'body_too_large', message: expect.stringContaining('1 MB') },
    });
  });
});

const postLeave = (overrides) =>
  team.staff.client.post('/leave', { startDate: '2027-02-01', endDate: '2027-02-01', ...overrides });

describe.each([
  {
    subject: 'name length',
    sendValue: (length) => team.owner.client.post('/branches', { name: 'a'.repeat(length) }),
    maxValue: 120,
    excessiveValue: 121,
    expectedErrors: { name: 'Use 120 characters or fewer.' },
  },
  {
    subject: 'note length',
    sendValue: (length) => postLeave({ note: 'a'.repeat(length) }),
    maxValue: 2000,
    excessiveValue: 2001,
    expectedErrors: { note: 'Use 2,000 characters or fewer.' },
  },
  {
    subject: 'leave date range',
    sendValue: (endDate) => postLeave({ startDate: '2027-03-01', endDate }),
    maxValue: '2028-04-03',
    excessiveValue: '2028-04-04',
    expectedErrors: { endDate: 'Choose 400 days or fewer.' },
  },
])('$subject', ({ sendValue, maxValue, excessiveValue, expectedErrors }) => {
  it('accepts the maximum', async () => {
    expect((await sendValue(maxValue)).status).toBe(201);
  });

  it('returns 400 with the limit above the maximum', async () => {
    expect(await sendValue(excessiveValue)).toMatchObject({
      status: 400,
      body: { fieldErrors: expectedErrors },
    });
  });
});

describe('page size', () => {
  it('returns 100 of 101 rows, and the last row for the cursor', async () => {
    await repeatRequest(101, () => createTask(team));

    const { body: firstPage } = await team.staff.client.get('/tasks');
    const { body: lastPage } = await team.staff.client.get('/tasks', { cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(100);
    expect(lastPage).toMatchObject({ items: [{}], nextCursor: null });
  });

  it('returns 400 for a malformed cursor', async () => {
    expect((await team.staff.client.get('/tasks', { cursor: '101' })).status).toBe(400);
  });
});

describe('failed attempts from one address', () => {
  it.each([
    ['sign-ins', postSignIn],
    ['join codes', postUnknownJoinCode],
    ['reset codes', postUnknownResetCode],
  ])(
    'returns 429 with the limit after 200 failed %s for different accounts',
    async (_description, postAttempt) => {
      const sendAttempt = () => postAttempt(proxiedServer, CLIENT_ADDRESS);

      const lastAllowedResponse = await repeatRequest(MAX_ADDRESS_FAILURES, sendAttempt);

      expect(lastAllowedResponse.status).toBeOneOf([401, 404]);
      expect(await sendAttempt()).toMatchObject({
        status: 429,
        body: { message: expect.stringContaining('200 in 15 minutes') },
      });
    },
  );

  it("does not count a blocked address's attempts against the account", async () => {
    const { email } = await createUser(proxiedServer);
    await repeatRequest(MAX_ADDRESS_FAILURES, () => postSignIn(proxiedServer, CLIENT_ADDRESS));

    await repeatRequest(MAX_ACCOUNT_FAILURES, () => postSignIn(proxiedServer, CLIENT_ADDRESS, email));

    expect((await postSignIn(proxiedServer, OTHER_ADDRESS, email)).status).toBe(200);
  });
});

describe('TRUSTED_PROXY_COUNT', () => {
  it.each([
    ['ignores X-Forwarded-For by default', server, OTHER_ADDRESS, 429],
    ['counts each client address separately behind a proxy', proxiedServer, OTHER_ADDRESS, 404],
    [
      'ignores an address that the client prepends',
      proxiedServer,
      `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`,
      429,
    ],
  ])('%s', async (_description, targetServer, forwardedFor, expectedStatus) => {
    await repeatRequest(MAX_ADDRESS_FAILURES, () => postUnknownResetCode(targetServer, CLIENT_ADDRESS));

    expect((await postUnknownResetCode(targetServer, forwardedFor)).status).toBe(expectedStatus);
  });
});
