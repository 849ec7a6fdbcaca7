import { and, eq, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '../../db/pagination.js';
import { expenses } from '../../db/schema/expenses.js';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { getFirstName } from '../../lib/formatting.js';
import { canDecideForMember, hasPermission } from '../../lib/permissions.js';
import { formatAmount, formatCategory, getExpensePath } from './expenseMessages.js';

const selectPendingExpenses = defineStatement('select_pending_expenses', (db) =>
  db
    .select({
      id: expenses.id,
      date: expenses.date,
      amount: expenses.amount,
      currency: expenses.currency,
      category: expenses.category,
      member: { id: memberships.id, name: memberships.name, branchIds: memberships.branchIds },
    })
    .from(expenses)
    .innerJoin(memberships, eq(memberships.id, expenses.membershipId))
    .where(
      and(
        eq(expenses.orgId, sql.placeholder('orgId')),
        // A literal lets the generic plan use the partial index.
        sql`${expenses.status} = 'pending'`,
        sql`${memberships.branchIds} && ${sql.placeholder('branchIds')}`,
      ),
    )
    .orderBy(expenses.createdAt)
    .limit(PAGE_SIZE),
);

function buildActionItem(expense) {
  return {
    kind: 'expense',
    id: expense.id,
    title: `Expense · ${formatAmount(expense)}`,
    detail: `${getFirstName(expense.member.name)} · ${formatCategory(expense)}`,
    memberName: expense.member.name,
    date: expense.date,
    path: getExpensePath(expense),
    canApprove: true,
  };
}

/** Lists the pending expenses that `actor` can decide, oldest first. */
export async function listExpenseActions(context, actor, branchIds) {
  if (!hasPermission(actor, 'expense.approve')) return [];
  const pendingExpenses = await selectPendingExpenses(context, { orgId: actor.orgId, branchIds });
  return pendingExpenses
    .filter(({ member }) => canDecideForMember(actor, 'expense.approve', member))
    .map(buildActionItem);
}
