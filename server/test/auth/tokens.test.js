import { beforeEach, describe, expect, it } from 'vitest';
import { createSignedInUser } from '../factories/users.js';
import { createApiClient } from '../support/apiClient.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let tokens;

beforeEach(async () => {
  ({ tokens } = await createSignedInUser(server));
});

const postRefresh = ({ refreshToken }) => server.anonymousClient.post('/auth/refresh', { refreshToken });
const getProfile = ({ accessToken }) => createApiClient(server.url, () => accessToken).get('/me');

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    server.setCurrentTime('2027-01-12T09:56:01Z');

    expect((await getProfile(tokens)).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a valid access token', async () => {
    server.setCurrentTime('2027-01-13T09:00:00Z');

    const { body: successor } = await postRefresh(tokens);

    expect((await getProfile(successor)).status).toBe(200);
  });

  it('accepts the same token again after a lost response', async () => {
    await postRefresh(tokens);

    expect((await postRefresh(tokens)).status).toBe(200);
  });

  it('revokes a token once its successor is used', async () => {
    const { body: successor } = await postRefresh(tokens);
    await postRefresh(successor);

    expect((await postRefresh(tokens)).status).toBe(401);
  });

  it('revokes the other successors once one is used', async () => {
    const { body: firstSuccessor } = await postRefresh(tokens);
    const { body: secondSuccessor } = await postRefresh(tokens);
    await postRefresh(firstSuccessor);

    expect((await postRefresh(secondSuccessor)).status).toBe(401);
  });

  it('returns 401 after 90 days without a refresh', async () => {
    server.setCurrentTime('2027-04-13T09:41:00Z');

    expect((await postRefresh(tokens)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  beforeEach(() => server.anonymousClient.post('/auth/logout', { refreshToken: tokens.refreshToken }));

  it('revokes the access token', async () => {
    expect((await getProfile(tokens)).status).toBe(401);
  });

  it('revokes the refresh token', async () => {
    expect((await postRefresh(tokens)).status).toBe(401);
  });
});
