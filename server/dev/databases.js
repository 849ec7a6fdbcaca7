// Creates and drops databases on the development PostgreSQL server, for the dev entry, tests and benchmark.
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/rotaloom_dev';

export function buildDatabaseUrl(databaseName) {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` as a copy of `templateName`, unless it exists. */
export async function ensureDatabase(databaseName, templateName = 'template0') {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount > 0) return;
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName) {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
