// Rota week queries that other modules share.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { defineBulkStatement } from '../../db/jsonStatements.js';
import { publishedShifts, rotaWeeks, shifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { createConflictError, createNotFoundError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { getBranch } from '../branches/branchLookup.js';
import { getShiftColumns } from '../shifts/shiftLookup.js';

const selectRotaWeek = defineStatement('select_rota_week', (db) =>
  db
    .select()
    .from(rotaWeeks)
    .where(
      and(
        eq(rotaWeeks.branchId, sql.placeholder('branchId')),
        eq(rotaWeeks.weekStart, sql.placeholder('weekStart')),
      ),
    ),
);

const defineWeekShiftsStatement = (name, table) =>
  defineBulkStatement(name, (db) =>
    db
      .select(getShiftColumns(table))
      .from(table)
      .where(eq(table.rotaWeekId, sql.placeholder('rotaWeekId')))
      .orderBy(table.start, table.id),
  );

const selectWorkingShifts = defineWeekShiftsStatement('select_working_week_shifts', shifts);
const selectPublishedShifts = defineWeekShiftsStatement('select_published_week_shifts', publishedShifts);

export async function findRotaWeek(context, branchId, weekStart) {
  const [rotaWeek] = await selectRotaWeek(context, { branchId, weekStart });
  return rotaWeek ?? null;
}

/** Returns the rota week, creating an empty draft on first use. */
export async function ensureRotaWeek(context, branch, weekStart) {
  const existingWeek = await findRotaWeek(context, branch.id, weekStart);
  if (existingWeek) return existingWeek;
  await context.db
    .insert(rotaWeeks)
    .values({ orgId: branch.orgId, branchId: branch.id, weekStart })
    .onConflictDoNothing();
  return findRotaWeek(context, branch.id, weekStart);
}

/** Returns a branch that `actor` can add shifts to. */
export async function getEditableBranch(context, actor, branchId) {
  const branch = await getBranch(context, actor, branchId);
  requireBranchPermission(actor, 'rota.edit', [branchId]);
  if (branch.archivedAt) throw createConflictError('branch_archived', `${branch.name} is archived.`);
  return branch;
}

export async function getEditableRotaWeek(context, actor, rotaWeekId) {
  const [rotaWeek] = await context.db
    .select()
    .from(rotaWeeks)
    .where(and(eq(rotaWeeks.id, rotaWeekId), eq(rotaWeeks.orgId, actor.orgId)));
  if (!rotaWeek) throw createNotFoundError('rota');
  requireBranchPermission(actor, 'rota.edit', [rotaWeek.branchId]);
  return rotaWeek;
}

/** Serialises changes to rota weeks. The lock order is rota weeks, then memberships, then shifts. */
export function lockRotaWeeks(tx, rotaWeekIds) {
  return tx.db
    .select()
    .from(rotaWeeks)
    .where(inArray(rotaWeeks.id, rotaWeekIds))
    .orderBy(rotaWeeks.id)
    .for('no key update');
}

export const listWorkingShifts = (context, rotaWeekId) => selectWorkingShifts(context, { rotaWeekId });

export const listPublishedShifts = (context, rotaWeekId) => selectPublishedShifts(context, { rotaWeekId });
