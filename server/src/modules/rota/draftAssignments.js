// Assignment rules of the working copy. Sickness is not a blocker here: a sick member's shift stays theirs,
// and an episode without an end date would otherwise block every later week.
import { getFirstName } from '../../lib/formatting.js';
import { isAssigneeAway } from '../absences/absenceRules.js';
import { assessAssignment, findAssignmentBlocker } from '../assignments/assessAssignment.js';

const omitSickness = (schedule) => ({
  ...schedule,
  absences: schedule.absences.filter(({ kind }) => kind !== 'sickness'),
});

const buildAbsenceWarning = (member) => ({
  code: 'member_absent',
  message: `${getFirstName(member.name)} is away then, so this shift won't count as cover.`,
});

/** Returns why `shift` cannot be assigned to the member of `schedule`, or null. */
export function findDraftBlocker(schedule, shift) {
  return findAssignmentBlocker(omitSickness(schedule), shift, { draftRotaWeekId: shift.rotaWeekId });
}

export function listDraftWarnings(schedule, shift) {
  const { warnings } = assessAssignment(schedule, shift, { draftRotaWeekId: shift.rotaWeekId });
  return isAssigneeAway(shift, schedule.absences)
    ? [buildAbsenceWarning(schedule.member), ...warnings]
    : warnings;
}
