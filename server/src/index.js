import { readConfig } from './config.js';
import { createContext } from './context.js';
import { runMigrations } from './db/migrations.js';
import { createLogger } from './lib/logger.js';
import { startServer } from './server.js';

const config = readConfig(process.env);
const logger = createLogger(config.logLevel);
const context = await createContext({ config, logger });

await runMigrations(context.pool, logger);
const { port, stopServer } = await startServer(context);
logger.info({ port }, 'Server listening');

async function shutDownProcess(signal) {
  logger.info({ signal }, 'Server stopping');
  await stopServer();
  await context.pool.end();
}

process.once('SIGTERM', shutDownProcess);
process.once('SIGINT', shutDownProcess);
