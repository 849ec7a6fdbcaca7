import { lockMemberships } from '../../db/locks.js';
import { listDraftChanges } from './draftDiff.js';
import {
  getEditableRotaWeek,
  listPublishedShifts,
  listWorkingShifts,
  lockRotaWeeks,
} from './rotaWeekLookup.js';

export async function loadDraft(context, rotaWeekId) {
  const workingShifts = await listWorkingShifts(context, rotaWeekId);
  const publishedShifts = await listPublishedShifts(context, rotaWeekId);
  const membershipIds = [
    ...new Set([...workingShifts, ...publishedShifts].map((shift) => shift.membershipId)),
  ];
  return { workingShifts, membershipIds, changes: listDraftChanges(workingShifts, publishedShifts) };
}

/** Locks a rota week and everyone on it, and returns the week with its draft. */
export async function lockDraft(tx, actor, rotaWeekId) {
  await getEditableRotaWeek(tx, actor, rotaWeekId);
  const [rotaWeek] = await lockRotaWeeks(tx, [rotaWeekId]);
  await lockMemberships(tx, (await loadDraft(tx, rotaWeekId)).membershipIds);
  // Read again: a clock-in or a leave approval can commit before the membership locks are granted.
  return { rotaWeek, ...(await loadDraft(tx, rotaWeekId)) };
}
