import { inArray } from 'drizzle-orm';
import { shifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { describeShiftNotice } from '../shifts/shiftResponses.js';
import { deferOverlapConstraints, upsertShifts } from '../shifts/shiftStorage.js';
import { findDraftBlocker, omitSickness } from './draftAssignments.js';
import { buildRestoredShift } from './draftDiff.js';
import { lockDraft } from './draftLookup.js';

/** A published shift stays with its sick assignee, whoever discards the draft. */
function findRestoreBlocker(actor, schedule, shift) {
  if (!schedule || shift.hasTimeEntry) return null;
  const otherWeekShifts = schedule.shifts.filter(({ rotaWeekId }) => rotaWeekId !== shift.rotaWeekId);
  return findDraftBlocker(actor, { ...omitSickness(schedule), shifts: otherWeekShifts }, shift);
}

/** Resets the working copy to the published copy. A shift that its assignee can no longer work is opened. */
export function discardDraft(context, actor, rotaWeekId) {
  return runTransaction(context, async (tx) => {
    const { rotaWeek, membershipIds, changes } = await lockDraft(tx, actor, rotaWeekId);
    const schedules = await loadSchedules(tx, actor.organisation, {
      membershipIds,
      fromDate: rotaWeek.weekStart,
      toDate: rotaWeek.weekStart,
    });

    const addedShiftIds = changes.filter(({ before }) => !before).map(({ after }) => after.id);
    const restorations = changes
      .filter(({ before }) => before)
      .map(buildRestoredShift)
      .map((shift) => ({
        shift,
        blocker: findRestoreBlocker(actor, schedules.get(shift.membershipId), shift),
      }));

    await deferOverlapConstraints(tx);
    await tx.db.delete(shifts).where(inArray(shifts.id, addedShiftIds));
    await upsertShifts(
      tx,
      shifts,
      restorations.map(({ shift, blocker }) => (blocker ? { ...shift, membershipId: null } : shift)),
    );
    broadcastToManagers(tx, actor.orgId, ['rota']);

    const openedShifts = restorations
      .filter(({ blocker }) => blocker)
      .map(({ shift, blocker }) => describeShiftNotice(shift, blocker.message));
    return { rotaWeek, openedShifts };
  });
}
