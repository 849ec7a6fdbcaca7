import { eq } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { shifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { getWeekStart } from '../../lib/dates.js';
import { createConflictError, createNotFoundError, createValidationError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { findDraftBlocker, listDraftWarnings } from '../rota/draftAssignments.js';
import { isBlockedByTimeEntry } from '../rota/draftDiff.js';
import { ensureRotaWeek, findRotaWeek, getEditableBranch, lockRotaWeeks } from '../rota/rotaWeekLookup.js';
import { getWorkingShift } from './shiftLookup.js';
import { calculateShiftMinutes, findLengthErrors, resolveShiftInstants } from './shiftTimes.js';

const ASSIGNMENT_FIELDS = ['membershipId', 'date', 'startTime', 'endTime'];

function buildShift(actor, values) {
  const shift = { ...values, ...resolveShiftInstants(values, actor.organisation.timezone) };
  const lengthErrors = findLengthErrors(shift);
  if (lengthErrors) throw createValidationError(lengthErrors);
  return shift;
}

async function assessDraftShift(context, actor, shift, storedShift) {
  const { membershipId, date } = shift;
  if (membershipId === null) return { blocker: null, warnings: [] };

  const schedules = await loadSchedules(context, actor.organisation, {
    membershipIds: [membershipId],
    fromDate: date,
    toDate: date,
  });
  const schedule = schedules.get(membershipId);
  if (!schedule) throw createNotFoundError('person');
  if (membershipId !== storedShift?.membershipId)
    requireBranchPermission(actor, 'rota.edit', schedule.member.branchIds);

  // The other fields stay editable when the assignee has since been removed or is on leave.
  const isSameAssignment = ASSIGNMENT_FIELDS.every((field) => shift[field] === storedShift?.[field]);
  return {
    blocker: isSameAssignment ? null : findDraftBlocker(actor, schedule, shift),
    warnings: listDraftWarnings(actor, schedule, shift),
  };
}

async function requireAssignable(tx, actor, shift, storedShift) {
  const { blocker, warnings } = await assessDraftShift(tx, actor, shift, storedShift);
  if (blocker) throw createConflictError(blocker.code, blocker.message);
  return warnings;
}

function requireNoBlockingTimeEntry(change) {
  if (isBlockedByTimeEntry(change)) {
    throw createConflictError(
      'shift_has_time_entry',
      "Someone has clocked in for this shift, so it can't be moved or deleted.",
    );
  }
}

/** Locks a shift's week, assignee and new assignee, and returns the shift if it is still at `version`. */
async function lockShift(tx, actor, shiftId, { version, membershipId = null }) {
  const unlockedShift = await getWorkingShift(tx, actor, shiftId);
  requireBranchPermission(actor, 'rota.edit', [unlockedShift.branchId]);
  const [rotaWeek] = await lockRotaWeeks(tx, [unlockedShift.rotaWeekId]);
  await lockMemberships(tx, [unlockedShift.membershipId, membershipId]);

  const storedShift = await getWorkingShift(tx, actor, shiftId);
  if (storedShift.version !== version) {
    throw createConflictError(
      'stale_version',
      'Someone else has just changed this shift. Check it and try again.',
    );
  }
  return { rotaWeek, storedShift };
}

export async function previewShift(context, actor, values) {
  const branch = await getEditableBranch(context, actor, values.branchId);
  const storedShift = values.id && (await getWorkingShift(context, actor, values.id));
  if (storedShift && storedShift.branchId !== branch.id) throw createNotFoundError('shift');

  const rotaWeek = await findRotaWeek(context, branch.id, getWeekStart(values.date));
  const shift = buildShift(actor, { ...values, rotaWeekId: rotaWeek?.id });
  return {
    minutes: calculateShiftMinutes(shift),
    ...(await assessDraftShift(context, actor, shift, storedShift)),
  };
}

export function createShift(context, actor, values) {
  return runTransaction(context, async (tx) => {
    const branch = await getEditableBranch(tx, actor, values.branchId);
    const rotaWeek = await ensureRotaWeek(tx, branch, getWeekStart(values.date));
    const shift = buildShift(actor, { ...values, orgId: actor.orgId, rotaWeekId: rotaWeek.id });
    await lockRotaWeeks(tx, [rotaWeek.id]);
    await lockMemberships(tx, [shift.membershipId]);

    const warnings = await requireAssignable(tx, actor, shift);
    const [{ id }] = await tx.db.insert(shifts).values(shift).returning({ id: shifts.id });
    broadcastToManagers(tx, actor.orgId, ['rota']);
    return { rotaWeek, shiftId: id, warnings };
  });
}

export function updateShift(context, actor, shiftId, values) {
  return runTransaction(context, async (tx) => {
    const { rotaWeek, storedShift } = await lockShift(tx, actor, shiftId, values);
    if (getWeekStart(values.date) !== rotaWeek.weekStart)
      throw createValidationError({ date: 'Choose a day in the same week.' });
    requireNoBlockingTimeEntry({ before: storedShift, after: values });

    const changedValues = buildShift(actor, { ...values, version: storedShift.version + 1 });
    const warnings = await requireAssignable(tx, actor, { ...storedShift, ...changedValues }, storedShift);
    await tx.db.update(shifts).set(changedValues).where(eq(shifts.id, shiftId));
    broadcastToManagers(tx, actor.orgId, ['rota']);
    return { rotaWeek, shiftId, warnings };
  });
}

export function deleteShift(context, actor, shiftId, version) {
  return runTransaction(context, async (tx) => {
    const { rotaWeek, storedShift } = await lockShift(tx, actor, shiftId, { version });
    requireNoBlockingTimeEntry({ before: storedShift, after: null });
    await tx.db.delete(shifts).where(eq(shifts.id, shiftId));
    broadcastToManagers(tx, actor.orgId, ['rota']);
    return { rotaWeek };
  });
}
