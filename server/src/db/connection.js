import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// JIT compilation takes longer than any query here. The default `random_page_cost` of 4 models a rotating disk,
// and makes the planner scan whole tables where an index is faster.
const SESSION_OPTIONS = '-c jit=off -c random_page_cost=1.1';

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS,
  });
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection failed');

  // An `error` event without a listener terminates the process. The pool listens only on idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(poolOrClient) {
  return drizzle({ client: poolOrClient, casing: 'snake_case' });
}
