import { and, eq, inArray } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { leaveRequests } from '../../db/schema/leave.js';
import { UNDECIDED_STATUSES } from './leaveStatuses.js';
import { recountUndecidedLeave } from './leaveStorage.js';

/** Locks each member who has an undecided request, and recounts it under `organisation.holidayRegion`. */
export async function recountOrganisationLeave(tx, organisation) {
  const rows = await tx.db
    .selectDistinct({ membershipId: leaveRequests.membershipId })
    .from(leaveRequests)
    .where(and(eq(leaveRequests.orgId, organisation.id), inArray(leaveRequests.status, UNDECIDED_STATUSES)));
  const membershipIds = rows.map(({ membershipId }) => membershipId);
  await lockMemberships(tx, membershipIds);
  await recountUndecidedLeave(tx, organisation, membershipIds);
}
