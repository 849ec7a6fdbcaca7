import { and, eq } from 'drizzle-orm';
import { unavailablePeriods } from '../../db/schema/availability.js';
import { addDays } from '../../lib/dates.js';
import { createConflictError, createNotFoundError, createValidationError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { listBranchMemberIds } from '../assignments/branchMembers.js';
import { getBranch } from '../branches/branchLookup.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { listUnavailablePeriods } from './availabilityLookup.js';
import { isAllDay, listUnavailableWindows } from './unavailableWindows.js';

const MAX_PERIOD_COUNT = 100;

const describePeriod = ({ membershipId, ...period }) => ({ ...period, isAllDay: isAllDay(period) });

const isOwnPeriod = (actor, periodId) =>
  and(eq(unavailablePeriods.id, periodId), eq(unavailablePeriods.membershipId, actor.membershipId));

function broadcastChange(context, actor) {
  broadcastToManagers(context, actor.orgId, ['availability'], [actor.membershipId]);
}

function requireCurrentDates(context, actor, { endDate }) {
  if (endDate && endDate < getToday(context, actor.organisation))
    throw createValidationError({ endDate: 'Choose today or a later day.' });
}

/** Lists the actor's periods that have not ended. */
export async function listOwnPeriods(context, actor) {
  const periods = await listUnavailablePeriods(context, {
    membershipIds: [actor.membershipId],
    fromDate: getToday(context, actor.organisation),
  });
  return periods.map(describePeriod);
}

export async function createPeriod(context, actor, values) {
  requireCurrentDates(context, actor, values);
  if ((await listOwnPeriods(context, actor)).length >= MAX_PERIOD_COUNT) {
    throw createConflictError(
      'too_many_periods',
      `You can mark ${MAX_PERIOD_COUNT} times at most. Delete one first.`,
    );
  }
  const [period] = await context.db
    .insert(unavailablePeriods)
    .values({ ...values, membershipId: actor.membershipId })
    .returning();
  broadcastChange(context, actor);
  return describePeriod(period);
}

export async function updatePeriod(context, actor, periodId, values) {
  requireCurrentDates(context, actor, values);
  const [period] = await context.db
    .update(unavailablePeriods)
    .set(values)
    .where(isOwnPeriod(actor, periodId))
    .returning();
  if (!period) throw createNotFoundError('time');
  broadcastChange(context, actor);
  return describePeriod(period);
}

export async function deletePeriod(context, actor, periodId) {
  const { rowCount } = await context.db.delete(unavailablePeriods).where(isOwnPeriod(actor, periodId));
  if (rowCount === 0) throw createNotFoundError('time');
  broadcastChange(context, actor);
}

/** Lists when the branch's members cannot work in a week. Their notes stay private. */
export async function listBranchWindows(context, actor, branchId, weekStart) {
  await getBranch(context, actor, branchId);
  requireBranchPermission(actor, 'rota.edit', [branchId]);
  const membershipIds = await listBranchMemberIds(context, actor.orgId, [branchId]);
  const weekEnd = addDays(weekStart, 6);
  const periods = await listUnavailablePeriods(context, {
    membershipIds,
    fromDate: weekStart,
    toDate: weekEnd,
  });
  return listUnavailableWindows(periods, weekStart, weekEnd);
}
