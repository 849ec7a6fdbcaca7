import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { users } from './users.js';

/** A user has one code at most. Using it deletes the row. */
export const resetCodes = pgTable('reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  // Argon2, because an 8-character code is short enough to recover from a fast hash.
  codeHash: text().notNull(),
  // Null when the server's operator issued the code.
  issuerId: defineMembershipIdColumn(),
  expiresAt: defineInstantColumn().notNull(),
});
