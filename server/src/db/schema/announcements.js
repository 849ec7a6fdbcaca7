import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';

export const announcements = pgTable(
  'announcements',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    // Null for the whole organisation.
    branchId: uuid().references(() => branches.id),
    authorId: defineMembershipIdColumn().notNull(),
    body: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index('announcements_by_organisation').on(table.orgId, table.createdAt, table.id)],
);

/** One row for each member that an announcement was sent to. */
export const announcementReads = pgTable(
  'announcement_reads',
  {
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    membershipId: defineMembershipIdColumn().notNull(),
    readAt: defineInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.announcementId, table.membershipId] }),
    index('announcement_reads_unread')
      .on(table.membershipId)
      .where(sql`read_at is null`),
  ],
);
