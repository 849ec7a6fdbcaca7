import { and, eq, inArray, sql } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { leaveCharges, leaveRequests } from '../../db/schema/leave.js';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../lib/errors.js';
import { requireViewPermission } from '../../lib/permissions.js';
import { ACTIVE_STATUSES } from './leaveStatuses.js';

const selectActiveRequests = defineStatement('select_active_leave_requests', (db) =>
  db
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.membershipId, sql.placeholder('membershipId')),
        inArray(leaveRequests.status, ACTIVE_STATUSES),
        sql`coalesce(${leaveRequests.proposedStart}, ${leaveRequests.startDate}) <= ${sql.placeholder('endDate')}`,
        sql`coalesce(${leaveRequests.proposedEnd}, ${leaveRequests.endDate}) >= ${sql.placeholder('startDate')}`,
      ),
    )
    .orderBy(leaveRequests.startDate),
);

/** Returns a `request` that `actor` may see, with its `member`. */
export async function getLeaveRequest(context, actor, requestId) {
  const [row] = await context.db
    .select({ request: leaveRequests, member: memberships })
    .from(leaveRequests)
    .innerJoin(memberships, eq(memberships.id, leaveRequests.membershipId))
    .where(and(eq(leaveRequests.id, requestId), eq(leaveRequests.orgId, actor.orgId)));
  if (!row) throw createNotFoundError('leave request');
  requireViewPermission(actor, 'leave.approve', row.member);
  return row;
}

/** Takes the membership lock, which serialises all changes to the member's leave, and rereads the request. */
export async function lockLeaveRequest(tx, actor, requestId) {
  const { member } = await getLeaveRequest(tx, actor, requestId);
  await lockMemberships(tx, [member.id]);
  return getLeaveRequest(tx, actor, requestId);
}

/** Lists the member's pending, proposed and approved requests that reserve a date of an inclusive range. */
export function listActiveRequests(context, membershipId, { startDate, endDate }) {
  return selectActiveRequests(context, { membershipId, startDate, endDate });
}

export function listStoredCharges(context, requestIds) {
  return context.db
    .select()
    .from(leaveCharges)
    .where(inArray(leaveCharges.leaveRequestId, requestIds))
    .orderBy(leaveCharges.date);
}
