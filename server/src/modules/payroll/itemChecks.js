// The leave requests and expenses that need a decision before a period is paid.
import { and, eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { expenses } from '../../db/schema/expenses.js';
import { leaveCharges, leaveRequests } from '../../db/schema/leave.js';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { UNDECIDED_STATUSES } from '../leave/leaveStatuses.js';
import { isListedMember } from '../payRules/entryLookup.js';
import { findHomeBranchId } from './payrollItems.js';
import { isInRange } from './timeChecks.js';

// Undecided requests, and the approved requests of leavers.
const selectLeaveRequests = defineStatement('select_payroll_leave_checks', (db) => {
  const { id, membershipId, status } = leaveRequests;
  const isLeaver = and(ne(memberships.status, 'active'), isNotNull(memberships.removedAt));
  return db
    .select({
      id,
      membershipId,
      status,
      removedAt: memberships.removedAt,
      date: sql`min(${leaveCharges.date})`,
      lastDate: sql`max(${leaveCharges.date})`,
    })
    .from(leaveRequests)
    .innerJoin(leaveCharges, eq(leaveCharges.leaveRequestId, id))
    .innerJoin(memberships, eq(memberships.id, membershipId))
    .where(
      and(
        isListedMember(leaveRequests),
        isInRange(leaveCharges),
        or(inArray(status, UNDECIDED_STATUSES), and(eq(status, 'approved'), isLeaver)),
      ),
    )
    .groupBy(id, memberships.id);
});

const selectPendingExpenses = defineStatement('select_payroll_expense_checks', (db) => {
  const { id, membershipId, date, status } = expenses;
  return db
    .select({ id, membershipId, date, kind: sql`'pendingExpense'` })
    .from(expenses)
    .where(and(isListedMember(expenses), isInRange(expenses), eq(status, 'pending')));
});

/** Lists undecided leave and expenses, and approved leave that is dated after its member's removal. */
export async function listItemChecks(
  context,
  { organisation, members, branchIds, fromDate, toDate },
  branches,
) {
  const homeMembers = members.filter((member) => branchIds.includes(findHomeBranchId(member, branches)));
  const values = { membershipIds: homeMembers.map(({ id }) => id), fromDate, toDate };
  const isAfterRemoval = ({ lastDate, removedAt }) =>
    lastDate > toLocalDate(removedAt, organisation.timezone);

  const leaveChecks = (await selectLeaveRequests(context, values))
    .filter((request) => request.status !== 'approved' || isAfterRemoval(request))
    .map((request) => ({
      ...request,
      kind: request.status === 'approved' ? 'leaveAfterRemoval' : 'pendingLeave',
    }));
  return [...leaveChecks, ...(await selectPendingExpenses(context, values))];
}
