import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { signAccessToken } from '../../src/modules/auth/accessTokens.js';
import { createTeam } from '../factories/teams.js';
import { createApiClient } from '../support/apiClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

// Identifies the connections of the processes under test in pg_stat_activity.
const APPLICATION_NAME = 'process_under_test';
const PROCESS_CONNECTIONS = `pg_stat_activity where datname = current_database() and application_name = '${APPLICATION_NAME}'`;

export const POLL_OPTIONS = { timeout: 45_000, interval: 100 };

/** Creates a team on its own database at the real time, which production processes use. */
export async function createTeamAtRealTime() {
  const server = await startTestServer();
  onTestFinished(server.stopServer);
  server.setCurrentTime(new Date().toISOString());
  return createTeam(server);
}

/** Starts a production process on the team's database. */
export async function startTeamProcess({ server: { context } }, environment) {
  const serverProcess = await startServerProcess({
    DATABASE_URL: context.config.databaseUrl,
    JWT_SECRET: context.config.jwtSecret,
    PGAPPNAME: APPLICATION_NAME,
    ...environment,
  });
  onTestFinished(() => serverProcess.stopProcess('SIGKILL'));

  const getAccessToken = (member) => signAccessToken(context, member.authSession.id);
  const createClient = (member) => createApiClient(serverProcess.url, () => getAccessToken(member));
  return { ...serverProcess, environment, getAccessToken, createClient };
}

/** Locks `tableName` against writes, which pauses a request at that point of its transaction. */
export async function blockWrites({ server: { context } }, tableName) {
  const client = await context.pool.connect();
  await client.query(`begin; lock table ${pg.escapeIdentifier(tableName)} in share mode`);
  const countBlockedConnections = async () =>
    (await context.pool.query(`select from ${PROCESS_CONNECTIONS} and wait_event_type = 'Lock'`)).rowCount;

  return {
    waitUntilBlocked: async () => {
      await expect.poll(countBlockedConnections, POLL_OPTIONS).toBeGreaterThan(0);
    },
    unblockWrites: () => client.release(true),
  };
}

/** Each function injects its fault, and resolves to a process that accepts requests again. */
export const FAULTS = {
  async 'a killed process'(team, serverProcess) {
    await serverProcess.stopProcess('SIGKILL');
    return startTeamProcess(team, serverProcess.environment);
  },
  async 'terminated database connections'(team, serverProcess) {
    await team.server.context.pool.query(
      `select pg_terminate_backend(pid, 5000) from ${PROCESS_CONNECTIONS}`,
    );
    const getHealthStatus = async () => (await createApiClient(serverProcess.url).get('/health')).status;
    await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200);
    return serverProcess;
  },
};

/** Injects a fault while `sendRequest` waits to write to `tableName`, and returns the recovered process. */
export async function interruptRequest({ team, serverProcess, injectFault, tableName, sendRequest }) {
  const { waitUntilBlocked, unblockWrites } = await blockWrites(team, tableName);
  const interruptedRequest = Promise.allSettled([sendRequest(serverProcess)]);
  await waitUntilBlocked();
  const recoveredProcess = await injectFault(team, serverProcess);
  unblockWrites();
  await interruptedRequest;
  return recoveredProcess;
}
