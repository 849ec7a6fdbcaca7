import { eq, sql } from 'drizzle-orm';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { swapRequests } from '../../db/schema/swaps.js';
import { createConflictError } from '../../lib/errors.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { deferOverlapConstraints } from '../shifts/shiftStorage.js';
import { listShortfallWarnings } from './swapAssessment.js';
import { cancelStaleRequests } from './swapCancellation.js';
import { buildDoneMessages } from './swapMessages.js';
import {
  listOtherParticipantIds,
  listReassignments,
  listSwapBranchIds,
  listSwapShifts,
} from './swapRules.js';

const ASSIGNMENT_FIELDS = ['membershipId', 'date', 'startTime', 'endTime'];

export function setSwapStatus(tx, swap, status) {
  return tx.db.update(swapRequests).set({ status }).where(eq(swapRequests.id, swap.id));
}

async function requireNoDraftChange(tx, publishedShift) {
  const [workingShift] = await tx.db.select().from(shifts).where(eq(shifts.id, publishedShift.id));
  if (ASSIGNMENT_FIELDS.some((field) => workingShift?.[field] !== publishedShift[field])) {
    throw createConflictError('shift_has_draft_change', 'Your manager is changing this shift');
  }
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
}

/** Reassigns the shifts in both copies. The caller holds the locks, and has rechecked `swap` against `schedules`. */
export async function completeSwap(tx, actor, swap, schedules) {
  for (const shift of listSwapShifts(swap)) await requireNoDraftChange(tx, shift);
  const shortfallWarnings = await listShortfallWarnings(tx, actor, swap, schedules);

  await deferOverlapConstraints(tx);
  for (const reassignment of listReassignments(swap)) await reassignShift(tx, reassignment);
  await setSwapStatus(tx, swap, 'done');
  await cancelStaleRequests(
    tx,
    actor,
    listSwapShifts(swap).map(({ id }) => id),
  );

  const affectsCover = shortfallWarnings.length > 0 || swap.toMembershipId === null;
  const managerIds = affectsCover
    ? await listPermissionHolderIds(tx, actor, 'rota.edit', listSwapBranchIds(swap))
    : [];
  const participantIds = listOtherParticipantIds(actor, swap);
  await notifyMembers(tx, buildDoneMessages(actor, swap, { participantIds, managerIds, shortfallWarnings }));
  broadcastToOrganisation(tx, actor.orgId, ['rota']);
}
