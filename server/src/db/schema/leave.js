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
    proposedHalfStart: boolean().notNull().default(false),
    proposedHalfEnd: boolean().notNull().default(false),
    proposedDays: defineDecimalColumn(),
    note: text().notNull().default(''),
    // The approver's reason for declining, or for proposing other dates.
    reason: text().notNull().default(''),
    deciderId: defineMembershipIdColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index('leave_requests_by_member').on(table.membershipId, table.endDate),
    index('leave_requests_pending')
      .on(table.orgId, table.startDate)
      .where(sql`status = 'pending'`),
    check('leave_requests_date_order', sql`end_date >= start_date and proposed_end >= proposed_start`),
    check('leave_requests_single_date_flags', sql`not (half_start and half_end and start_date = end_date)`),
    check(
      'leave_requests_complete_proposal',
      sql`status <> 'proposed' or num_nulls(proposed_start, proposed_end, proposed_days) = 0`,
    ),
  ],
);

/**
 * One row for each date of a request that is charged more than 0 days; for a proposed request, each proposed
 * date. The rows count only while the request is pending, proposed or approved.
 */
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

export const leaveAdjustments = pgTable(
  'leave_adjustments',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    // The adjustment belongs to the leave year that contains this date.
    date: date().notNull(),
    days: defineDecimalColumn().notNull(),
    reason: text().notNull(),
    authorId: defineMembershipIdColumn().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index('leave_adjustments_by_member').on(table.membershipId, table.date)],
);
