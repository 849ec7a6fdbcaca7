import { and, eq } from 'drizzle-orm';
import { expenses } from '../../db/schema/expenses.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError, createValidationError } from '../../lib/errors.js';
import { requireDecisionPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { attachFile, deleteFile } from '../files/fileService.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { listPeriodLocksForShare } from '../payroll/periodLocks.js';
import { getExpense, getExpenseRow } from './expenseLookup.js';
import { buildDecisionMessage, buildSubmissionMessage } from './expenseMessages.js';
import { getPayDate } from './payDate.js';

/** Runs an update or delete `query` on a pending expense. Of two concurrent calls, the second throws 409. */
async function changePendingExpense(tx, expense, query) {
  const { rowCount } = await query.where(and(eq(expenses.id, expense.id), eq(expenses.status, 'pending')));
  if (rowCount === 0)
    throw createConflictError('expense_not_pending', 'This expense has already been decided or withdrawn.');
  broadcastToManagers(tx, expense.orgId, ['expenses'], [expense.membershipId]);
}

async function getDecidableExpense(tx, actor, expenseId) {
  const expense = await getExpenseRow(tx, actor, expenseId);
  requireDecisionPermission(actor, 'expense.approve', expense.member);
  return expense;
}

async function recordDecision(tx, actor, expense, decision) {
  const values = { ...decision, deciderId: actor.membershipId, decidedAt: tx.getCurrentTime() };
  await changePendingExpense(tx, expense, tx.db.update(expenses).set(values));

  const decidedExpense = await getExpense(tx, actor, expense.id);
  if (expense.membershipId !== actor.membershipId)
    await notifyMembers(tx, [buildDecisionMessage(decidedExpense)]);
  return decidedExpense;
}

export function submitExpense(context, actor, values) {
  if (values.date > getToday(context, actor.organisation))
    throw createValidationError({ date: 'Choose today or an earlier date.' });

  return runTransaction(context, async (tx) => {
    const { membershipId, orgId } = actor;
    await attachFile(tx, actor, values.receiptFileId, { kind: 'receipt', membershipId });
    const [{ id }] = await tx.db
      .insert(expenses)
      .values({
        ...values,
        orgId,
        membershipId,
        currency: actor.organisation.currency,
        createdAt: tx.getCurrentTime(),
      })
      .returning({ id: expenses.id });

    const expense = await getExpense(tx, actor, id);
    const approverIds = await listPermissionHolderIds(tx, actor, 'expense.approve', actor.branchIds);
    await notifyMembers(
      tx,
      approverIds.map((approverId) => buildSubmissionMessage(expense, approverId)),
    );
    broadcastToManagers(tx, orgId, ['expenses'], [membershipId]);
    return expense;
  });
}

export function approveExpense(context, actor, expenseId) {
  return runTransaction(context, async (tx) => {
    const expense = await getDecidableExpense(tx, actor, expenseId);
    const payDate = getPayDate(expense.date, {
      periodRule: actor.organisation.payPeriod,
      locks: await listPeriodLocksForShare(tx, actor.orgId),
      today: getToday(tx, actor.organisation),
    });
    return recordDecision(tx, actor, expense, { status: 'approved', payDate });
  });
}

export function rejectExpense(context, actor, expenseId, reason) {
  return runTransaction(context, async (tx) => {
    const expense = await getDecidableExpense(tx, actor, expenseId);
    return recordDecision(tx, actor, expense, { status: 'rejected', reason });
  });
}

export function withdrawExpense(context, actor, expenseId) {
  return runTransaction(context, async (tx) => {
    const expense = await getExpenseRow(tx, actor, expenseId);
    if (expense.membershipId !== actor.membershipId)
      throw createForbiddenError('Only the person who claimed an expense can withdraw it.');
    await changePendingExpense(tx, expense, tx.db.delete(expenses));
    await deleteFile(tx, expense.receiptFileId);
  });
}
