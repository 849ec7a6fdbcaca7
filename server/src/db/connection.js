import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection failed');

  // An `error` event without a listener terminates the process. The pool listens only on idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(poolOrClient) {
  return drizzle({ client: poolOrClient, casing: 'snake_case' });
}
