import { formatLongDate, formatTimeRange } from '../../../lib/dateFormats';
import { buildGridRows } from './gridRows';

const ABSENCE_LABELS = { leave: 'Leave', sickness: 'Sick', away: 'Away' };
const HALF_DAY_LABELS = { morning: 'am', afternoon: 'pm' };

function buildAbsenceMarker({ date, kind, part }) {
  const label = ABSENCE_LABELS[kind];
  return part === 'day'
    ? { date, kind, lines: [label], description: label }
    : { date, kind, lines: [label, HALF_DAY_LABELS[part]], description: `${label} in the ${part}` };
}

function buildOtherBranchMarker(shift) {
  return {
    date: shift.date,
    kind: 'otherBranch',
    lines: [shift.branchName.split(' ')[0]],
    description: `At ${shift.branchName} ${formatTimeRange(shift)}`,
  };
}

function buildUnavailabilityMarker(period) {
  return {
    date: period.date,
    kind: 'unavailable',
    lines: period.isAllDay ? ["Can't", 'work'] : [period.startTime, period.endTime],
    description: `Can't work ${period.isAllDay ? 'all day' : formatTimeRange(period)}`,
  };
}

function listMarkers(member, shifts, unavailability) {
  const belongsToMember = (item) => item.membershipId === member.id;
  const listDates = (items) => items.map(({ date }) => date);
  const memberShifts = shifts.filter(belongsToMember);
  // A shift's own tile shows the absence that affects it and that day's unavailability, so the row does not grow.
  const affectedDates = listDates(memberShifts.filter((shift) => shift.isAssigneeAway));
  const occupiedDates = listDates([...memberShifts, ...member.otherBranchShifts, ...member.absences]);
  return [
    ...member.otherBranchShifts.map(buildOtherBranchMarker),
    ...member.absences.filter(({ date }) => !affectedDates.includes(date)).map(buildAbsenceMarker),
    ...unavailability
      .filter((period) => belongsToMember(period) && !occupiedDates.includes(period.date))
      .map(buildUnavailabilityMarker),
  ];
}

function getAbsenceLabel(shift, members) {
  if (!shift.isAssigneeAway) return null;
  const { absences } = members.find(({ id }) => id === shift.membershipId);
  return ABSENCE_LABELS[absences.find(({ date }) => date === shift.date)?.kind ?? 'away'];
}

/** Builds the grid rows of a `RotaWeek`. In the published copy, the row of `currentMembershipId` comes first. */
export function buildRotaRows(
  { days, members, shifts, canEdit },
  { currentMembershipId, unavailability = [] },
) {
  const dates = days.map(({ date }) => date);
  const addWeekday = (item) => ({ ...item, weekday: dates.indexOf(item.date) + 1 });

  return buildGridRows({
    canEdit,
    dayLabels: dates.map(formatLongDate),
    shifts: shifts.map((shift) => ({
      ...addWeekday(shift),
      absenceLabel: getAbsenceLabel(shift, members),
      hasUnavailability: unavailability.some(
        ({ membershipId, date }) => membershipId === shift.membershipId && date === shift.date,
      ),
    })),
    members: members.map((member) => ({
      ...member,
      isCurrentUser: !canEdit && member.id === currentMembershipId,
      markers: listMarkers(member, shifts, unavailability).map(addWeekday),
    })),
  });
}
