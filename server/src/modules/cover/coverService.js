// Fills a gap. Both operations publish only that shift, and return its id.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { getWeekStart } from '../../lib/dates.js';
import { createConflictError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { findAssignmentBlocker } from '../assignments/assessAssignment.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { getMember } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { isBlockedByTimeEntry } from '../rota/draftDiff.js';
import { ensureRotaWeek, lockRotaWeeks } from '../rota/rotaWeekLookup.js';
import { getShiftColumns } from '../shifts/shiftLookup.js';
import { upsertShifts } from '../shifts/shiftStorage.js';
import { cancelStaleRequests } from '../swaps/swapCancellation.js';
import { isSwappable } from '../swaps/swapRules.js';
import { buildAssignedMessage, buildOfferMessage, buildReleasedMessage } from './coverMessages.js';
import { canReceiveOffer, listCandidates } from './coverSearchService.js';
import { resolveCoverTarget } from './coverTarget.js';
import { insertShiftOffers } from './shiftOffers.js';

const REFUSALS_BY_STATUS = { covered: 'This shift is already covered.', ended: 'This shift has ended.' };

/** Locks the target's weeks, its assignee and `membershipId`, and resolves it if it still needs cover. */
async function lockCoverTarget(tx, actor, target, membershipId = null) {
  const unlockedTarget = await resolveCoverTarget(tx, actor, target);
  const rotaWeek = await ensureRotaWeek(tx, unlockedTarget.branch, getWeekStart(unlockedTarget.shift.date));
  // After midnight, the remainder of Sunday's night shift belongs to the next week.
  await lockRotaWeeks(tx, [rotaWeek.id, unlockedTarget.originalShift.rotaWeekId].filter(Boolean));
  await lockMemberships(tx, [unlockedTarget.originalShift.membershipId, membershipId]);

  const { branch, status, originalShift, shift } = await resolveCoverTarget(tx, actor, target);
  if (status !== 'needed') throw createConflictError(`shift_${status}`, REFUSALS_BY_STATUS[status]);
  // A shift with a time entry cannot be reassigned, so its remainder becomes a new shift.
  const isNew = !originalShift.id || originalShift.hasTimeEntry;
  const identity = isNew ? { id: randomUUID(), version: 0, sourceKey: null } : {};
  return { branch, originalShift, shift: { ...shift, ...identity, rotaWeekId: rotaWeek.id } };
}

/** Writes `shift` to both copies, and notifies its previous assignee. */
async function publishShift(tx, actor, shift, branch) {
  const [previousShift] = await tx.db
    .select(getShiftColumns(publishedShifts))
    .from(publishedShifts)
    .where(eq(publishedShifts.id, shift.id));
  if (isBlockedByTimeEntry({ before: previousShift, after: shift })) {
    throw createConflictError('shift_has_time_entry', 'Someone has already clocked in for this shift.');
  }
  await upsertShifts(tx, shifts, [{ ...shift, version: shift.version + 1 }]);
  await upsertShifts(tx, publishedShifts, [shift]);
  await cancelStaleRequests(tx, actor, [shift.id]);

  if (previousShift?.membershipId && previousShift.membershipId !== shift.membershipId) {
    await notifyMembers(tx, [buildReleasedMessage(previousShift, branch)]);
  }
  broadcastToOrganisation(tx, branch.orgId, ['rota']);
}

export function assignCover(context, actor, { membershipId, ...target }) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, membershipId);
    requireBranchPermission(actor, 'rota.edit', member.branchIds);
    const { shift, originalShift, branch } = await lockCoverTarget(tx, actor, target, membershipId);

    const schedules = await loadSchedules(tx, actor.organisation, {
      membershipIds: [membershipId],
      fromDate: shift.date,
      toDate: shift.date,
    });
    const blocker = findAssignmentBlocker(schedules.get(membershipId), shift);
    if (blocker) throw createConflictError(blocker.code, blocker.message);

    if (originalShift.hasTimeEntry && shift.start > originalShift.start) {
      // End the worked part where its cover starts, so that it is no longer a gap.
      const workedShift = { ...originalShift, end: shift.start, endTime: shift.startTime, breakMin: 0 };
      await publishShift(tx, actor, workedShift, branch);
    }
    await publishShift(tx, actor, { ...shift, membershipId }, branch);
    await notifyMembers(tx, [buildAssignedMessage(shift, branch, membershipId)]);
    return shift.id;
  });
}

/** Opens the shift, and lets every candidate claim it. */
export function offerCover(context, actor, target) {
  return runTransaction(context, async (tx) => {
    const { shift, branch } = await lockCoverTarget(tx, actor, target);
    if (!isSwappable(shift, tx.getCurrentTime())) {
      throw createConflictError(
        'shift_started',
        "This shift has started, so it can't be claimed. Assign someone instead.",
      );
    }
    const recipientIds = (await listCandidates(tx, actor, shift))
      .filter(({ member }) => canReceiveOffer(actor, member))
      .map(({ member }) => member.id);
    if (recipientIds.length === 0)
      throw createConflictError('no_candidates', 'There is nobody to offer this shift to.');

    await publishShift(tx, actor, { ...shift, membershipId: null }, branch);
    const newRecipientIds = await insertShiftOffers(tx, shift.id, recipientIds);
    await notifyMembers(
      tx,
      newRecipientIds.map((id) => buildOfferMessage(shift, branch, id)),
    );
    return shift.id;
  });
}
