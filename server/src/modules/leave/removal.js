import { and, eq, inArray } from 'drizzle-orm';
import { leaveRequests } from '../../db/schema/leave.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { UNDECIDED_STATUSES } from './leaveStatuses.js';

/** Cancels the undecided requests of a member who is being removed. The caller holds the membership lock. */
export async function cancelPendingLeave(tx, member) {
  await tx.db
    .update(leaveRequests)
    .set({ status: 'cancelled' })
    .where(and(eq(leaveRequests.membershipId, member.id), inArray(leaveRequests.status, UNDECIDED_STATUSES)));
  broadcastToManagers(tx, member.orgId, ['absences']);
}
