import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { defineBatchStatement } from '../../db/jsonStatements.js';
import { lockMemberships } from '../../db/locks.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { getDisplayedShiftColumns, getShiftColumns } from '../shifts/shiftLookup.js';
import { COMPARED_FIELDS, listDraftChanges } from './draftDiff.js';
import { getEditableRotaWeek, lockRotaWeeks } from './rotaWeekLookup.js';

const isInWeek = (table) => eq(table.rotaWeekId, sql.placeholder('rotaWeekId'));

const areCopiesEqual = and(
  eq(shifts.id, publishedShifts.id),
  ...COMPARED_FIELDS.map((field) => sql`${shifts[field]} is not distinct from ${publishedShifts[field]}`),
);

const defineDraftStatement = (name, getColumns) =>
  defineBatchStatement(name, (db) => ({
    workingShifts: db
      .select({ ...getColumns(shifts), isUnchanged: isNotNull(publishedShifts.id) })
      .from(shifts)
      .leftJoin(publishedShifts, and(isInWeek(publishedShifts), areCopiesEqual))
      .where(isInWeek(shifts))
      .orderBy(shifts.start, shifts.id),
    // The published shifts that the working copy has edited or deleted.
    outdatedShifts: db
      .select(getColumns(publishedShifts))
      .from(publishedShifts)
      .leftJoin(shifts, and(isInWeek(shifts), areCopiesEqual))
      .where(and(isInWeek(publishedShifts), isNull(shifts.id)))
      .orderBy(publishedShifts.start, publishedShifts.id),
  }));

const selectDraft = defineDraftStatement('select_draft', getShiftColumns);
const selectDisplayedDraft = defineDraftStatement('select_displayed_draft', getDisplayedShiftColumns);

function buildDraft({ workingShifts, outdatedShifts }) {
  const changedShifts = workingShifts.filter((shift) => !shift.isUnchanged);
  const membershipIds = [
    ...new Set([...workingShifts, ...outdatedShifts].map((shift) => shift.membershipId)),
  ];
  return { workingShifts, membershipIds, changes: listDraftChanges(changedShifts, outdatedShifts) };
}

export async function loadDraft(context, rotaWeekId) {
  return buildDraft(await selectDraft(context, { rotaWeekId }));
}

/** `loadDraft` with the columns of `getDisplayedShiftColumns`, so its rows cannot be saved. */
export async function loadDisplayedDraft(context, rotaWeekId) {
  return buildDraft(await selectDisplayedDraft(context, { rotaWeekId }));
}

/** Locks a rota week and its assignees' memberships, and returns the week with its draft. */
export async function lockDraft(tx, actor, rotaWeekId) {
  await getEditableRotaWeek(tx, actor, rotaWeekId);
  const [rotaWeek] = await lockRotaWeeks(tx, [rotaWeekId]);
  await lockMemberships(tx, (await loadDraft(tx, rotaWeekId)).membershipIds);
  // Read again: a clock-in or a leave approval can commit before the membership locks are granted.
  return { rotaWeek, ...(await loadDraft(tx, rotaWeekId)) };
}
