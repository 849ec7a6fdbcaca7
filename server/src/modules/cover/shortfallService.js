import { inArray } from 'drizzle-orm';
import { shifts } from '../../db/schema/rota.js';
import { addDays } from '../../lib/dates.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { getBranch } from '../branches/branchLookup.js';
import { loadBranchCovers } from './coverLookup.js';
import { formatShortfall, isNewShortfall, listShortfalls } from './shortfalls.js';

function describeShortfall({ ruleId, ...shortfall }) {
  return { ...shortfall, message: formatShortfall(shortfall) };
}

export async function listWeekShortfalls(context, actor, branchId, weekStart) {
  await getBranch(context, actor, branchId);
  requireBranchPermission(actor, 'rota.edit', [branchId]);
  const covers = await loadBranchCovers(context, actor.organisation, {
    branchIds: [branchId],
    fromDate: weekStart,
    toDate: addDays(weekStart, 6),
  });
  return covers.flatMap(listShortfalls).map(describeShortfall);
}

function applyReassignments(coverShifts, reassignments) {
  return coverShifts.map((coverShift) => {
    const reassignment = reassignments.find(({ shift }) => shift.id === coverShift.id);
    if (!reassignment) return coverShift;
    const { member } = reassignment;
    return { ...coverShift, isCovering: member !== null, assigneeRoleLabels: member?.roleLabels ?? [] };
  });
}

/**
 * Lists the shortfalls that `reassignments` would create or deepen.
 *
 * @param {object} change
 * @param {{ shift: object, member: object | null }[]} change.reassignments A null `member` opens the shift.
 * @param {boolean} [change.isPublishedCopy]
 * @returns {Promise<{ branchId: string, date: string, message: string }[]>}
 */
export async function listReassignmentShortfalls(context, organisation, { reassignments, isPublishedCopy }) {
  if (reassignments.length === 0) return [];
  const dates = reassignments.map(({ shift }) => shift.date).sort();
  // A shortfall that touches a shift can start on the day before or after the shift does.
  const covers = await loadBranchCovers(context, organisation, {
    branchIds: reassignments.map(({ shift }) => shift.branchId),
    fromDate: addDays(dates[0], -1),
    toDate: addDays(dates.at(-1), 1),
    isPublishedCopy,
  });

  return covers.flatMap((cover) => {
    const previousShortfalls = listShortfalls(cover);
    return listShortfalls({ ...cover, shifts: applyReassignments(cover.shifts, reassignments) })
      .filter((shortfall) => isNewShortfall(shortfall, previousShortfalls))
      .map((shortfall) => ({
        branchId: cover.branch.id,
        date: shortfall.date,
        message: formatShortfall(shortfall),
      }));
  });
}

/** Lists the shortfalls that opening the given shifts would create in the working copy. */
export async function listNewShortfalls(context, organisation, { removedShiftIds }) {
  const removedShifts = await context.db
    .select({ id: shifts.id, branchId: shifts.branchId, date: shifts.date })
    .from(shifts)
    .where(inArray(shifts.id, removedShiftIds));
  return listReassignmentShortfalls(context, organisation, {
    reassignments: removedShifts.map((shift) => ({ shift, member: null })),
  });
}
