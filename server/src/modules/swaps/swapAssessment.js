// In this file `swap` holds the current published shifts, not their snapshots.
import { createConflictError } from '../../lib/errors.js';
import { formatDate, getFirstName } from '../../lib/formatting.js';
import { assessAssignment, findAssignmentBlocker } from '../assignments/assessAssignment.js';
import { canWorkLabel } from '../assignments/roleLabels.js';
import { loadSchedules } from '../assignments/scheduleLookup.js';
import { isRoleWarning } from '../assignments/warnings/roleLabel.js';
import { findOverlappingWindow } from '../availability/unavailableWindows.js';
import { listReassignmentShortfalls } from '../cover/shortfallService.js';
import { isSwapManager, listParticipantIds, listReassignments, listSwapShifts } from './swapRules.js';

// The overlapping shift can be a draft, which staff do not see, so its times are left out.
const OWN_BLOCKER_MESSAGES = {
  member_absent: "You're away then.",
  shift_overlap: 'You already have a shift then, or your manager is planning one.',
};

/** Loads the schedules of `membershipIds` for the dates of `shifts`, which must not be empty. */
export function loadShiftSchedules(context, actor, membershipIds, shifts) {
  const dates = shifts.map((shift) => shift.date).sort();
  return loadSchedules(context, actor.organisation, {
    membershipIds,
    fromDate: dates[0],
    toDate: dates.at(-1),
  });
}

export function loadSwapSchedules(context, actor, swap) {
  return loadShiftSchedules(context, actor, listParticipantIds(swap), listSwapShifts(swap));
}

const listGainedShifts = (swap) => listReassignments(swap).filter(({ membershipId }) => membershipId);

/** Assesses each participant for the shift that they gain. */
export function assessSwap(swap, schedules) {
  const assessments = listGainedShifts(swap).map(({ shift, membershipId, releasedShiftId }) => {
    const schedule = schedules.get(membershipId);
    return {
      member: schedule.member,
      shift,
      blocker: findAssignmentBlocker(schedule, shift, { releasedShiftId }),
    };
  });
  return {
    blockedAssessment: assessments.find(({ blocker }) => blocker),
    isRoleMismatch: assessments.some(({ member, shift }) => !canWorkLabel(member.roleLabels, shift.label)),
  };
}

/** Whether a participant would gain a shift at a time that they marked as unavailable. */
export function hasUnavailableParticipant(swap, schedules) {
  return listGainedShifts(swap).some(({ shift, membershipId }) =>
    findOverlappingWindow(schedules.get(membershipId).unavailablePeriods, shift),
  );
}

/** Throws 409 unless each participant can work the shift that they gain. A colleague is not told the reason. */
export function requireWorkableSwap(actor, swap, schedules) {
  const { blockedAssessment } = assessSwap(swap, schedules);
  if (!blockedAssessment) return;
  const { member, blocker } = blockedAssessment;
  if (member.id === actor.membershipId)
    throw createConflictError(blocker.code, OWN_BLOCKER_MESSAGES[blocker.code] ?? blocker.message);
  if (isSwapManager(actor, swap)) throw createConflictError(blocker.code, blocker.message);
  throw createConflictError('colleague_unavailable', `${getFirstName(member.name)} can't work that shift.`);
}

/** Lists the shortfalls that the swap would create in the published copy, as sentences. */
export async function listShortfallWarnings(context, actor, swap, schedules) {
  const reassignments = listReassignments(swap).map(({ shift, membershipId }) => ({
    shift,
    member: schedules.get(membershipId)?.member ?? null,
  }));
  const shortfalls = await listReassignmentShortfalls(context, actor.organisation, {
    reassignments,
    isPublishedCopy: true,
  });
  return shortfalls.map(({ date, message }) => `${message} on ${formatDate(date)}.`);
}

/** Apart from the role, a member's warnings can disclose their age, contract or availability, so a colleague sees none of them. */
function listMemberWarnings(actor, swap, schedules) {
  return listGainedShifts(swap).flatMap(({ shift, membershipId, releasedShiftId }) => {
    const isOwn = membershipId === actor.membershipId;
    const schedule = schedules.get(membershipId);
    const publishedSchedule = {
      ...schedule,
      shifts: schedule.shifts.filter(({ isPublishedCopy }) => isPublishedCopy),
    };
    const { warnings } = assessAssignment(publishedSchedule, shift, { releasedShiftId, actor });
    const visibleWarnings = isOwn || isSwapManager(actor, swap) ? warnings : warnings.filter(isRoleWarning);
    return visibleWarnings.map(({ message }) => message);
  });
}

export async function listSwapWarnings(context, actor, swap, schedules) {
  const shortfallWarnings = await listShortfallWarnings(context, actor, swap, schedules);
  return [...new Set([...shortfallWarnings, ...listMemberWarnings(actor, swap, schedules)])];
}
