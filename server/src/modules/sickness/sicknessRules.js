import { addDays } from '../../lib/dates.js';
import { canDecideForMember } from '../../lib/permissions.js';

export const SELF_CERTIFIED_DAY_COUNT = 7;

/** Returns the inclusive date range of `episode`. One with no `endDate` runs to today. */
export function getEpisodeRange({ startDate, endDate }, today) {
  return { startDate, endDate: endDate ?? (today > startDate ? today : startDate) };
}

/** Returns the eighth calendar day of `episode`, or null when it ends before that. */
export function getFitNoteDate({ startDate, endDate }) {
  const fitNoteDate = addDays(startDate, SELF_CERTIFIED_DAY_COUNT);
  return endDate === null || endDate >= fitNoteDate ? fitNoteDate : null;
}

export function isFitNoteDue(episode, today) {
  const fitNoteDate = getFitNoteDate(episode);
  return fitNoteDate !== null && fitNoteDate <= today && episode.fitNoteFileIds.length === 0;
}

/** `ended` is an episode whose last day has passed, and which no manager has closed. */
export function getEpisodeStatus({ endDate, closedAt }, today) {
  if (closedAt) return 'closed';
  return endDate !== null && endDate < today ? 'ended' : 'open';
}

export function getAllowedActions(actor, member, episode, today) {
  const canManage = canDecideForMember(actor, 'staff.view', member);
  const canEditOwn = actor.membershipId === member.id && !episode.closedAt;
  return {
    canManage,
    canClose: canManage && !episode.closedAt,
    canChangeDates: canManage || canEditOwn,
    // After its first day an episode is part of the attendance record, which only a manager can erase.
    canDelete: canManage || (canEditOwn && episode.startDate >= today),
  };
}
