import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';
import { canManageMember, canOpenProfile } from './memberAccess.js';
import { selectMembersWithRoles } from './memberLookup.js';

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

const nameCollator = new Intl.Collator('en-GB');

/** Orders by name. The database's collation depends on how it was created, so it is not used. */
export const compareByName = (first, second) => nameCollator.compare(first.name, second.name);

/** Converts a member with its `role` to `memberSummarySchema`. */
export function summarizeMember(actor, member) {
  const { id, name, status, branchIds, roleLabels } = member;
  return {
    id,
    name,
    status,
    branchIds,
    roleLabels,
    roleName: member.role.name,
    hasAccount: member.userId !== null,
    canOpenProfile: canOpenProfile(actor, member),
    canAdmit: status === 'pending' && canManageMember(actor, member),
  };
}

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
