import { and, arrayOverlaps, count, eq, getTableColumns, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { expenses } from '../../db/schema/expenses.js';
import { files } from '../../db/schema/files.js';
import { memberships } from '../../db/schema/memberships.js';
import { sumBy } from '../../lib/collections.js';
import { createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { hasPermission, requireViewPermission } from '../../lib/permissions.js';
import { fileColumns } from '../files/fileService.js';
import { describeExpense } from './expenseResponses.js';

const deciders = alias(memberships, 'deciders');

function selectExpenses(context, actor, condition) {
  return context.db
    .select({
      ...getTableColumns(expenses),
      member: { id: memberships.id, name: memberships.name, branchIds: memberships.branchIds },
      receipt: fileColumns,
      deciderName: deciders.name,
    })
    .from(expenses)
    .innerJoin(memberships, eq(memberships.id, expenses.membershipId))
    .innerJoin(files, eq(files.id, expenses.receiptFileId))
    .leftJoin(deciders, eq(deciders.id, expenses.deciderId))
    .where(and(eq(expenses.orgId, actor.orgId), condition));
}

function buildScopeCondition(actor, scope) {
  if (scope === 'own') return eq(expenses.membershipId, actor.membershipId);
  if (!hasPermission(actor, 'expense.approve')) throw createForbiddenError();
  return arrayOverlaps(memberships.branchIds, actor.accessibleBranchIds);
}

/** Returns the row with its `member`, `receipt` and `deciderName`. Throws 404 or 403 unless `actor` can see it. */
export async function getExpenseRow(context, actor, expenseId) {
  const [expense] = await selectExpenses(context, actor, eq(expenses.id, expenseId));
  if (!expense) throw createNotFoundError('expense');
  requireViewPermission(actor, 'expense.approve', expense.member);
  return expense;
}

export async function getExpense(context, actor, expenseId) {
  return describeExpense(actor, await getExpenseRow(context, actor, expenseId));
}

export async function listExpensePage(context, actor, { scope, status, cursor }) {
  const condition = and(
    buildScopeCondition(actor, scope),
    status && eq(expenses.status, status),
    isAfterCursor(expenses, cursor),
  );
  const { items, nextCursor } = await selectPage(selectExpenses(context, actor, condition), expenses);
  return { items: items.map((expense) => describeExpense(actor, expense)), nextCursor };
}

/** Amounts are summed by currency, because the organisation's currency can change. */
export async function getExpenseTotals(context, actor, scope) {
  const rows = await context.db
    .select({
      currency: expenses.currency,
      amount: sum(expenses.amount).mapWith(Number),
      expenseCount: count(),
    })
    .from(expenses)
    .innerJoin(memberships, eq(memberships.id, expenses.membershipId))
    .where(
      and(eq(expenses.orgId, actor.orgId), eq(expenses.status, 'pending'), buildScopeCondition(actor, scope)),
    )
    .groupBy(expenses.currency)
    .orderBy(expenses.currency);
  return {
    pendingCount: sumBy(rows, (row) => row.expenseCount),
    pendingAmounts: rows.map(({ currency, amount }) => ({ currency, amount })),
  };
}
