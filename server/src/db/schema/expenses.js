import { sql } from 'drizzle-orm';
import { check, date, index, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../columns.js';
import { defineFileIdColumn } from './files.js';
import { defineMembershipIdColumn } from './memberships.js';
import { defineOrgIdColumn } from './organisations.js';

export const expenseCategoryEnum = pgEnum('expense_category', [
  'travel',
  'meals',
  'supplies',
  'uniform',
  'training',
  'other',
]);
export const expenseStatusEnum = pgEnum('expense_status', ['pending', 'approved', 'rejected']);

export const expenses = pgTable(
  'expenses',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    membershipId: defineMembershipIdColumn().notNull(),
    date: date().notNull(),
    amount: defineDecimalColumn().notNull(),
    currency: text().notNull(),
    category: expenseCategoryEnum().notNull(),
    note: text().notNull().default(''),
    receiptFileId: defineFileIdColumn(),
    status: expenseStatusEnum().notNull().default('pending'),
    reason: text(),
    // Selects the pay period that repays an approved expense: `date`, or else the approval date.
    payDate: date(),
    createdAt: defineInstantColumn().notNull(),
    deciderId: defineMembershipIdColumn(),
    decidedAt: defineInstantColumn(),
  },
  (table) => [
    unique('expenses_unique_receipt').on(table.receiptFileId),
    index('expenses_by_member').on(table.membershipId, table.createdAt, table.id),
    index('expenses_by_organisation').on(table.orgId, table.createdAt, table.id),
    index('expenses_by_pay_date').on(table.orgId, table.payDate),
    index('expenses_pending')
      .on(table.orgId)
      .where(sql`status = 'pending'`),
    check('expenses_positive_amount', sql`amount > 0`),
    check('expenses_pay_date_when_approved', sql`(status = 'approved') = (pay_date is not null)`),
    check('expenses_reason_when_rejected', sql`(status = 'rejected') = (reason is not null)`),
  ],
);
