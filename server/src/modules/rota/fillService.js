// Adds many draft shifts at once, for Copy last week and Apply pattern.
import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { rotaWeeks, shifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { groupBy } from '../../lib/collections.js';
import { addDays, getWeekStart } from '../../lib/dates.js';
import { createConflictError } from '../../lib/errors.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { describeShiftNotice } from '../shifts/shiftResponses.js';
import { upsertShifts } from '../shifts/shiftStorage.js';
import { findLengthErrors, resolveShiftInstants } from '../shifts/shiftTimes.js';
import { findDraftBlocker } from './draftAssignments.js';
import { listMissingItems } from './missingItems.js';
import {
  findRotaWeek,
  getEditableBranch,
  getEditableRotaWeek,
  listWorkingShifts,
  lockRotaWeeks,
} from './rotaWeekLookup.js';

/** Creates any missing rota weeks for `dates`, and returns their ids by week start. */
async function ensureRotaWeekIds(tx, branch, dates) {
  const weekStarts = [...new Set(dates.map(getWeekStart))];
  await tx.db
    .insert(rotaWeeks)
    .values(weekStarts.map((weekStart) => ({ orgId: branch.orgId, branchId: branch.id, weekStart })))
    .onConflictDoNothing();
  const rows = await tx.db
    .select()
    .from(rotaWeeks)
    .where(and(eq(rotaWeeks.branchId, branch.id), inArray(rotaWeeks.weekStart, weekStarts)));
  return new Map(rows.map(({ id, weekStart }) => [weekStart, id]));
}

/** Adds `start` and `end` to each item. Time zone conversion is slow, so items with equal times share one. */
function attachInstants(items, timezone) {
  const itemsByTimes = groupBy(items, ({ date, startTime, endTime }) => `${date} ${startTime} ${endTime}`);
  return [...itemsByTimes.values()].flatMap((equalItems) => {
    const instants = resolveShiftInstants(equalItems[0], timezone);
    return equalItems.map((item) => ({ ...item, ...instants }));
  });
}

/** Sorts `candidates` into shifts to add and notices. Each assigned shift is appended to its member's schedule. */
function planShifts(actor, candidates, schedules) {
  const plan = { addedShifts: [], openedShifts: [], skippedShifts: [] };

  for (const shift of candidates) {
    // A clock change can take a copied night shift over the maximum length.
    const lengthErrors = findLengthErrors(shift);
    const schedule = schedules.get(shift.membershipId);
    const blocker = schedule && findDraftBlocker(actor, schedule, shift);

    if (lengthErrors) {
      plan.skippedShifts.push(describeShiftNotice(shift, Object.values(lengthErrors)[0]));
    } else if (blocker) {
      plan.openedShifts.push(describeShiftNotice(shift, blocker.message));
      plan.addedShifts.push({ ...shift, membershipId: null });
    } else {
      schedule?.shifts.push(shift);
      plan.addedShifts.push(shift);
    }
  }
  return plan;
}

/**
 * Adds those of `items` that the branch's working copy lacks. An item that its member cannot work is added open.
 *
 * @param {object[]} items At least one `{ date, startTime, endTime, breakMin, label, note?, membershipId }`,
 *   whose members belong to the actor's organisation.
 */
export async function addDraftShifts(tx, actor, branch, items) {
  const dates = [...new Set(items.map((item) => item.date))].sort();
  const membershipIds = [...new Set(items.map((item) => item.membershipId))];
  const weekIdsByStart = await ensureRotaWeekIds(tx, branch, dates);
  const rotaWeekIds = [...weekIdsByStart.values()];
  await lockRotaWeeks(tx, rotaWeekIds);
  await lockMemberships(tx, membershipIds);

  const existingShifts = await tx.db
    .select()
    .from(shifts)
    .where(inArray(shifts.rotaWeekId, rotaWeekIds))
    .orderBy(shifts.id);
  const schedules = await loadSchedules(tx, actor.organisation, {
    membershipIds,
    fromDate: dates[0],
    toDate: dates.at(-1),
  });
  const candidates = attachInstants(listMissingItems(items, existingShifts), actor.organisation.timezone)
    .sort((first, second) => first.start - second.start)
    .map((item) => ({
      ...item,
      id: randomUUID(),
      orgId: branch.orgId,
      branchId: branch.id,
      rotaWeekId: weekIdsByStart.get(getWeekStart(item.date)),
    }));

  const { addedShifts, openedShifts, skippedShifts } = planShifts(actor, candidates, schedules);
  await upsertShifts(tx, shifts, addedShifts);
  broadcastToManagers(tx, actor.orgId, ['rota']);
  return { addedCount: addedShifts.length, openedShifts, skippedShifts };
}

export function copyLastWeek(context, actor, rotaWeekId) {
  return runTransaction(context, async (tx) => {
    const rotaWeek = await getEditableRotaWeek(tx, actor, rotaWeekId);
    const branch = await getEditableBranch(tx, actor, rotaWeek.branchId);
    const lastWeek = await findRotaWeek(tx, branch.id, addDays(rotaWeek.weekStart, -7));
    const sourceShifts = lastWeek ? await listWorkingShifts(tx, lastWeek.id) : [];
    if (sourceShifts.length === 0)
      throw createConflictError('last_week_empty', 'Last week has no shifts to copy.');

    const items = sourceShifts.map(({ date, startTime, endTime, breakMin, label, note, membershipId }) => ({
      date: addDays(date, 7),
      startTime,
      endTime,
      breakMin,
      label,
      note,
      membershipId,
    }));
    return { rotaWeek, ...(await addDraftShifts(tx, actor, branch, items)) };
  });
}
