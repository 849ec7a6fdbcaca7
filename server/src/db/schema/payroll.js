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
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineMembershipIdColumn } from './memberships.js';
import { branches, defineOrgIdColumn } from './organisations.js';
import { timeEntries } from './timeEntries.js';

/** One row for each time that a pay period was locked. A row is in force until `unlockedAt` is set. */
export const periodLocks = pgTable(
  'period_locks',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    currency: text().notNull(),
    lockedAt: defineInstantColumn().notNull(),
    lockedById: defineMembershipIdColumn().notNull(),
    unlockedAt: defineInstantColumn(),
    unlockedById: defineMembershipIdColumn(),
  },
  (table) => [
    uniqueIndex('period_locks_one_in_force')
      .on(table.orgId, table.startDate)
      .where(sql`unlocked_at is null`),
    index('period_locks_by_organisation').on(table.orgId, table.endDate),
    check('period_locks_date_order', sql`end_date >= start_date`),
    check('period_locks_complete_unlock', sql`(unlocked_at is null) = (unlocked_by_id is null)`),
  ],
);

function defineLockedRowColumns() {
  return {
    lockId: uuid()
      .notNull()
      .references(() => periodLocks.id),
    membershipId: defineMembershipIdColumn().notNull(),
    branchId: uuid()
      .notNull()
      .references(() => branches.id),
    date: date().notNull(),
    // Null when the contract on `date` had no hourly rate.
    ratePence: integer(),
  };
}

/** The figures of each time entry that a locked period paid. The primary key means that it is paid once. */
export const lockedEntries = pgTable(
  'locked_entries',
  {
    timeEntryId: uuid()
      .primaryKey()
      .references(() => timeEntries.id),
    ...defineLockedRowColumns(),
    // `date`, or the first day of the paying period for an entry that arrived after its own was locked.
    payDate: date().notNull(),
    workedMinutes: integer().notNull(),
    dailyOvertimeMinutes: integer().notNull(),
    weeklyOvertimeMinutes: integer().notNull(),
    // The overtime multiplier times 100.
    overtimePercent: integer().notNull(),
    isBankHoliday: boolean().notNull(),
  },
  (table) => [
    index('locked_entries_by_lock').on(table.lockId),
    index('locked_entries_by_member').on(table.membershipId, table.payDate, table.date),
  ],
);

export const payrollItemKindEnum = pgEnum('payroll_item_kind', [
  'annualLeave',
  'unpaidLeave',
  'otherLeave',
  'sickness',
  'expense',
]);

/** The leave days, sick days and expenses of a locked period. */
export const lockedItems = pgTable(
  'locked_items',
  {
    id: defineIdColumn(),
    ...defineLockedRowColumns(),
    kind: payrollItemKindEnum().notNull(),
    // The id of the leave request, sickness episode or expense.
    recordId: uuid().notNull(),
    // Days, or the amount of an expense in `currency`.
    quantity: defineDecimalColumn().notNull(),
    currency: text(),
  },
  (table) => [
    index('locked_items_by_lock').on(table.lockId),
    uniqueIndex('locked_items_paid_once').on(table.recordId, table.date),
  ],
);
