import { and, eq, gt, isNull } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { getBranch } from './branchLookup.js';

function createDuplicateNameError() {
  const message = 'You already have a branch with that name.';
  return createConflictError('branch_name_taken', message, { name: message });
}

/** Runs an insert or update of one branch, and returns the row. */
async function saveBranch(context, query) {
  const [branch] = await mapConstraintErrors(query.returning(), {
    branches_unique_name: createDuplicateNameError,
  });
  broadcastToOrganisation(context, branch.orgId, ['organisation']);
  return branch;
}

function setBranchValues(context, branch, values) {
  return saveBranch(context, context.db.update(branches).set(values).where(eq(branches.id, branch.id)));
}

async function hasFutureShifts(context, branchId) {
  const countFutureShifts = (table) =>
    context.db.$count(table, and(eq(table.branchId, branchId), gt(table.end, context.getCurrentTime())));
  return (await countFutureShifts(shifts)) + (await countFutureShifts(publishedShifts)) > 0;
}

export function createBranch(context, actor, values) {
  return saveBranch(context, context.db.insert(branches).values({ ...values, orgId: actor.orgId }));
}

export async function updateBranch(context, actor, branchId, values) {
  return setBranchValues(context, await getBranch(context, actor, branchId), values);
}

export async function setMinCover(context, actor, branchId, minCover) {
  const branch = await getBranch(context, actor, branchId);
  requireBranchPermission(actor, 'rota.edit', [branch.id]);
  return setBranchValues(context, branch, { minCover });
}

export function archiveBranch(context, actor, branchId) {
  return runTransaction(context, async (tx) => {
    const branch = await getBranch(tx, actor, branchId);
    // The row locks stop two concurrent requests from archiving the last two branches.
    const unarchivedBranches = await tx.db
      .select({ id: branches.id })
      .from(branches)
      .where(and(eq(branches.orgId, actor.orgId), isNull(branches.archivedAt)))
      .orderBy(branches.id)
      .for('no key update');

    if (unarchivedBranches.every(({ id }) => id === branch.id)) {
      throw createConflictError('last_branch', "You can't archive your only branch.");
    }
    if (await hasFutureShifts(tx, branch.id)) {
      throw createConflictError(
        'branch_has_shifts',
        `${branch.name} still has shifts to come. Delete them and publish the rota first.`,
      );
    }
    return setBranchValues(tx, branch, { archivedAt: tx.getCurrentTime() });
  });
}

export function restoreBranch(context, actor, branchId) {
  return updateBranch(context, actor, branchId, { archivedAt: null });
}
