import { readConfig } from './config.js';
import { createContext } from './context.js';
import { runMigrations } from './db/migrations.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { SCHEDULED_JOBS } from './jobs/scheduledJobs.js';
import { createLogger } from './lib/logger.js';
import { createGatewayPushSender } from './modules/notifications/gatewayPushSender.js';
import { startServer } from './server.js';

const config = readConfig(process.env);
const logger = createLogger(config.logLevel);
const pushSender = config.pushGatewayUrl ? createGatewayPushSender(config, logger) : null;
const context = await createContext({ config, logger, pushSender });

await runMigrations(context.pool, logger);
const { port, stopServer } = await startServer(context);
const stopJobRunner = startJobRunner(context, SCHEDULED_JOBS);
logger.info({ port, isPushEnabled: pushSender !== null }, 'Server listening');

async function shutDownProcess(signal) {
  logger.info({ signal }, 'Server stopping');
  await Promise.all([stopServer(), stopJobRunner()]);
  await context.pool.end();
}

process.once('SIGTERM', shutDownProcess);
process.once('SIGINT', shutDownProcess);
