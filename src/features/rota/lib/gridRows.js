import { formatCount, formatHours, toDecimalHours } from '../../../lib/numberFormats';
import { getFirstName } from '../../../lib/textFormats';
import { getRowHeight } from './gridLayout';

function describeHours({ plannedMinutes, thresholdMinutes, overtimeMinutes }) {
  if (thresholdMinutes === null) return { detail: formatHours(plannedMinutes) };
  const overtimeText = overtimeMinutes > 0 ? `, ${formatHours(overtimeMinutes)} overtime` : '';
  return {
    detail: `${toDecimalHours(plannedMinutes)}/${toDecimalHours(thresholdMinutes)}`,
    accessibleDetail: `${formatHours(plannedMinutes)} of ${formatHours(thresholdMinutes)}${overtimeText}`,
    isOvertime: overtimeMinutes > 0,
  };
}

function buildMemberHeader(member, members) {
  const firstName = getFirstName(member.name);
  const isFirstNameShared = members.some(
    (other) => other !== member && getFirstName(other.name) === firstName,
  );
  return {
    name: member.name,
    title: member.isCurrentUser ? 'You' : firstName,
    surname: isFirstNameShared && !member.isCurrentUser ? member.name.slice(firstName.length + 1) : '',
    ...(member.hours ? describeHours(member.hours) : { detail: member.roleLabel }),
  };
}

function buildRow({ id, isAssignable, isCurrentUser, markers = [] }, header, shifts, dayLabels) {
  const rowShifts = shifts.filter((shift) => shift.membershipId === id);
  const cells = dayLabels.map((dayLabel, dayIndex) => {
    const weekday = dayIndex + 1;
    const isInCell = (item) => item.weekday === weekday;
    return {
      membershipId: id,
      weekday,
      label: `${header.name}, ${dayLabel}`,
      shifts: rowShifts
        .filter(isInCell)
        .sort((first, second) => first.startTime.localeCompare(second.startTime)),
      markers: markers.filter(isInCell),
    };
  });
  const tileCount = Math.max(1, ...cells.map((cell) => cell.shifts.length + cell.markers.length));
  return {
    key: id ?? 'open',
    header,
    isAssignable,
    isCurrentUser,
    cells,
    tileCount,
    height: getRowHeight(tileCount),
  };
}

/**
 * Builds the rows of a rota or a pattern: the current user's if it is marked, open shifts, then the other members.
 *
 * @param {object} grid
 * @param {object[]} grid.members `{ id, name, roleLabel, isAssignable }`, and optionally `hours`, `markers` and `isCurrentUser`.
 * @param {object[]} grid.shifts Each has a `weekday`, as each marker does.
 * @param {string[]} grid.dayLabels The seven column names, for screen readers.
 */
export function buildGridRows({ members, shifts, dayLabels, canEdit }) {
  const rows = members.map((member) =>
    buildRow(member, buildMemberHeader(member, members), shifts, dayLabels),
  );
  const openShiftCount = shifts.filter((shift) => shift.membershipId === null).length;
  if (canEdit || openShiftCount > 0) {
    const header = { name: 'Open shifts', title: 'Open', detail: formatCount(openShiftCount, 'shift') };
    rows.unshift(buildRow({ id: null, isAssignable: canEdit }, header, shifts, dayLabels));
  }
  return [...rows.filter((row) => row.isCurrentUser), ...rows.filter((row) => !row.isCurrentUser)];
}
