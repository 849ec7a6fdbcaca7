import { addDays, getWeekStart } from '../../lib/dates.js';
import { formatDate, formatHours, formatTimeRange, getFirstName } from '../../lib/formatting.js';
import { isShiftDuringAbsence } from '../absences/absenceRules.js';
import { getWeeklyThresholdMinutes } from '../contracts/contractTerms.js';
import { doRangesOverlap } from '../shifts/shiftTimes.js';
import { calculatePlannedHours, removeDuplicateCopies } from './plannedHours.js';

function describeOverlap(firstName, shift, otherShift) {
  const branchText = otherShift.branchId === shift.branchId ? '' : ` at ${otherShift.branchName}`;
  const dateText = otherShift.date === shift.date ? 'that day' : `on ${formatDate(otherShift.date)}`;
  return `${firstName} already works ${formatTimeRange(otherShift)}${branchText} ${dateText}.`;
}

function findBlocker({ member, absences }, shift, otherShifts) {
  const firstName = getFirstName(member.name);
  if (member.status !== 'active')
    return { code: 'member_inactive', message: `${firstName} isn't on the team.` };
  // Leave and sickness share a code and message, so that the refusal does not disclose sickness.
  if (absences.some((absence) => isShiftDuringAbsence(shift, absence))) {
    return { code: 'member_absent', message: `${firstName} is away then.` };
  }
  const overlappingShift = otherShifts.find((otherShift) => doRangesOverlap(shift, otherShift));
  return overlappingShift
    ? { code: 'shift_overlap', message: describeOverlap(firstName, shift, overlappingShift) }
    : null;
}

function calculateWeekHours({ organisation, contractVersions }, shift, otherShifts) {
  const weekStart = getWeekStart(shift.date);
  const weekEnd = addDays(weekStart, 6);
  const weekShifts = removeDuplicateCopies(otherShifts).filter(
    ({ date }) => date >= weekStart && date <= weekEnd,
  );
  return calculatePlannedHours(
    [...weekShifts, shift],
    getWeeklyThresholdMinutes(organisation, contractVersions, weekEnd),
  );
}

function listOvertimeWarnings({ organisation, member }, { plannedMinutes, overtimeMinutes }) {
  if (overtimeMinutes === 0) return [];
  const thresholdName = organisation.weeklyThresholdHours === null ? 'contract' : 'the weekly limit';
  const message = `Takes ${getFirstName(member.name)} to ${formatHours(plannedMinutes)} this week, ${formatHours(overtimeMinutes)} over ${thresholdName}.`;
  return [{ code: 'overtime', message }];
}

/**
 * Decides whether the member of `schedule` can work `shift` (`blocker` is null), and with which warnings.
 *
 * @param {import('./scheduleLookup.js').Schedule} schedule
 * @param {object} shift Has `branchId`, `date`, local times, instants and `breakMin`, and `id` when it exists.
 * @param {object} [options]
 * @param {string} [options.draftRotaWeekId] The rota week whose working copy is being edited. Its published
 *   copy is ignored; every other rota week counts with both copies.
 * @param {string} [options.releasedShiftId] A shift that the member gives up in exchange.
 */
export function assessAssignment(schedule, shift, { draftRotaWeekId, releasedShiftId } = {}) {
  const otherShifts = schedule.shifts.filter(
    ({ id, rotaWeekId, isPublishedCopy }) =>
      id !== shift.id && id !== releasedShiftId && !(isPublishedCopy && rotaWeekId === draftRotaWeekId),
  );
  const hours = calculateWeekHours(schedule, shift, otherShifts);
  return {
    blocker: findBlocker(schedule, shift, otherShifts),
    warnings: listOvertimeWarnings(schedule, hours),
    ...hours,
  };
}
