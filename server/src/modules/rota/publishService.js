import { eq, inArray } from 'drizzle-orm';
import { publishedShifts, rotaWeeks, shifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { getBranch } from '../branches/branchLookup.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { listMembersByIds } from '../members/memberLookup.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { describeShift, describeShiftNotice } from '../shifts/shiftResponses.js';
import { deferOverlapConstraints, upsertShifts } from '../shifts/shiftStorage.js';
import { doRangesOverlap } from '../shifts/shiftTimes.js';
import { cancelStaleRequests } from '../swaps/swapCancellation.js';
import {
  buildRestoredShift,
  getPreviousTimes,
  isBlockedByTimeEntry,
  listAffectedMembershipIds,
} from './draftDiff.js';
import { loadDraft, lockDraft } from './draftLookup.js';
import { buildPublishMessage, listRecipients } from './publishMessages.js';
import { getEditableRotaWeek } from './rotaWeekLookup.js';

/** Reverts the changes that a later clock-in has blocked, and opens the drafts that then overlap. */
async function dropBlockedChanges(tx, { workingShifts, changes }) {
  const restoredShifts = changes.filter(isBlockedByTimeEntry).map(buildRestoredShift);
  const displacedShifts = workingShifts
    .filter((shift) => restoredShifts.every(({ id }) => id !== shift.id))
    .filter((shift) =>
      restoredShifts.some(
        (restored) => restored.membershipId === shift.membershipId && doRangesOverlap(restored, shift),
      ),
    )
    .map((shift) => ({ ...shift, membershipId: null, version: shift.version + 1 }));

  await upsertShifts(tx, shifts, [...restoredShifts, ...displacedShifts]);
  return {
    droppedChanges: restoredShifts.map((shift) =>
      describeShiftNotice(shift, 'Someone has clocked in for this shift, so it stays as it was.'),
    ),
    openedShifts: displacedShifts.map((shift) =>
      describeShiftNotice(shift, 'It overlaps a shift that they have clocked in for.'),
    ),
  };
}

async function writePublishedCopy(tx, changes) {
  const deletedShiftIds = changes.filter(({ after }) => !after).map(({ before }) => before.id);
  const savedShifts = changes
    .filter(({ after }) => after)
    .map((change) => ({ ...change.after, previousTimes: getPreviousTimes(change) }));

  await tx.db.delete(publishedShifts).where(inArray(publishedShifts.id, deletedShiftIds));
  await upsertShifts(tx, publishedShifts, savedShifts);
}

export async function getDraftDiff(context, actor, rotaWeekId) {
  await getEditableRotaWeek(context, actor, rotaWeekId);
  const { changes } = await loadDraft(context, rotaWeekId);
  const members = await listMembersByIds(context, actor.orgId, listAffectedMembershipIds(changes));
  const recipients = listRecipients(changes, members);

  return {
    changes: changes.map((change) => ({
      before: change.before && describeShift(change.before),
      after: change.after && describeShift(change.after),
      isBlockedByTimeEntry: isBlockedByTimeEntry(change),
    })),
    members: members.map((member) => ({
      id: member.id,
      name: member.name,
      isNotified: recipients.includes(member),
    })),
  };
}

export function publishRotaWeek(context, actor, rotaWeekId) {
  return runTransaction(context, async (tx) => {
    const { rotaWeek, ...draft } = await lockDraft(tx, actor, rotaWeekId);
    await deferOverlapConstraints(tx);
    const notices = await dropBlockedChanges(tx, draft);
    const { workingShifts, changes } =
      notices.droppedChanges.length > 0 ? await loadDraft(tx, rotaWeekId) : draft;

    await writePublishedCopy(tx, changes);
    const changedShiftIds = changes.map(({ before, after }) => (before ?? after).id);
    await cancelStaleRequests(tx, actor, changedShiftIds);
    await tx.db
      .update(rotaWeeks)
      .set({ status: 'published', publishedAt: tx.getCurrentTime() })
      .where(eq(rotaWeeks.id, rotaWeekId));

    const branch = await getBranch(tx, actor, rotaWeek.branchId);
    const recipients = listRecipients(changes, await listMembersByIds(tx, actor.orgId, draft.membershipIds));
    await notifyMembers(
      tx,
      recipients.map(({ id }) =>
        buildPublishMessage({ rotaWeek, branch, workingShifts, changes, membershipId: id }),
      ),
    );
    broadcastToOrganisation(tx, actor.orgId, ['rota']);
    return { rotaWeek, notifiedCount: recipients.length, ...notices };
  });
}
