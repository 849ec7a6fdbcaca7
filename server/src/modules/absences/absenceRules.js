import { canViewMemberRecords } from '../../lib/permissions.js';
import { doRangesOverlap, getShiftEndDate } from '../shifts/shiftTimes.js';

/** The one rule for who sees sickness: the member, and holders of `staff.view` at one of their branches. */
export const canViewSickness = (actor, member) => canViewMemberRecords(actor, 'staff.view', member);

/** Leave is masked too, because otherwise `away` would mean sickness. */
export const getVisibleAbsenceKind = (actor, member, absence) =>
  canViewSickness(actor, member) ? absence.kind : 'away';

export const isAbsentOn = (absence, date) => absence.startDate <= date && (absence.endDate ?? date) >= date;

/** Returns the local date-times that leave covers, as strings that compare correctly with `<` and `>`. */
export const getLeaveInterval = ({ startDate, endDate, halfStart, halfEnd }) => ({
  start: `${startDate}T${halfStart ? '12:00' : '00:00'}`,
  end: `${endDate}T${halfEnd ? '12:00' : '24:00'}`,
});

export function getAbsentPart(absence, date) {
  if (absence.halfStart && date === absence.startDate) return 'afternoon';
  return absence.halfEnd && date === absence.endDate ? 'morning' : 'day';
}

/** Describes one member's `absences` on each of `dates` that they cover, as `actor` may see them. */
export function describeAbsentDates(actor, dates, member, absences) {
  return dates.flatMap((date) => {
    const dayAbsences = absences.filter((absence) => isAbsentOn(absence, date));
    if (dayAbsences.length === 0) return [];
    // One item for each date: a second one during leave would disclose sickness.
    const absence = dayAbsences.find(({ kind }) => kind === 'sickness') ?? dayAbsences[0];
    const part = dayAbsences.length > 1 ? 'day' : getAbsentPart(absence, date);
    return [{ date, kind: getVisibleAbsenceKind(actor, member, absence), part }];
  });
}

/** Leave affects a shift that overlaps it in time. Sickness affects a shift that starts on a sick day. */
export function isShiftDuringAbsence(shift, absence) {
  if (absence.kind === 'sickness') return isAbsentOn(absence, shift.date);
  return doRangesOverlap(
    { start: `${shift.date}T${shift.startTime}`, end: `${getShiftEndDate(shift)}T${shift.endTime}` },
    getLeaveInterval(absence),
  );
}

export function isAssigneeAway(shift, absences) {
  return absences.some(
    (absence) => absence.membershipId === shift.membershipId && isShiftDuringAbsence(shift, absence),
  );
}
