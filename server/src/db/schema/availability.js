import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';

/** A daily window in which a member cannot work: either on `weekdays`, or from `startDate` to `endDate`. */
export const unavailablePeriods = pgTable(
  'unavailable_periods',
  {
    id: defineIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    // ISO weekdays (1 is Monday).
    weekdays: integer().array(),
    startDate: date(),
    endDate: date(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    note: text().notNull().default(''),
  },
  (table) => [
    index('unavailable_periods_by_member').on(table.membershipId),
    check('unavailable_periods_recurring_or_dated', sql`(weekdays is null) <> (start_date is null)`),
    check(
      'unavailable_periods_date_range',
      sql`(start_date is null) = (end_date is null) and end_date >= start_date`,
    ),
  ],
);
