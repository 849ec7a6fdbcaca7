import { addDays, getWeekStart } from '../../lib/dates.js';
import { formatHours } from '../../lib/formatting.js';
import { assessAssignment } from '../assignments/assessAssignment.js';
import { isOvertimeWarning } from '../assignments/warnings/overtime.js';
import { isRoleWarning } from '../assignments/warnings/roleLabel.js';
import { findContractOn } from '../contracts/contractTerms.js';
import { calculateShiftMinutes } from '../shifts/shiftTimes.js';

function assessCandidate(actor, schedule, shift) {
  const { blocker, warnings, plannedMinutes, overtimeMinutes } = assessAssignment(schedule, shift, { actor });
  const shiftMinutes = calculateShiftMinutes(shift);
  const contract = findContractOn(schedule.contractVersions, addDays(getWeekStart(shift.date), 6));
  const contractMinutes = Math.round((contract?.hoursPerWeek ?? 0) * 60);
  return {
    member: schedule.member,
    // Someone who lacks the role would leave the shortfall in place.
    canCover: !blocker && !warnings.some(isRoleWarning),
    warnings: warnings.filter((warning) => !isOvertimeWarning(warning)),
    addedOvertimeMinutes: Math.min(overtimeMinutes, shiftMinutes),
    minutesUnderContract: Math.max(0, contractMinutes - (plannedMinutes - shiftMinutes)),
    isFreeAllDay: schedule.shifts.every(({ id, date }) => id === shift.id || date !== shift.date),
  };
}

const compareCandidates = (first, second) =>
  first.warnings.length - second.warnings.length ||
  first.addedOvertimeMinutes - second.addedOvertimeMinutes ||
  second.minutesUnderContract - first.minutesUnderContract ||
  first.member.name.localeCompare(second.member.name);

function formatReason({ warnings, addedOvertimeMinutes, minutesUnderContract, isFreeAllDay }) {
  const overtimeText = addedOvertimeMinutes > 0 && `Adds ${formatHours(addedOvertimeMinutes)} overtime`;
  if (warnings.length > 0)
    return [...warnings.map(({ message }) => message), overtimeText && `${overtimeText}.`]
      .filter(Boolean)
      .join(' ');
  if (overtimeText) return overtimeText;
  if (minutesUnderContract > 0) return `${formatHours(minutesUnderContract)} under contract`;
  return isFreeAllDay ? 'Free all day' : 'Free then';
}

/** Lists the members of `schedules` who can cover `shift`: fewest warnings first, then least overtime, then most hours under contract. */
export function rankCandidates(actor, schedules, shift) {
  return schedules
    .map((schedule) => assessCandidate(actor, schedule, shift))
    .filter((candidate) => candidate.canCover)
    .sort(compareCandidates)
    .map((candidate) => ({
      member: candidate.member,
      reason: formatReason(candidate),
      hasWarning: candidate.warnings.length > 0 || candidate.addedOvertimeMinutes > 0,
    }));
}
