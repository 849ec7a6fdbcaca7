import { eq } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { runTransaction } from '../../db/transaction.js';
import { addDays } from '../../lib/dates.js';
import {
  createConflictError,
  createForbiddenError,
  createNotFoundError,
  createValidationError,
} from '../../lib/errors.js';
import { formatDate } from '../../lib/formatting.js';
import { requireDecisionPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { notifyManagers, notifyRotaEditors } from '../absences/absenceNotifications.js';
import { attachFile, deleteFile } from '../files/fileService.js';
import { restoreLeaveDays } from '../leave/restoration.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { formatEpisodeDates, getEpisode } from './episodeLookup.js';
import { notifyEpisodeViewers, updateEpisode } from './episodeStorage.js';
import { describeEpisodeDetail } from './episodeViews.js';
import { getAllowedActions, getEpisodeRange } from './sicknessRules.js';

const MAX_FIT_NOTE_COUNT = 20;
const MAX_RETURN_DELAY_DAYS = 400;

/** Takes the membership lock, which serialises all changes to the member's episodes, and rereads the episode. */
async function lockEpisode(tx, actor, episodeId) {
  const unlockedRow = await getEpisode(tx, actor, episodeId);
  await lockMemberships(tx, [unlockedRow.member.id]);
  const { episode, member } = await getEpisode(tx, actor, episodeId);
  const today = getToday(tx, actor.organisation);
  return { episode, member, today, ...getAllowedActions(actor, member, episode, today) };
}

/** Runs `applyChange` with the result of `lockEpisode`, and describes the row that it returns. */
function changeEpisode(context, actor, episodeId, applyChange) {
  return runTransaction(context, async (tx) => {
    const lockedEpisode = await lockEpisode(tx, actor, episodeId);
    return describeEpisodeDetail(tx, actor, lockedEpisode.member, await applyChange(tx, lockedEpisode));
  });
}

function requireEditableDates({ episode, canChangeDates, canDelete }, startDate) {
  if (!canChangeDates) throw createForbiddenError('This is closed. Ask a manager to change it.');
  // A later `startDate` erases recorded days, so it needs the same right as a deletion.
  if (startDate > episode.startDate && !canDelete) {
    throw createValidationError({ startDate: 'Ask a manager to make the first day later.' });
  }
}

/** Removing the end date of a closed episode reopens it. */
export function setEpisodeDates(context, actor, episodeId, { startDate, endDate }) {
  return changeEpisode(context, actor, episodeId, async (tx, lockedEpisode) => {
    requireEditableDates(lockedEpisode, startDate);
    const { episode, member } = lockedEpisode;
    const updatedEpisode = await updateEpisode(tx, episode, {
      startDate,
      endDate,
      closedAt: endDate && episode.closedAt,
    });
    await notifyEpisodeViewers(tx, actor, member, updatedEpisode);
    const isExtended = episode.endDate !== null && (endDate === null || endDate > episode.endDate);
    if (isExtended) {
      await notifyRotaEditors(tx, actor, member, { startDate: addDays(episode.endDate, 1), endDate });
    }
    return updatedEpisode;
  });
}

export function setEpisodeNotes(context, actor, episodeId, { notes }) {
  return changeEpisode(context, actor, episodeId, (tx, { episode, member }) => {
    requireDecisionPermission(actor, 'staff.view', member);
    return updateEpisode(tx, episode, { notes });
  });
}

export function closeEpisode(context, actor, episodeId, { returnDate }) {
  return changeEpisode(context, actor, episodeId, (tx, { episode, member, today }) => {
    requireDecisionPermission(actor, 'staff.view', member);
    if (episode.closedAt) throw createConflictError('episode_closed', 'This has already been closed.');
    if (returnDate <= episode.startDate) {
      throw createValidationError({
        returnDate: `Choose a day after ${formatDate(episode.startDate)}, the first day off.`,
      });
    }
    if (returnDate > addDays(today, MAX_RETURN_DELAY_DAYS)) {
      throw createValidationError({ returnDate: `Choose a day in the next ${MAX_RETURN_DELAY_DAYS} days.` });
    }
    return updateEpisode(tx, episode, { endDate: addDays(returnDate, -1), closedAt: tx.getCurrentTime() });
  });
}

export function restoreEpisodeLeave(context, actor, episodeId) {
  return changeEpisode(context, actor, episodeId, async (tx, { episode, member, today }) => {
    requireDecisionPermission(actor, 'leave.approve', member);
    const restoredDays = await restoreLeaveDays(tx, actor, member, getEpisodeRange(episode, today));
    if (restoredDays === 0)
      throw createConflictError('no_leave_to_restore', 'There is no leave to give back.');
    return episode;
  });
}

export function addFitNote(context, actor, episodeId, { fileId }) {
  return changeEpisode(context, actor, episodeId, async (tx, { episode, member }) => {
    if (episode.fitNoteFileIds.length >= MAX_FIT_NOTE_COUNT) {
      throw createConflictError(
        'too_many_fit_notes',
        `A record can have ${MAX_FIT_NOTE_COUNT} fit notes at most.`,
      );
    }
    await attachFile(tx, actor, fileId, { kind: 'fitNote', membershipId: member.id });
    if (member.id === actor.membershipId) {
      await notifyManagers(tx, actor, 'staff.view', member, {
        title: `${member.name} added a document`,
        body: `For their time away: ${formatEpisodeDates(episode)}.`,
        path: `/sickness/${episode.id}`,
      });
    }
    return updateEpisode(tx, episode, { fitNoteFileIds: [...episode.fitNoteFileIds, fileId] });
  });
}

export function deleteFitNote(context, actor, episodeId, fileId) {
  return changeEpisode(context, actor, episodeId, async (tx, { episode, member }) => {
    requireDecisionPermission(actor, 'staff.view', member);
    if (!episode.fitNoteFileIds.includes(fileId)) throw createNotFoundError('fit note');
    await deleteFile(tx, fileId);
    return updateEpisode(tx, episode, {
      fitNoteFileIds: episode.fitNoteFileIds.filter((id) => id !== fileId),
    });
  });
}

export function deleteEpisode(context, actor, episodeId) {
  return runTransaction(context, async (tx) => {
    const { episode, member, canDelete } = await lockEpisode(tx, actor, episodeId);
    if (!canDelete) throw createForbiddenError('Ask a manager to remove this.');
    await tx.db.delete(sicknessEpisodes).where(eq(sicknessEpisodes.id, episode.id));
    for (const fileId of episode.fitNoteFileIds) await deleteFile(tx, fileId);
    if (member.id === actor.membershipId) {
      await notifyManagers(tx, actor, 'staff.view', member, {
        title: `${member.name} is no longer away`,
        body: `They removed their record: ${formatEpisodeDates(episode)}.`,
        path: '/sickness',
      });
    }
    broadcastToOrganisation(tx, actor.orgId, ['absences']);
  });
}
