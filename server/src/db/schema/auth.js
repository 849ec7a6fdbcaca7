import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { memberships } from './memberships.js';
import { users } from './users.js';

/** One row for each signed-in device. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: defineIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    membershipId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    // Each refresh extends it.
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [index('auth_sessions_by_user').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    // The hash of the token that was exchanged for this one.
    predecessorHash: text(),
  },
  (table) => [index('refresh_tokens_by_session').on(table.authSessionId)],
);

/** rate-limiter-flexible inserts by column position, so the order is fixed. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
