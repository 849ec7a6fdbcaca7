import { addDays, getWeekStart } from '../../lib/dates.js';
import { formatDate, formatTimeRange, getFirstName } from '../../lib/formatting.js';
import { canViewMemberRecords } from '../../lib/permissions.js';
import { isShiftDuringAbsence } from '../absences/absenceRules.js';
import { getWeeklyThresholdMinutes } from '../contracts/contractTerms.js';
import { doRangesOverlap } from '../shifts/shiftTimes.js';
import { calculatePlannedHours, removeDuplicateCopies } from './plannedHours.js';
import { checkAvailability } from './warnings/availability.js';
import { checkDailyHours } from './warnings/dailyHours.js';
import { checkDailyRest } from './warnings/dailyRest.js';
import { checkOvertime } from './warnings/overtime.js';
import { checkRestBreak } from './warnings/restBreak.js';
import { checkRoleLabel } from './warnings/roleLabel.js';
import { checkWeeklyHours } from './warnings/weeklyHours.js';
import { checkWeeklyRest } from './warnings/weeklyRest.js';
import { getWorkingTimeLimits } from './workingTimeLimits.js';

// Each returns `{ code, message }` or null. Warnings are listed in this order.
const WARNING_CHECKS = [
  checkRoleLabel,
  checkAvailability,
  checkDailyRest,
  checkWeeklyRest,
  checkDailyHours,
  checkWeeklyHours,
  checkRestBreak,
  checkOvertime,
];

function describeOverlap(firstName, shift, otherShift) {
  const branchText = otherShift.branchId === shift.branchId ? '' : ` at ${otherShift.branchName}`;
  const dateText = otherShift.date === shift.date ? 'that day' : `on ${formatDate(otherShift.date)}`;
  return `${firstName} already works ${formatTimeRange(otherShift)}${branchText} ${dateText}.`;
}

function listOtherShifts(schedule, shift, { draftRotaWeekId, releasedShiftId }) {
  return schedule.shifts.filter(
    ({ id, rotaWeekId, isPublishedCopy }) =>
      id !== shift.id && id !== releasedShiftId && !(isPublishedCopy && rotaWeekId === draftRotaWeekId),
  );
}

/** Returns only the `blocker` of `assessAssignment`, which is much cheaper when many shifts are assessed. */
export function findAssignmentBlocker(schedule, shift, options = {}) {
  const { member, absences } = schedule;
  const firstName = getFirstName(member.name);
  if (member.status !== 'active')
    return { code: 'member_inactive', message: `${firstName} isn't on the team.` };
  // Leave and sickness share a code and message, so that the refusal does not disclose sickness.
  if (absences.some((absence) => isShiftDuringAbsence(shift, absence))) {
    return { code: 'member_absent', message: `${firstName} is away then.` };
  }
  const overlappingShift = listOtherShifts(schedule, shift, options).find((otherShift) =>
    doRangesOverlap(shift, otherShift),
  );
  return overlappingShift
    ? { code: 'shift_overlap', message: describeOverlap(firstName, shift, overlappingShift) }
    : null;
}

function calculateWeekHours({ organisation, contractVersions }, shift, otherShifts) {
  const weekStart = getWeekStart(shift.date);
  const weekEnd = addDays(weekStart, 6);
  const weekShifts = otherShifts.filter(({ date }) => date >= weekStart && date <= weekEnd);
  return calculatePlannedHours(
    [...weekShifts, shift],
    getWeeklyThresholdMinutes(organisation, contractVersions, weekEnd),
  );
}

function getVisibleLimits(actor, member, date) {
  const limits = getWorkingTimeLimits(member.dateOfBirth, date);
  return actor && canViewMemberRecords(actor, 'staff.view', member) ? limits : { ...limits, qualifier: '' };
}

/**
 * Decides whether the member of `schedule` can work `shift` (`blocker` is null), and with which warnings.
 *
 * @param {import('./scheduleLookup.js').Schedule} schedule
 * @param {object} shift Has `branchId`, `date`, local times, instants, `breakMin` and `label`, and `id` when it exists.
 * @param {object} [options]
 * @param {string} [options.draftRotaWeekId] The rota week whose working copy is being edited. Its published
 *   copy is ignored; every other rota week counts with both copies.
 * @param {string} [options.releasedShiftId] A shift that the member gives up in exchange.
 * @param {object} [options.actor] The reader of the warnings. They state the member's age group only when
 *   `actor` can view the member's profile.
 */
export function assessAssignment(schedule, shift, options = {}) {
  const { member } = schedule;
  const { actor } = options;
  const name = actor?.membershipId === member.id ? 'you' : getFirstName(member.name);
  const otherShifts = removeDuplicateCopies(listOtherShifts(schedule, shift, options));
  const hours = calculateWeekHours(schedule, shift, otherShifts);
  const limits = getVisibleLimits(actor, member, shift.date);
  const assignment = { schedule, shift, otherShifts, hours, limits, name };
  return {
    blocker: findAssignmentBlocker(schedule, shift, options),
    warnings: WARNING_CHECKS.map((checkAssignment) => checkAssignment(assignment)).filter(Boolean),
    ...hours,
  };
}
