import { json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    membershipId: defineMembershipIdColumn().notNull(),
    key: uuid().notNull(),
    result: json(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.key] })],
);
