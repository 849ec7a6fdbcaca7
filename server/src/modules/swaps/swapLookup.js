import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { memberships } from '../../db/schema/memberships.js';
import { swapRequests } from '../../db/schema/swaps.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../lib/errors.js';
import { PENDING_STATUSES } from './swapRules.js';

const { fromShift, fromShiftId, fromMembershipId, toShift, toShiftId, toMembershipId } = swapRequests;
const requesters = alias(memberships, 'requesters');
const colleagues = alias(memberships, 'colleagues');

export const hasPendingStatus = inArray(swapRequests.status, PENDING_STATUSES);

export const hasParticipant = (membershipId) =>
  or(eq(fromMembershipId, membershipId), eq(toMembershipId, membershipId));

const isShiftAsAgreed = (snapshot, shiftId, membershipId, currentTime) => sql`(${snapshot} is null or exists (
  select from published_shifts shift
  where shift.id = ${shiftId}
    and shift.membership_id is not distinct from ${membershipId}
    and shift."start" = (${snapshot} ->> 'start')::timestamptz
    and shift."end" = (${snapshot} ->> 'end')::timestamptz
    and shift."start" > ${currentTime}))`;

/** A swap is active while it is pending and each of its shifts is in the future with the agreed times and owner. */
export const isActiveAt = (currentTime) =>
  and(
    hasPendingStatus,
    isShiftAsAgreed(fromShift, fromShiftId, fromMembershipId, currentTime),
    isShiftAsAgreed(toShift, toShiftId, toMembershipId, currentTime),
  );

function buildSwapQuery(db, isActive) {
  return db
    .select({
      ...getTableColumns(swapRequests),
      fromMemberName: requesters.name,
      toMemberName: colleagues.name,
      isActive,
    })
    .from(swapRequests)
    .innerJoin(requesters, eq(requesters.id, fromMembershipId))
    .leftJoin(colleagues, eq(colleagues.id, toMembershipId));
}

const selectActiveSwaps = defineStatement('select_active_swaps', (db) =>
  buildSwapQuery(db, sql`true`)
    .where(and(eq(swapRequests.orgId, sql.placeholder('orgId')), isActiveAt(sql.placeholder('currentTime'))))
    .orderBy(swapRequests.createdAt, swapRequests.id),
);

/** Lists the organisation's active swaps, oldest first. */
export function listActiveSwaps(context, orgId) {
  return selectActiveSwaps(context, { orgId, currentTime: context.getCurrentTime() });
}

export function listMemberSwaps(context, membershipId, cursor) {
  const query = buildSwapQuery(context.db, isActiveAt(context.getCurrentTime()));
  return selectPage(
    query.where(and(hasParticipant(membershipId), isAfterCursor(swapRequests, cursor))),
    swapRequests,
  );
}

/** Throws 404 when the swap is not in the actor's organisation. */
export async function getSwap(context, actor, swapId) {
  const query = buildSwapQuery(context.db, isActiveAt(context.getCurrentTime()));
  const [swap] = await query.where(and(eq(swapRequests.id, swapId), eq(swapRequests.orgId, actor.orgId)));
  if (!swap) throw createNotFoundError('swap');
  return swap;
}
