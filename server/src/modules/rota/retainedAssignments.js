import { findAssignmentBlocker } from '../assignments/assessAssignment.js';

/**
 * Returns why a copied, repeated or restored shift cannot keep its assignee, or null. Sickness is no reason:
 * a sick member's shift stays theirs, and an episode without an end date would open every later shift.
 */
export function findRetentionBlocker(schedule, shift) {
  const absences = schedule.absences.filter(({ kind }) => kind === 'leave');
  return findAssignmentBlocker({ ...schedule, absences }, shift, { draftRotaWeekId: shift.rotaWeekId });
}
