import { and, eq, sql } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { patterns } from '../../db/schema/patterns.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createNotFoundError, createValidationError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { listMembersByIds } from '../members/memberLookup.js';
import { addDraftShifts } from '../rota/fillService.js';
import { getEditableBranch, getEditableRotaWeek, listWorkingShifts } from '../rota/rotaWeekLookup.js';
import { convertShiftToItem, expandPattern } from './patternItems.js';
import { findItemErrors } from './patternValidation.js';

const MAX_BRANCH_PATTERN_COUNT = 100;
// Bounds the time for which one request holds the locks of its weeks and members.
const MAX_APPLIED_SHIFT_COUNT = 10_000;

const SUMMARY_COLUMNS = {
  id: patterns.id,
  branchId: patterns.branchId,
  name: patterns.name,
  weekCount: patterns.weekCount,
  anchorWeekStart: patterns.anchorWeekStart,
  itemCount: sql`jsonb_array_length(${patterns.items})`,
};

const listAssigneeIds = (items) => [...new Set(items.map((item) => item.membershipId))].filter(Boolean);

function createDuplicateNameError() {
  const message = 'This branch already has a pattern with that name.';
  return createConflictError('pattern_name_taken', message, { name: message });
}

async function getEditablePattern(context, actor, patternId) {
  const [pattern] = await context.db
    .select()
    .from(patterns)
    .where(and(eq(patterns.id, patternId), eq(patterns.orgId, actor.orgId)));
  if (!pattern) throw createNotFoundError('pattern');
  requireBranchPermission(actor, 'rota.edit', [pattern.branchId]);
  return pattern;
}

/** A member named in `storedItems` can stay in the pattern after leaving the actor's branches. */
async function requireValidItems(context, actor, values, storedItems = []) {
  const itemErrors = findItemErrors(values);
  if (itemErrors) throw createValidationError(itemErrors);

  const storedIds = listAssigneeIds(storedItems);
  const addedIds = listAssigneeIds(values.items).filter((id) => !storedIds.includes(id));
  const addedMembers = await listMembersByIds(context, actor.orgId, addedIds);
  if (addedMembers.length < addedIds.length) throw createNotFoundError('person');
  for (const member of addedMembers) requireBranchPermission(actor, 'rota.edit', member.branchIds);
}

/** Runs an insert, update or delete of one pattern, and returns its summary. */
async function writePattern(context, actor, query) {
  const [summary] = await mapConstraintErrors(query.returning(SUMMARY_COLUMNS), {
    patterns_unique_name: createDuplicateNameError,
  });
  if (!summary) throw createNotFoundError('pattern');
  broadcastToManagers(context, actor.orgId, ['patterns']);
  return summary;
}

async function insertPattern(context, actor, values) {
  const patternCount = await context.db.$count(patterns, eq(patterns.branchId, values.branchId));
  if (patternCount >= MAX_BRANCH_PATTERN_COUNT) {
    throw createConflictError(
      'too_many_patterns',
      `A branch can have ${MAX_BRANCH_PATTERN_COUNT} patterns. Delete one first.`,
    );
  }
  return writePattern(context, actor, context.db.insert(patterns).values({ ...values, orgId: actor.orgId }));
}

export async function listPatterns(context, actor, branchId) {
  await getEditableBranch(context, actor, branchId);
  return context.db
    .select(SUMMARY_COLUMNS)
    .from(patterns)
    .where(eq(patterns.branchId, branchId))
    .orderBy(sql`lower(${patterns.name})`);
}

export async function getPattern(context, actor, patternId) {
  const { orgId, ...pattern } = await getEditablePattern(context, actor, patternId);
  const members = await listMembersByIds(context, orgId, listAssigneeIds(pattern.items));
  return { ...pattern, members: members.map(({ id, name }) => ({ id, name })) };
}

export async function createPattern(context, actor, values) {
  await getEditableBranch(context, actor, values.branchId);
  await requireValidItems(context, actor, values);
  return insertPattern(context, actor, values);
}

export async function saveWeekAsPattern(context, actor, rotaWeekId, name) {
  const { branchId, weekStart } = await getEditableRotaWeek(context, actor, rotaWeekId);
  const items = (await listWorkingShifts(context, rotaWeekId)).map(convertShiftToItem);
  if (items.length === 0) throw createConflictError('week_empty', 'This week has no shifts to save.');
  return insertPattern(context, actor, { branchId, name, weekCount: 1, anchorWeekStart: weekStart, items });
}

export async function updatePattern(context, actor, patternId, values) {
  const pattern = await getEditablePattern(context, actor, patternId);
  await requireValidItems(context, actor, values, pattern.items);
  return writePattern(
    context,
    actor,
    context.db.update(patterns).set(values).where(eq(patterns.id, patternId)),
  );
}

export async function deletePattern(context, actor, patternId) {
  await getEditablePattern(context, actor, patternId);
  await writePattern(context, actor, context.db.delete(patterns).where(eq(patterns.id, patternId)));
}

/** @param {{ weekStart: string, weekCount: number }} range */
export function applyPattern(context, actor, patternId, range) {
  return runTransaction(context, async (tx) => {
    const pattern = await getEditablePattern(tx, actor, patternId);
    const branch = await getEditableBranch(tx, actor, pattern.branchId);
    const items = expandPattern(pattern, range);
    if (items.length === 0)
      throw createConflictError('pattern_weeks_empty', 'The pattern has no shifts on those dates.');
    if (items.length > MAX_APPLIED_SHIFT_COUNT) {
      throw createValidationError({
        weekCount: `That is more than ${MAX_APPLIED_SHIFT_COUNT.toLocaleString('en-GB')} shifts. Choose fewer weeks.`,
      });
    }
    return addDraftShifts(tx, actor, branch, items);
  });
}
