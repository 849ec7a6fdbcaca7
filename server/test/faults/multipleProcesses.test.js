import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { notifyMembers } from '../../src/modules/notifications/notifyMembers.js';
import { buildMessage } from '../factories/notifications.js';
import { createApiClient } from '../support/apiClient.js';
import { startPushGateway } from '../support/pushGateway.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTeamAtRealTime, FAULTS, POLL_OPTIONS, startTeamProcess } from './faultInjection.js';

const startTwoProcesses = (team, environment) =>
  Promise.all([startTeamProcess(team, environment), startTeamProcess(team, environment)]);

/** Returns a function that writes through one process and lists the events received so far through the other. */
async function createRelayProbe(team, [writingProcess, listeningProcess]) {
  const socket = io(listeningProcess.url, {
    transports: ['websocket'],
    auth: { accessToken: await listeningProcess.getAccessToken(team.staff) },
  });
  onTestFinished(() => socket.disconnect());
  const events = [];
  socket.on('change', (event) => events.push(event));
  await once(socket, 'connect');

  return async () => {
    await writingProcess
      .createClient(team.owner)
      .put(`/branches/${team.branch.id}`, { name: 'Market Square' });
    return events;
  };
}

it('migrates an empty database when two processes start together', async () => {
  const databaseName = `rotaloom_test_${randomUUID()}`;
  await ensureDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const environment = { DATABASE_URL: buildDatabaseUrl(databaseName), JWT_SECRET: randomUUID() };

  const serverProcesses = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);
  onTestFinished(() => Promise.all(serverProcesses.map(({ stopProcess }) => stopProcess('SIGKILL'))));

  const responses = await Promise.all(serverProcesses.map(({ url }) => createApiClient(url).get('/health')));
  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
});

it('relays a change to a socket on another process', async () => {
  const team = await createTeamAtRealTime();

  const probeRelay = await createRelayProbe(team, await startTwoProcesses(team));

  await expect.poll(probeRelay, POLL_OPTIONS).toContainEqual({ topics: ['organisation'] });
});

it('resumes relaying after the database connections are terminated', async () => {
  const team = await createTeamAtRealTime();
  const serverProcesses = await startTwoProcesses(team);
  const probeRelay = await createRelayProbe(team, serverProcesses);

  await FAULTS['terminated database connections'](team, serverProcesses[0]);

  await expect.poll(probeRelay, POLL_OPTIONS).toContainEqual({ topics: ['organisation'] });
});

it('runs each job once', async () => {
  const team = await createTeamAtRealTime();
  const { context } = team.server;
  const gateway = await startPushGateway();
  await startTwoProcesses(team, { PUSH_GATEWAY_URL: gateway.url });
  await team.staff.client.put('/device', { pushToken: 'push-token-1', platform: 'ios' });
  const titles = Array.from({ length: 20 }, (_, index) => `Message ${index}`);

  for (const title of titles) await notifyMembers(context, [buildMessage(team.staff, { title })]);
  await expect
    .poll(async () => (await context.pool.query('select from graphile_worker.jobs')).rowCount, POLL_OPTIONS)
    .toBe(0);

  expect(
    gateway.batches
      .flat()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(titles.sort());
});
