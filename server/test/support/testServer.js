import { buildDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { readConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { createLogger } from '../../src/lib/logger.js';
import { startServer } from '../../src/server.js';
import { createApiClient } from './apiClient.js';
import { cloneTemplateDatabase } from './templateDatabase.js';

/** Tuesday 12 January 2027, 09:41 in London. */
export const DEFAULT_TEST_TIME = '2027-01-12T09:41:00Z';

/** Creates a context on a new database, which `destroyContext` drops. */
export async function createTestContext({
  environment,
  logger = createLogger('error'),
  getCurrentTime,
} = {}) {
  const databaseName = await cloneTemplateDatabase();
  const config = readConfig({
    DATABASE_URL: buildDatabaseUrl(databaseName),
    JWT_SECRET: 'test-secret-of-at-least-32-characters',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const context = await createContext({ config, logger, getCurrentTime });

  async function destroyContext() {
    await context.pool.end();
    await dropDatabase(databaseName);
  }

  return { context, destroyContext };
}

/** Starts the real server on a new database, with a time that changes only through `setCurrentTime`. */
export async function startTestServer(options) {
  let currentTime = DEFAULT_TEST_TIME;
  const { context, destroyContext } = await createTestContext({
    ...options,
    getCurrentTime: () => new Date(currentTime),
  });
  const { port, stopServer } = await startServer(context);
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    context,
    db: context.db,
    anonymousClient: createApiClient(url),
    setCurrentTime(isoInstant) {
      currentTime = isoInstant;
    },
    async stopServer() {
      await stopServer();
      await destroyContext();
    },
  };
}
