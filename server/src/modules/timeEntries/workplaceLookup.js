import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { branches } from '../../db/schema/organisations.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { createForbiddenError, createNotFoundError, createValidationError } from '../../lib/errors.js';
import { isNearbyShift } from './memberShiftLookup.js';
import { matchShift } from './shiftMatching.js';

// One row for each nearby shift with its branch, and one for the requested branch if it has no such shift.
const selectWorkplaces = defineStatement('select_workplaces', (db) => {
  const { id, lat, lng, radiusM, requireLocation } = branches;
  const { branchId, start, end } = publishedShifts;
  return db
    .select({
      branch: { id, lat, lng, radiusM, requireLocation },
      shift: { id: publishedShifts.id, branchId, start, end },
    })
    .from(branches)
    .leftJoin(publishedShifts, and(eq(branchId, id), isNearbyShift))
    .where(
      and(
        eq(branches.orgId, sql.placeholder('orgId')),
        or(eq(id, sql.placeholder('branchId')), isNotNull(publishedShifts.id)),
      ),
    )
    .orderBy(start);
});

/**
 * Returns the `branch` and any matching `shift` of the actor's own entry that starts at `clockIn` on `date`.
 * `branchId` defaults to the shift's branch, or else the actor's only one.
 */
export async function resolveWorkplace(context, actor, { clockIn, date, branchId }) {
  const { membershipId, orgId, branchIds } = actor;
  const fallbackBranchId = branchId ?? (branchIds.length === 1 ? branchIds[0] : null);
  const rows = await selectWorkplaces(context, {
    membershipId,
    orgId,
    date,
    dayCount: 1,
    branchId: fallbackBranchId,
  });
  const shift = matchShift(
    rows.flatMap((row) => row.shift ?? []),
    { clockIn, branchId },
  );
  if (!shift && !fallbackBranchId) throw createValidationError({ branchId: 'Choose a branch.' });

  const workplace = rows.find(({ branch }) => branch.id === (shift?.branchId ?? fallbackBranchId));
  if (!workplace) throw createNotFoundError('branch');
  if (!workplace.shift && !actor.accessibleBranchIds.includes(workplace.branch.id)) {
    throw createForbiddenError("You don't work at that branch.");
  }
  return { branch: workplace.branch, shift };
}
