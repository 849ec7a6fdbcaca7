import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { defineOrgIdColumn } from './organisations.js';

export const sicknessEpisodes = pgTable(
  'sickness_episodes',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    startDate: date().notNull(),
    // The last sick day, inclusive. Null when the episode has no known end.
    endDate: date(),
    notes: text().notNull().default(''),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('sickness_episodes_by_member').on(table.membershipId, table.startDate),
    check('sickness_episodes_date_order', sql`end_date >= start_date`),
  ],
);
