import { createConflictError, createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { listBranches } from '../branches/branchLookup.js';

/** Throws unless each of `branchIds` is an unarchived branch that `actor` can access. */
export async function requireAssignableBranches(context, actor, branchIds) {
  const branches = await listBranches(context, actor.orgId);
  for (const branchId of branchIds) {
    const branch = branches.find(({ id }) => id === branchId);
    if (!branch) throw createNotFoundError('branch');
    if (!actor.accessibleBranchIds.includes(branchId)) throw createForbiddenError();
    if (branch.archivedAt) throw createConflictError('branch_archived', `${branch.name} is archived.`);
  }
}
