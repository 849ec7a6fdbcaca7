import { and, eq, sql } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { defineStatement } from '../../db/statements.js';

const selectAssignableMembers = defineStatement('select_assignable_members', (db) =>
  db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.orgId, sql.placeholder('orgId')),
        eq(memberships.status, 'active'),
        sql`${memberships.branchIds} && ${sql.placeholder('branchIds')}`,
      ),
    ),
);

/** Lists the ids of the active members who work at any of `branchIds`. */
export async function listBranchMemberIds(context, orgId, branchIds) {
  const members = await selectAssignableMembers(context, { orgId, branchIds });
  return members.map(({ id }) => id);
}
