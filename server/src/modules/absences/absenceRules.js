import { addDays } from '../../lib/dates.js';
import { createConflictError } from '../../lib/errors.js';
import { getFirstName } from '../../lib/formatting.js';
import { canViewMemberRecords } from '../../lib/permissions.js';
import { doRangesOverlap, getShiftEndDate } from '../shifts/shiftTimes.js';

const PROJECTED_DAY_COUNT = 14;

/** The one rule for who sees sickness: the member, and holders of `staff.view` at one of their branches. */
export const canViewSickness = (actor, member) => canViewMemberRecords(actor, 'staff.view', member);

/** Leave is masked too, because otherwise `away` would mean sickness. */
const getVisibleAbsenceKind = (actor, member, absence) =>
  canViewSickness(actor, member) ? absence.kind : 'away';

export const canViewLeave = (actor, member) => canViewMemberRecords(actor, 'leave.approve', member);

/**
 * Whether a list of absences shows `absence` to `actor` at all. Someone who sees the member's leave would
 * recognise any other absence as sickness, so for them it is left out instead of masked.
 */
export function canListAbsence(actor, member, absence) {
  if (absence.kind === 'pending') return canViewLeave(actor, member);
  return absence.kind === 'leave' || canViewSickness(actor, member) || !canViewLeave(actor, member);
}

export function requireActiveMember({ name, status }) {
  if (status !== 'active')
    throw createConflictError('member_inactive', `${getFirstName(name)} isn't on the team.`);
}

/** Returns `endDate`, or for an absence without one the last date that lists and calendars assume. */
export function projectEndDate({ startDate, endDate }, today) {
  return endDate ?? addDays(startDate > today ? startDate : today, PROJECTED_DAY_COUNT);
}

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
