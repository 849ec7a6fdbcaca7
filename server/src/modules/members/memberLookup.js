// Membership queries that other modules share.
import { and, arrayOverlaps, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { roles } from '../../db/schema/organisations.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../lib/errors.js';
import { hasBranchPermission } from '../../lib/permissions.js';

const selectMemberships = defineStatement('select_memberships', (db) =>
  db
    .select()
    .from(memberships)
    .where(
      and(
        sql`${memberships.id} = any(${sql.placeholder('membershipIds')})`,
        eq(memberships.orgId, sql.placeholder('orgId')),
      ),
    ),
);

const selectPermissionHolders = defineStatement('select_permission_holders', (db) =>
  db
    .select({ id: memberships.id, branchIds: memberships.branchIds, permissions: roles.permissions })
    .from(memberships)
    .innerJoin(roles, and(eq(roles.id, memberships.roleId), eq(roles.orgId, memberships.orgId)))
    .where(
      and(
        eq(memberships.orgId, sql.placeholder('orgId')),
        eq(memberships.status, 'active'),
        sql`${sql.placeholder('permission')} = any(${roles.permissions})`,
      ),
    ),
);

/** Lists membership rows in any status. Null ids and ids from another organisation are left out. */
export function listMembersByIds(context, orgId, membershipIds) {
  return selectMemberships(context, { orgId, membershipIds });
}

/** Returns the membership row in any status. Throws 404 when it is not in the actor's organisation. */
export async function getMember(context, actor, membershipId) {
  const [member] = await listMembersByIds(context, actor.orgId, [membershipId]);
  if (!member) throw createNotFoundError('person');
  return member;
}

/** Starts a query for membership rows, each with its `role` row. */
export function selectMembersWithRoles(db) {
  return db
    .select({ ...getTableColumns(memberships), role: roles })
    .from(memberships)
    .innerJoin(roles, and(eq(roles.id, memberships.roleId), eq(roles.orgId, memberships.orgId)));
}

/** `getMember`, with the member's `role` row. */
export async function getMemberWithRole(context, orgId, membershipId) {
  const [member] = await selectMembersWithRoles(context.db).where(
    and(eq(memberships.id, membershipId), eq(memberships.orgId, orgId)),
  );
  if (!member) throw createNotFoundError('person');
  return member;
}

/** Lists the active members who have an account, at any of `branchIds` or, when it is null, at any branch. */
export async function listAccountHolderIds(context, orgId, branchIds) {
  const rows = await context.db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.orgId, orgId),
        eq(memberships.status, 'active'),
        isNotNull(memberships.userId),
        branchIds ? arrayOverlaps(memberships.branchIds, branchIds) : undefined,
      ),
    );
  return rows.map(({ id }) => id);
}

/** Lists the active members other than `actor` who hold `permission` at any of `branchIds`. */
export async function listPermissionHolderIds(context, actor, permission, branchIds) {
  const holders = await selectPermissionHolders(context, { orgId: actor.orgId, permission });
  return holders
    .filter(
      (holder) => holder.id !== actor.membershipId && hasBranchPermission(holder, permission, branchIds),
    )
    .map((holder) => holder.id);
}
