import { and, eq, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '../../db/pagination.js';
import { leaveRequests } from '../../db/schema/leave.js';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { groupBy } from '../../lib/collections.js';
import { hasPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { listAbsentMembers } from '../absences/branchAbsences.js';
import { loadBalances } from './balanceLookup.js';
import { listColleagueAbsences, summarizeColleagueAbsences } from './colleagueAbsences.js';
import { describeBalanceEffect, formatLeaveRange, LEAVE_TYPE_LABELS } from './leaveMessages.js';
import { listLeaveYears } from './leaveYears.js';

const selectPendingRequests = defineStatement('select_pending_leave_requests', (db) =>
  db
    .select({
      request: leaveRequests,
      member: { id: memberships.id, name: memberships.name, branchIds: memberships.branchIds },
    })
    .from(leaveRequests)
    .innerJoin(memberships, eq(memberships.id, leaveRequests.membershipId))
    .where(
      and(
        eq(leaveRequests.orgId, sql.placeholder('orgId')),
        sql`${leaveRequests.status} = 'pending'`,
        sql`${memberships.branchIds} && ${sql.placeholder('branchIds')}`,
        sql`${memberships.id} is distinct from ${sql.placeholder('excludedMembershipId')}`,
      ),
    )
    .orderBy(leaveRequests.startDate, leaveRequests.id)
    .limit(PAGE_SIZE),
);

/** Lists the pending requests that `actor` can decide as Action Centre items, soonest first. */
export async function listLeaveActions(context, actor, branchIds) {
  if (!hasPermission(actor, 'leave.approve')) return [];
  const { organisation } = actor;
  const excludedMembershipId = actor.isOwner ? null : actor.membershipId;
  const rows = await selectPendingRequests(context, { orgId: actor.orgId, branchIds, excludedMembershipId });
  if (rows.length === 0) return [];

  const requests = rows.map(({ request }) => request);
  const balances = await loadBalances(
    context,
    requests.flatMap(({ id, membershipId, startDate, endDate }) =>
      listLeaveYears(organisation, { startDate, endDate }).map((leaveYear) => ({
        requestId: id,
        membershipId,
        leaveYear,
      })),
    ),
  );
  const absentMembers = await listAbsentMembers(context, actor, {
    branchIds: actor.accessibleBranchIds,
    fromDate: requests[0].startDate,
    toDate: requests
      .map(({ endDate }) => endDate)
      .sort()
      .at(-1),
  });
  const balancesByRequest = groupBy(balances, (balance) => balance.requestId);
  const today = getToday(context, organisation);

  return rows.map(({ request, member }) => {
    const balanceEffect = describeBalanceEffect(request.type, balancesByRequest.get(request.id), today);
    const colleagueAbsences = listColleagueAbsences(absentMembers, member, request);
    return {
      kind: 'leave',
      id: request.id,
      title: member.name,
      detail: `${LEAVE_TYPE_LABELS[request.type]} · ${formatLeaveRange(request)}`,
      memberName: member.name,
      date: request.startDate,
      path: `/leave/requests/${request.id}`,
      canApprove: true,
      days: request.days,
      summary: `${balanceEffect.message} ${summarizeColleagueAbsences(colleagueAbsences, request)}`,
    };
  });
}
