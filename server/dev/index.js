// Development entry: creates and migrates the database, seeds the demo team once, and prints the test logins.
import { readConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { runMigrations } from '../src/db/migrations.js';
import { organisations } from '../src/db/schema/organisations.js';
import { startJobRunner } from '../src/jobs/jobRunner.js';
import { SCHEDULED_JOBS } from '../src/jobs/scheduledJobs.js';
import { createLogger } from '../src/lib/logger.js';
import { startServer } from '../src/server.js';
import { DEVELOPMENT_DATABASE_URL, ensureDatabase } from './databases.js';
import { createFakePushSender } from './fakePushSender.js';
import { seedDemoData } from './seed/index.js';
import { TEST_LOGINS } from './testLogins.js';

const config = readConfig({
  JWT_SECRET: 'development-secret-that-is-not-for-production',
  CORS_ORIGINS: 'http://localhost:8081,http://127.0.0.1:8081',
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
});

const { host, pathname } = new URL(config.databaseUrl);
try {
  await ensureDatabase(pathname.slice(1));
} catch (error) {
  console.error(
    `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}

const logger = createLogger(config.logLevel);
const context = await createContext({ config, logger });
await runMigrations(context.pool, logger);
if ((await context.db.$count(organisations)) === 0) await seedDemoData(context);

const { port } = await startServer(context);
context.pushSender = createFakePushSender(context.socketServer);
startJobRunner(context, SCHEDULED_JOBS);

console.log(`API listening on http://localhost:${port}\nTest logins (password: ${TEST_LOGINS.password})`);
for (const { email, description } of Object.values(TEST_LOGINS.accounts)) {
  console.log(`  ${email.padEnd(30)} ${description}`);
}
