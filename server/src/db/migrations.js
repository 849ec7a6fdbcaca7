import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { createJobLogger } from '../lib/logger.js';
import { createDatabase } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 7_682_001;

/** Applies pending migrations. The advisory lock serialises processes that start together. */
export async function runMigrations(pool, logger) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runJobQueueMigrations({ pgPool: pool, logger: createJobLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
