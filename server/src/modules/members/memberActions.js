import { and, eq, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '../../db/pagination.js';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { canManageMember, canManageStaff } from './memberAccess.js';
import { selectMembersWithRoles } from './memberLookup.js';

const selectJoinRequests = defineStatement('select_join_requests', (db) =>
  selectMembersWithRoles(db)
    .where(
      and(
        eq(memberships.orgId, sql.placeholder('orgId')),
        eq(memberships.status, 'pending'),
        sql`${memberships.branchIds} && ${sql.placeholder('branchIds')}`,
      ),
    )
    .orderBy(memberships.createdAt, memberships.id)
    .limit(PAGE_SIZE),
);

/** Lists the Action Centre items for the pending members whom `actor` can admit. */
export async function listJoinRequestActions(context, actor, branchIds) {
  if (!canManageStaff(actor, branchIds)) return [];
  const applicants = await selectJoinRequests(context, { orgId: actor.orgId, branchIds });
  return applicants
    .filter((member) => canManageMember(actor, member))
    .map((member) => ({
      kind: 'joinRequest',
      id: member.id,
      title: member.removedAt ? 'Request to rejoin' : 'Request to join',
      detail: `${member.name} · ${member.role.name}`,
      memberName: member.name,
      // Entering a join code selects the membership, so `selectedAt` also dates a request to rejoin.
      date: toLocalDate(member.selectedAt ?? member.createdAt, actor.organisation.timezone),
      path: `/members/${member.id}`,
      canApprove: true,
    }));
}
