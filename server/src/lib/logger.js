import { DrizzleQueryError } from 'drizzle-orm';
import { Logger as JobLogger } from 'graphile-worker';
import pg from 'pg';
import pino from 'pino';

/** Drizzle's message and stack, and PostgreSQL's message and detail, can contain bound values. */
function serializeError(error) {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...serializeError(error.cause) };
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    return { type: 'DatabaseError', code, table, column, constraint, routine };
  }
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Adapts `logger` to graphile-worker, whose informational messages are logged at debug level. */
export function createJobLogger(logger) {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };
  return new JobLogger(() => (level, message) => logger[pinoLevels[level]](message));
}
