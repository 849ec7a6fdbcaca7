import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineOrgIdColumn, roles } from './organisations.js';
import { users } from './users.js';

export const membershipStatusEnum = pgEnum('membership_status', ['pending', 'active', 'removed']);

export const memberships = pgTable(
  'memberships',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    // Null for staff without an account, and after account deletion.
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    roleId: uuid()
      .notNull()
      .references(() => roles.id),
    branchIds: uuid().array().notNull(),
    status: membershipStatusEnum().notNull(),
    name: text().notNull(),
    email: text(),
    phone: text(),
    payrollNumber: text(),
    dateOfBirth: date(),
    // The shift labels that this member can work.
    roleLabels: text().array().notNull().default([]),
    createdAt: defineInstantColumn().notNull(),
    // When a login was first linked. It outlives the account, so the membership cannot be linked again.
    linkedAt: defineInstantColumn(),
    // When the user last switched to this membership. Sign-in selects the most recent one.
    selectedAt: defineInstantColumn(),
    removedAt: defineInstantColumn(),
    // Set during a request to rejoin, when `branchIds` holds the branch of the join code.
    formerBranchIds: uuid().array(),
  },
  (table) => [
    unique('memberships_unique_user').on(table.userId, table.orgId),
    uniqueIndex('memberships_unique_payroll_number').on(table.orgId, sql`lower(payroll_number)`),
    index('memberships_by_role').on(table.roleId),
    index('memberships_by_organisation').on(table.orgId),
  ],
);

export const defineMembershipIdColumn = () => uuid().references(() => memberships.id);

/** One row for each version of a member's contract. */
export const contracts = pgTable(
  'contracts',
  {
    id: defineIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    startDate: date().notNull(),
    hoursPerWeek: defineDecimalColumn().notNull(),
    annualLeaveDays: defineDecimalColumn().notNull(),
    hourlyRate: defineDecimalColumn(),
    // ISO weekdays (1 is Monday).
    workingWeekdays: integer().array().notNull().default([1, 2, 3, 4, 5]),
    worksBankHolidays: boolean().notNull().default(false),
  },
  (table) => [
    unique('contracts_unique_start_date').on(table.membershipId, table.startDate),
    check('contracts_non_negative', sql`hours_per_week >= 0 and annual_leave_days >= 0 and hourly_rate >= 0`),
  ],
);
