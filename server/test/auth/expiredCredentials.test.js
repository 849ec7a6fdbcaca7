import { expect, it, onTestFinished } from 'vitest';
import { authSessions, rateLimits } from '../../src/db/schema/auth.js';
import { resetCodes } from '../../src/db/schema/passwordResets.js';
import { deleteExpiredCredentials } from '../../src/modules/auth/expiredCredentials.js';
import { issueOperatorResetCode } from '../../src/modules/passwordResets/resetCodeService.js';
import { insertRow } from '../factories/rows.js';
import { createSignedInUser } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';

it.each([
  ['2027-01-12T09:50:00Z', { rateLimits: 1, resetCodes: 1, authSessions: 1 }],
  ['2027-01-12T10:41:00Z', { rateLimits: 0, resetCodes: 0, authSessions: 1 }],
  ['2027-04-12T09:41:00Z', { rateLimits: 0, resetCodes: 0, authSessions: 0 }],
])('keeps only the rows that are unexpired at %s', async (currentTime, expectedCounts) => {
  const server = await startTestServer();
  onTestFinished(server.stopServer);
  const user = await createSignedInUser(server);
  await issueOperatorResetCode(server.context, user.email);
  await insertRow(server, rateLimits, { key: 'sign-in', expire: Date.parse('2027-01-12T09:56:00Z') });
  server.setCurrentTime(currentTime);

  await deleteExpiredCredentials(server.context);

  expect({
    rateLimits: await server.db.$count(rateLimits),
    resetCodes: await server.db.$count(resetCodes),
    authSessions: await server.db.$count(authSessions),
  }).toEqual(expectedCounts);
});
