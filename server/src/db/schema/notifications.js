import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';

export const notifications = pgTable(
  'notifications',
  {
    id: defineIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    // The app's deep link to the item, such as `/shifts/<id>`.
    path: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
    readAt: defineInstantColumn(),
  },
  (table) => [index('notifications_by_member').on(table.membershipId, table.createdAt, table.id)],
);
