import { sql } from 'drizzle-orm';
import { check, date, index, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';
import { timeEntries } from './timeEntries.js';

export const amendmentStatusEnum = pgEnum('amendment_status', ['pending', 'approved', 'rejected']);

export const amendments = pgTable(
  'amendments',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    // Null for a request to add a missing entry.
    timeEntryId: uuid().references(() => timeEntries.id),
    // The local date of `proposedIn`.
    date: date().notNull(),
    proposedIn: defineInstantColumn().notNull(),
    proposedOut: defineInstantColumn().notNull(),
    proposedBreaks: jsonb().notNull().default([]),
    // The entry's `StoredTimes` when the request was decided.
    previousTimes: jsonb(),
    reason: text().notNull(),
    status: amendmentStatusEnum().notNull().default('pending'),
    createdAt: defineInstantColumn().notNull(),
    deciderId: defineMembershipIdColumn(),
    decidedAt: defineInstantColumn(),
    rejectionReason: text().notNull().default(''),
  },
  (table) => [
    uniqueIndex('amendments_one_pending')
      .on(table.timeEntryId)
      .where(sql`status = 'pending'`),
    index('amendments_pending_by_branch')
      .on(table.branchId, table.date)
      .where(sql`status = 'pending'`),
    index('amendments_by_member').on(table.membershipId, table.date),
    check('amendments_time_order', sql`proposed_out > proposed_in`),
  ],
);
