import { and, between, eq, sql } from 'drizzle-orm';
import { publishedShifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { createForbiddenError } from '../../lib/errors.js';
import { getBranch } from '../branches/branchLookup.js';

const selectNearbyShifts = defineStatement('select_nearby_published_shifts', (db) =>
  db
    .select()
    .from(publishedShifts)
    .where(
      and(
        eq(publishedShifts.membershipId, sql.placeholder('membershipId')),
        between(
          publishedShifts.date,
          sql`${sql.placeholder('date')}::date - 1`,
          sql`${sql.placeholder('date')}::date + ${sql.placeholder('dayCount')}::int`,
        ),
      ),
    )
    .orderBy(publishedShifts.start),
);

/** Lists the member's published shifts from the day before `date` to `dayCount` days after it, in time order. */
export function listNearbyShifts(context, membershipId, date, dayCount = 1) {
  return selectNearbyShifts(context, { membershipId, date, dayCount });
}

/** Returns a branch where `actor` may record their own time: one they can open, or that of one of `shifts`. */
export async function getWorkableBranch(context, actor, branchId, shifts) {
  const branch = await getBranch(context, actor, branchId);
  if (!actor.accessibleBranchIds.includes(branchId) && !shifts.some((shift) => shift.branchId === branchId)) {
    throw createForbiddenError("You don't work at that branch.");
  }
  return branch;
}
