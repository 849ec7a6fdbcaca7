import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    fitNoteFileIds: uuid().array().notNull().default([]),
    fitNoteRequestedAt: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull(),
    // When a manager confirmed the return to work, which is the day after `endDate`.
    closedAt: defineInstantColumn(),
  },
  (table) => [
    index('sickness_episodes_by_member').on(table.membershipId, table.startDate),
    index('sickness_episodes_by_organisation').on(table.orgId, table.createdAt),
    index('sickness_episodes_open')
      .on(table.orgId)
      .where(sql`closed_at is null`),
    check('sickness_episodes_date_order', sql`end_date >= start_date`),
    check('sickness_episodes_closed_end_date', sql`closed_at is null or end_date is not null`),
  ],
);
