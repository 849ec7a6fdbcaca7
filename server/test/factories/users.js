import { randomUUID } from 'node:crypto';
import { users } from '../../src/db/schema/users.js';
import { signAccessToken } from '../../src/modules/auth/accessTokens.js';
import { createAuthSession } from '../../src/modules/auth/authSessionService.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { createApiClient } from '../support/apiClient.js';
import { insertRow } from './rows.js';

export const USER_PASSWORD = randomUUID();
const passwordHash = await hashPassword(USER_PASSWORD);

export function createUser(server, overrides) {
  const createdAt = server.context.getCurrentTime();
  return insertRow(server, users, {
    name: 'Alex Morgan',
    email: `${randomUUID()}@example.com`,
    passwordHash,
    createdAt,
    ...overrides,
  });
}

/** Signs `userId` in on a new device. The client's access token stays valid when the test changes the time. */
export async function createUserSession(server, userId) {
  const { authSession, tokens } = await createAuthSession(server.context, userId);
  const client = createApiClient(server.url, () => signAccessToken(server.context, authSession.id));
  return { authSession, tokens, client };
}

/** Creates a signed-in user who has no membership. */
export async function createSignedInUser(server, overrides) {
  const user = await createUser(server, overrides);
  return { ...user, ...(await createUserSession(server, user.id)) };
}
