import { sql } from 'drizzle-orm';
import { check, date, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn } from '../columns.js';
import { branches, defineOrgIdColumn } from './organisations.js';

export const patterns = pgTable(
  'patterns',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    name: text().notNull(),
    weekCount: integer().notNull(),
    // The Monday of a week that takes the items with `weekIndex` 0.
    anchorWeekStart: date().notNull(),
    // `[{ weekIndex, weekday, start, end, breakMin, label, membershipId }]`, with local `HH:mm` times.
    items: jsonb().notNull(),
  },
  (table) => [
    uniqueIndex('patterns_unique_name').on(table.branchId, sql`lower(name)`),
    check('patterns_week_count', sql`week_count between 1 and 8`),
    check('patterns_anchor_on_monday', sql`extract(isodow from anchor_week_start) = 1`),
  ],
);
