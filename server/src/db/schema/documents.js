import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineFileIdColumn } from './files.js';
import { defineMembershipIdColumn } from './memberships.js';

export const documents = pgTable(
  'documents',
  {
    id: defineIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    title: text().notNull(),
    fileId: defineFileIdColumn(),
    uploadedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    unique('documents_unique_file').on(table.fileId),
    index('documents_by_member').on(table.membershipId),
  ],
);
