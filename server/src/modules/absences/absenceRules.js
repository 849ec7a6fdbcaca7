import { canViewMemberRecords } from '../../lib/permissions.js';
import { doRangesOverlap, getShiftEndDate } from '../shifts/shiftTimes.js';

/** The one rule for who sees sickness: the member, and holders of `staff.view` at one of their branches. */
export const canViewSickness = (actor, member) => canViewMemberRecords(actor, 'staff.view', member);

/** Leave is masked too, because otherwise `away` would mean sickness. */
export const getVisibleAbsenceKind = (actor, member, absence) =>
  canViewSickness(actor, member) ? absence.kind : 'away';

export const isAbsentOn = (absence, date) => absence.startDate <= date && (absence.endDate ?? date) >= date;

/** Leave affects a shift that overlaps it in time. Sickness affects a shift that starts on a sick day. */
export function isShiftDuringAbsence(shift, absence) {
  if (absence.kind === 'sickness') return isAbsentOn(absence, shift.date);
  return doRangesOverlap(
    { start: `${shift.date}T${shift.startTime}`, end: `${getShiftEndDate(shift)}T${shift.endTime}` },
    {
      start: `${absence.startDate}T${absence.halfStart ? '12:00' : '00:00'}`,
      end: `${absence.endDate}T${absence.halfEnd ? '12:00' : '24:00'}`,
    },
  );
}

export function isAssigneeAway(shift, absences) {
  return absences.some(
    (absence) => absence.membershipId === shift.membershipId && isShiftDuringAbsence(shift, absence),
  );
}
