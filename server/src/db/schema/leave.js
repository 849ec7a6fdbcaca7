import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { defineOrgIdColumn } from './organisations.js';

export const leaveTypeEnum = pgEnum('leave_type', ['annual', 'unpaid', 'other']);
export const leaveStatusEnum = pgEnum('leave_status', [
  'pending',
  'approved',
  'declined',
  'proposed',
  'cancelled',
]);

export const leaveRequests = pgTable(
  'leave_requests',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    type: leaveTypeEnum().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    halfStart: boolean().notNull().default(false),
    halfEnd: boolean().notNull().default(false),
    days: defineDecimalColumn().notNull(),
    status: leaveStatusEnum().notNull(),
    proposedStart: date(),
    proposedEnd: date(),
    note: text().notNull().default(''),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('leave_requests_by_member').on(table.membershipId, table.endDate),
    check('leave_requests_date_order', sql`end_date >= start_date`),
  ],
);

/** One row for each date of a request that is charged more than 0 days. */
export const leaveCharges = pgTable(
  'leave_charges',
  {
    leaveRequestId: uuid()
      .notNull()
      .references(() => leaveRequests.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    chargedDays: defineDecimalColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.leaveRequestId, table.date] })],
);
