import { canDecideForMember } from '../../lib/permissions.js';
import { toLocalDate } from '../../lib/timeZones.js';

/** Converts a row from `expenseLookup.js` to `expenseSchema`. */
export function describeExpense(actor, { orgId, receiptFileId, deciderId, decidedAt, member, ...expense }) {
  const isPending = expense.status === 'pending';
  return {
    ...expense,
    memberName: member.name,
    createdDate: toLocalDate(expense.createdAt, actor.organisation.timezone),
    canApprove: isPending && canDecideForMember(actor, 'expense.approve', member),
    canWithdraw: isPending && member.id === actor.membershipId,
  };
}
