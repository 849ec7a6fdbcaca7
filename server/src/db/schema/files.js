import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineBinaryColumn, defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { defineOrgIdColumn } from './organisations.js';

export const fileKindEnum = pgEnum('file_kind', ['receipt', 'fitNote', 'document']);

export const files = pgTable(
  'files',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    uploaderId: defineMembershipIdColumn().notNull(),
    // The kind of record that owns the file, and the member whom that record is about. Null until attached.
    kind: fileKindEnum(),
    membershipId: defineMembershipIdColumn(),
    name: text().notNull(),
    contentType: text().notNull(),
    content: defineBinaryColumn().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('files_unattached')
      .on(table.uploaderId)
      .where(sql`kind is null`),
    check('files_complete_attachment', sql`(kind is null) = (membership_id is null)`),
  ],
);

export const defineFileIdColumn = () =>
  uuid()
    .notNull()
    .references(() => files.id);
