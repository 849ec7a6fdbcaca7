// Fills a gap. Both operations publish only that shift, and return its id.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { shiftOffers } from '../../db/schema/cover.js';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { getWeekStart } from '../../lib/dates.js';
import { createConflictError } from '../../lib/errors.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { assessAssignment } from '../assignments/assessAssignment.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { getMember } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { isBlockedByTimeEntry } from '../rota/draftDiff.js';
import { ensureRotaWeek, lockRotaWeeks } from '../rota/rotaWeekLookup.js';
import { getShiftColumns } from '../shifts/shiftLookup.js';
import { upsertShifts } from '../shifts/shiftStorage.js';
import { isSwappable } from '../swaps/swapRules.js';
import { buildAssignedMessage, buildOfferMessage, buildReleasedMessage } from './coverMessages.js';
import { canReceiveOffer, getCoverStatus, listCandidates, resolveCoverTarget } from './coverSearchService.js';
import { deleteShiftOffers } from './shiftOffers.js';

const REFUSALS_BY_STATUS = { covered: 'This shift is already covered.', ended: 'This shift has ended.' };

/** Locks the target's week, its assignee and `membershipId`, and returns the shift if it still needs cover. */
async function lockCoverTarget(tx, actor, target, membershipId = null) {
  const { shift: unlockedShift, branch } = await resolveCoverTarget(tx, actor, target);
  const rotaWeek = await ensureRotaWeek(tx, branch, getWeekStart(unlockedShift.date));
  await lockRotaWeeks(tx, [rotaWeek.id]);
  await lockMemberships(tx, [unlockedShift.membershipId, membershipId]);

  const { shift } = await resolveCoverTarget(tx, actor, target);
  const status = await getCoverStatus(tx, shift);
  if (status !== 'needed') throw createConflictError(`shift_${status}`, REFUSALS_BY_STATUS[status]);
  return { branch, shift: { id: randomUUID(), version: 0, rotaWeekId: rotaWeek.id, ...shift } };
}

/** Writes `shift` to both copies, and tells the member who loses it. */
async function publishShift(tx, shift, branch) {
  const [previousShift] = await tx.db
    .select(getShiftColumns(publishedShifts))
    .from(publishedShifts)
    .where(eq(publishedShifts.id, shift.id));
  if (isBlockedByTimeEntry({ before: previousShift, after: shift })) {
    throw createConflictError('shift_has_time_entry', 'Someone has already clocked in for this shift.');
  }
  await upsertShifts(tx, shifts, [{ ...shift, version: shift.version + 1 }]);
  await upsertShifts(tx, publishedShifts, [shift]);
  await deleteShiftOffers(tx, shift.id);

  if (previousShift?.membershipId && previousShift.membershipId !== shift.membershipId) {
    await notifyMembers(tx, [buildReleasedMessage(previousShift, branch)]);
  }
  broadcastToOrganisation(tx, branch.orgId, ['rota']);
}

/** Ends the interrupted shift where its cover starts, so that it is no longer a gap. */
async function shortenInterruptedShift(tx, { interruptedShift, start, startTime }, branch) {
  if (!interruptedShift || start <= interruptedShift.start) return;
  await publishShift(tx, { ...interruptedShift, end: start, endTime: startTime, breakMin: 0 }, branch);
}

export function assignCover(context, actor, { membershipId, ...target }) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, membershipId);
    requireBranchPermission(actor, 'rota.edit', member.branchIds);
    const { shift, branch } = await lockCoverTarget(tx, actor, target, membershipId);

    const schedules = await loadSchedules(tx, actor.organisation, {
      membershipIds: [membershipId],
      fromDate: shift.date,
      toDate: shift.date,
    });
    const { blocker } = assessAssignment(schedules.get(membershipId), shift);
    if (blocker) throw createConflictError(blocker.code, blocker.message);

    await shortenInterruptedShift(tx, shift, branch);
    await publishShift(tx, { ...shift, membershipId }, branch);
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
    const recipients = (await listCandidates(tx, actor, shift)).filter(({ member }) =>
      canReceiveOffer(actor, member),
    );
    if (recipients.length === 0)
      throw createConflictError('no_candidates', 'There is nobody to offer this shift to.');

    await publishShift(tx, { ...shift, membershipId: null }, branch);
    await tx.db
      .insert(shiftOffers)
      .values(recipients.map(({ member }) => ({ shiftId: shift.id, membershipId: member.id })));
    await notifyMembers(
      tx,
      recipients.map(({ member }) => buildOfferMessage(shift, branch, member.id)),
    );
    return shift.id;
  });
}
