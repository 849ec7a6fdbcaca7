import { expect, it, onTestFinished } from 'vitest';
import { seedDemoData } from '../dev/seed/index.js';
import { TEST_LOGINS } from '../dev/testLogins.js';
import { startTestServer } from './support/testServer.js';

it.each([
  ['a weekday morning', '2027-01-12T09:41:00Z'],
  ['the first minutes of a Monday and a month', '2027-03-01T00:05:00Z'],
  ['a Sunday night after a clock change', '2027-10-31T23:50:00Z'],
  ['Christmas Day', '2027-12-25T13:00:00Z'],
])('seeds a working test login on %s', async (_description, currentTime) => {
  const server = await startTestServer();
  onTestFinished(server.stopServer);
  server.setCurrentTime(currentTime);
  await seedDemoData(server.context);

  const response = await server.anonymousClient.post('/auth/login', {
    email: TEST_LOGINS.accounts.owner.email,
    password: TEST_LOGINS.password,
  });

  expect(response.body.profile.branches).toHaveLength(2);
});
