import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { selectMembersWithRoles } from './memberLookup.js';
import { compareByName, summarizeMember } from './memberResponses.js';

const selectBranchMembers = defineStatement('select_directory_members', (db) =>
  selectMembersWithRoles(db).where(
    and(
      eq(memberships.orgId, sql.placeholder('orgId')),
      sql`${memberships.branchIds} && ${sql.placeholder('branchIds')}`,
      // A declined applicant has no `removedAt`, and is not former staff.
      or(ne(memberships.status, 'removed'), isNotNull(memberships.removedAt)),
    ),
  ),
);

/** Lists the members of the actor's branches. Pending and former ones need access to their profile. */
export async function listMembers(context, actor) {
  const members = await selectBranchMembers(context, {
    orgId: actor.orgId,
    branchIds: actor.accessibleBranchIds,
  });
  return members
    .map((member) => summarizeMember(actor, member))
    .filter((member) => member.status === 'active' || member.canOpenProfile)
    .sort(compareByName);
}
