import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';
import { publishedShifts } from './rota.js';

export const coverRules = pgTable(
  'cover_rules',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    // The ISO weekdays (1 is Monday) on which the window starts.
    weekdays: integer().array().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    // Empty when a shift of any role counts.
    label: text().notNull().default(''),
    minCount: integer().notNull(),
  },
  (table) => [
    index('cover_rules_by_branch').on(table.branchId),
    check('cover_rules_positive_minimum', sql`min_count > 0`),
  ],
);

/** The recipients of an open shift from Find cover. They can claim it even from another branch. */
export const shiftOffers = pgTable(
  'shift_offers',
  {
    shiftId: uuid()
      .notNull()
      .references(() => publishedShifts.id, { onDelete: 'cascade' }),
    membershipId: defineMembershipIdColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shiftId, table.membershipId] }),
    index('shift_offers_by_member').on(table.membershipId),
  ],
);
