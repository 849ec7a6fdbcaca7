// Colleagues' absences that overlap a leave request.
import { getWeekday, getWeekStart } from '../../lib/dates.js';
import { getFirstName } from '../../lib/formatting.js';
import { doLeaveRangesOverlap } from './leaveRules.js';

const FRIDAY = 5;
const MAX_NAME_COUNT = 3;
const nameListFormat = new Intl.ListFormat('en-GB');

/**
 * Lists the absences that overlap `range`, of those who share a branch with `member`.
 *
 * @param {{ member: object, absences: object[] }[]} absentMembers From `listAbsentMembers`.
 */
export function listColleagueAbsences(absentMembers, member, range) {
  const isColleague = ({ id, branchIds }) =>
    id !== member.id && branchIds.some((branchId) => member.branchIds.includes(branchId));
  return absentMembers
    .filter((absentMember) => isColleague(absentMember.member))
    .flatMap(({ absences }) => absences)
    .filter((absence) => doLeaveRangesOverlap(absence, range))
    .map(({ membershipId, name, kind, startDate, endDate, isOpenEnded }) => ({
      membershipId,
      name,
      kind,
      startDate,
      endDate: isOpenEnded ? null : endDate,
    }));
}

function describePeriod({ startDate, endDate }) {
  if (startDate === endDate) return 'that day';
  const isWholeWeek = startDate === getWeekStart(endDate) && getWeekday(endDate) >= FRIDAY;
  return isWholeWeek ? 'that week' : 'on those days';
}

function describeGroup(absences, singularText, pluralText) {
  const names = [
    ...new Map(absences.map(({ membershipId, name }) => [membershipId, getFirstName(name)])).values(),
  ];
  if (names.length === 0) return [];
  const subject = names.length > MAX_NAME_COUNT ? `${names.length} others` : nameListFormat.format(names);
  return [`${subject} ${names.length === 1 ? singularText : pluralText}.`];
}

/** `Nobody else is off that week.` or `Tom is also off. Leah has also asked.` */
export function summarizeColleagueAbsences(absences, range) {
  if (absences.length === 0) return `Nobody else is off ${describePeriod(range)}.`;
  return [
    ...describeGroup(
      absences.filter(({ kind }) => kind !== 'pending'),
      'is also off',
      'are also off',
    ),
    ...describeGroup(
      absences.filter(({ kind }) => kind === 'pending'),
      'has also asked',
      'have also asked',
    ),
  ].join(' ');
}
