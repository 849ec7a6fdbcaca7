import { randomUUID } from 'node:crypto';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { createPool } from '../../src/db/connection.js';
import { runMigrations } from '../../src/db/migrations.js';
import { createLogger } from '../../src/lib/logger.js';

const generateDatabaseName = () => `rotaloom_test_${randomUUID().replaceAll('-', '')}`;

/** Creates the migrated database that test files clone, and returns the function that drops it. */
export async function createTemplateDatabase() {
  const templateName = generateDatabaseName();
  await ensureDatabase(templateName);

  const logger = createLogger('silent');
  const pool = createPool(buildDatabaseUrl(templateName), logger);
  await runMigrations(pool, logger);
  await pool.end();

  // Worker processes inherit the variable.
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}

/** Returns the name of a new, migrated, empty database. */
export async function cloneTemplateDatabase() {
  const databaseName = generateDatabaseName();
  await ensureDatabase(databaseName, process.env.TEST_TEMPLATE_DATABASE);
  return databaseName;
}
