import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { getShiftColumns } from '../shifts/shiftLookup.js';
import { COMPARED_FIELDS, listDraftChanges } from './draftDiff.js';
import { getEditableRotaWeek, lockRotaWeeks } from './rotaWeekLookup.js';

const isInWeek = (table) => eq(table.rotaWeekId, sql.placeholder('rotaWeekId'));

const areCopiesEqual = and(
  eq(shifts.id, publishedShifts.id),
  ...COMPARED_FIELDS.map((field) => sql`${shifts[field]} is not distinct from ${publishedShifts[field]}`),
);

const selectComparedShifts = defineStatement('select_compared_working_shifts', (db) =>
  db
    .select({ ...getShiftColumns(shifts), isUnchanged: isNotNull(publishedShifts.id) })
    .from(shifts)
    .leftJoin(publishedShifts, and(isInWeek(publishedShifts), areCopiesEqual))
    .where(isInWeek(shifts))
    .orderBy(shifts.start, shifts.id),
);

// The published shifts that the working copy has edited or deleted.
const selectOutdatedShifts = defineStatement('select_outdated_published_shifts', (db) =>
  db
    .select(getShiftColumns(publishedShifts))
    .from(publishedShifts)
    .leftJoin(shifts, and(isInWeek(shifts), areCopiesEqual))
    .where(and(isInWeek(publishedShifts), isNull(shifts.id)))
    .orderBy(publishedShifts.start, publishedShifts.id),
);

export async function loadDraft(context, rotaWeekId) {
  const workingShifts = await selectComparedShifts(context, { rotaWeekId });
  const outdatedShifts = await selectOutdatedShifts(context, { rotaWeekId });
  const changedShifts = workingShifts.filter((shift) => !shift.isUnchanged);
  const membershipIds = [
    ...new Set([...workingShifts, ...outdatedShifts].map((shift) => shift.membershipId)),
  ];
  return { workingShifts, membershipIds, changes: listDraftChanges(changedShifts, outdatedShifts) };
}

/** Locks a rota week and everyone on it, and returns the week with its draft. */
export async function lockDraft(tx, actor, rotaWeekId) {
  await getEditableRotaWeek(tx, actor, rotaWeekId);
  const [rotaWeek] = await lockRotaWeeks(tx, [rotaWeekId]);
  await lockMemberships(tx, (await loadDraft(tx, rotaWeekId)).membershipIds);
  // Read again: a clock-in or a leave approval can commit before the membership locks are granted.
  return { rotaWeek, ...(await loadDraft(tx, rotaWeekId)) };
}
