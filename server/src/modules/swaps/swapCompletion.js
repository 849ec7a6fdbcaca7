import { eq, inArray, sql } from 'drizzle-orm';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { swapRequests } from '../../db/schema/swaps.js';
import { createConflictError } from '../../lib/errors.js';
import { deleteShiftOffers } from '../cover/shiftOffers.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { deferOverlapConstraints } from '../shifts/shiftStorage.js';
import { listShortfallWarnings } from './swapAssessment.js';
import { listActiveSwaps } from './swapLookup.js';
import { buildDoneMessages, buildVoidedMessages } from './swapMessages.js';
import {
  involvesShift,
  listOtherParticipantIds,
  listReassignments,
  listSwapBranchIds,
  listSwapShifts,
} from './swapRules.js';

const ASSIGNMENT_FIELDS = ['membershipId', 'date', 'startTime', 'endTime'];

export function setSwapStatus(tx, swaps, status) {
  const swapIds = swaps.map(({ id }) => id);
  return tx.db.update(swapRequests).set({ status }).where(inArray(swapRequests.id, swapIds));
}

async function requireNoDraftChange(tx, publishedShift) {
  const [workingShift] = await tx.db.select().from(shifts).where(eq(shifts.id, publishedShift.id));
  if (ASSIGNMENT_FIELDS.some((field) => workingShift?.[field] !== publishedShift[field])) {
    throw createConflictError('shift_has_draft_change', 'Your manager is changing this shift');
  }
}

async function cancelCompetingSwaps(tx, actor, swap) {
  const competingSwaps = (await listActiveSwaps(tx, actor.orgId)).filter(
    (otherSwap) =>
      otherSwap.id !== swap.id && listSwapShifts(swap).some(({ id }) => involvesShift(otherSwap, id)),
  );
  await setSwapStatus(tx, competingSwaps, 'cancelled');
  await notifyMembers(
    tx,
    competingSwaps.flatMap((otherSwap) =>
      buildVoidedMessages(otherSwap, listOtherParticipantIds(actor, otherSwap)),
    ),
  );
}

async function reassignShift(tx, { shift, membershipId }) {
  await tx.db
    .update(shifts)
    .set({ membershipId, version: sql`${shifts.version} + 1` })
    .where(eq(shifts.id, shift.id));
  await tx.db
    .update(publishedShifts)
    .set({ membershipId, previousTimes: null })
    .where(eq(publishedShifts.id, shift.id));
  await deleteShiftOffers(tx, shift.id);
}

/** Reassigns the shifts in both copies. The caller holds the locks, and has rechecked `swap` against `schedules`. */
export async function completeSwap(tx, actor, swap, schedules) {
  for (const shift of listSwapShifts(swap)) await requireNoDraftChange(tx, shift);
  const shortfallWarnings = await listShortfallWarnings(tx, actor, swap, schedules);
  await cancelCompetingSwaps(tx, actor, swap);

  await deferOverlapConstraints(tx);
  for (const reassignment of listReassignments(swap)) await reassignShift(tx, reassignment);
  await setSwapStatus(tx, [swap], 'done');

  const affectsCover = shortfallWarnings.length > 0 || swap.toMembershipId === null;
  const managerIds = affectsCover
    ? await listPermissionHolderIds(tx, actor, 'rota.edit', listSwapBranchIds(swap))
    : [];
  const participantIds = listOtherParticipantIds(actor, swap);
  await notifyMembers(tx, buildDoneMessages(actor, swap, { participantIds, managerIds, shortfallWarnings }));
  broadcastToOrganisation(tx, actor.orgId, ['rota']);
}
