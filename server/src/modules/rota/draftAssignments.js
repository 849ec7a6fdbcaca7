// Assignment rules of the working copy.
import { getFirstName } from '../../lib/formatting.js';
import { canViewSickness, isAssigneeAway } from '../absences/absenceRules.js';
import { assessAssignment, findAssignmentBlocker } from '../assignments/assessAssignment.js';

export const omitSickness = (schedule) => ({
  ...schedule,
  absences: schedule.absences.filter(({ kind }) => kind !== 'sickness'),
});

const buildAbsenceWarning = (member) => ({
  code: 'member_absent',
  message: `${getFirstName(member.name)} is away then, so this shift won't count as cover.`,
});

/**
 * Returns why `actor` cannot assign `shift` to the member of `schedule`, or null. Sickness is not a blocker,
 * because an episode without an end date would block every later week. The exception is an actor who cannot
 * view it, to whom a result that differs from leave's would disclose it.
 */
export function findDraftBlocker(actor, schedule, shift) {
  const blockingSchedule = canViewSickness(actor, schedule.member) ? omitSickness(schedule) : schedule;
  return findAssignmentBlocker(blockingSchedule, shift, { draftRotaWeekId: shift.rotaWeekId });
}

export function listDraftWarnings(actor, schedule, shift) {
  const { warnings } = assessAssignment(schedule, shift, { actor, draftRotaWeekId: shift.rotaWeekId });
  return isAssigneeAway(shift, schedule.absences)
    ? [buildAbsenceWarning(schedule.member), ...warnings]
    : warnings;
}
