// Branch queries that other modules share.
import { and, eq, sql } from 'drizzle-orm';
import { branches } from '../../db/schema/organisations.js';
import { defineStatement } from '../../db/statements.js';
import { createForbiddenError, createNotFoundError } from '../../lib/errors.js';

const selectBranches = defineStatement('select_branches', (db) =>
  db
    .select()
    .from(branches)
    .where(eq(branches.orgId, sql.placeholder('orgId')))
    .orderBy(branches.name),
);

const selectBranch = defineStatement('select_branch', (db) =>
  db
    .select()
    .from(branches)
    .where(and(eq(branches.id, sql.placeholder('branchId')), eq(branches.orgId, sql.placeholder('orgId')))),
);

/** Lists the organisation's branches by name, archived ones included. */
export function listBranches(context, orgId) {
  return selectBranches(context, { orgId });
}

/** Throws 404 when the branch is not in the actor's organisation. */
export async function getBranch(context, actor, branchId) {
  const [branch] = await selectBranch(context, { branchId, orgId: actor.orgId });
  if (!branch) throw createNotFoundError('branch');
  return branch;
}

/** Resolves an optional branch filter. Without `branchId` it selects all the actor's branches. */
export async function resolveBranchIds(context, actor, branchId) {
  if (!branchId) return actor.accessibleBranchIds;
  if (actor.accessibleBranchIds.includes(branchId)) return [branchId];
  await getBranch(context, actor, branchId);
  throw createForbiddenError("That isn't one of your branches.");
}
