// Lays a day out in wall-clock minutes from its midnight.
import { formatTimeRange } from '../../../lib/dateFormats';
import { countDaysBetween } from '../../../lib/dates';
import { getFirstName } from '../../../lib/textFormats';
import { getCoolTone } from '../../../theme';

const DAY_MINUTES = 24 * 60;
const MAX_INTERVAL_COUNT = 6;
const MIN_INTERVAL_COUNT = 4;
const STEP_MINUTES = [2, 3, 4, 6, 8, 12].map((hours) => hours * 60);

const parseMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Keeps the shifts or shortfalls that touch `date`. One from the previous night starts at minute 0. */
function listDayRanges(items, date) {
  return items.flatMap((item) => {
    const offsetMinutes = countDaysBetween(date, item.date) * DAY_MINUTES;
    const startMinute = offsetMinutes + parseMinutes(item.startTime);
    const endMinute =
      offsetMinutes + parseMinutes(item.endTime) + (item.endTime <= item.startTime ? DAY_MINUTES : 0);
    return endMinute > 0 && startMinute < DAY_MINUTES
      ? { item, startMinute: Math.max(0, startMinute), endMinute }
      : [];
  });
}

/** `Tom`, or `Tom Hale` when another of `members` has the same first name. */
function formatShortName(name, members) {
  const firstName = getFirstName(name);
  return members.filter((member) => getFirstName(member.name) === firstName).length > 1 ? name : firstName;
}

function buildShiftRow({ item: shift, ...range }, { members, canEdit }) {
  const memberName = members.find(({ id }) => id === shift.membershipId)?.name;
  const isDraft = shift.state === 'draft';
  const awayTone = canEdit ? 'danger' : 'neutral';
  const assignedTone = shift.isAssigneeAway ? awayTone : getCoolTone(shift.label);
  const subtitle = shift.isAssigneeAway ? 'Away' : shift.label;
  return {
    ...range,
    key: shift.id,
    shift,
    title: memberName ? formatShortName(memberName, members) : 'Open',
    subtitle,
    text: formatTimeRange(shift),
    tone: memberName ? assignedTone : 'danger',
    isDraft,
    accessibleName: [memberName ?? 'Open shift', formatTimeRange(shift), subtitle, isDraft && 'draft']
      .filter(Boolean)
      .join(', '),
  };
}

function buildShortfallRow({ item: shortfall, ...range }, index) {
  return {
    ...range,
    key: `shortfall-${index}`,
    title: 'Gap',
    subtitle: shortfall.label || 'Any role',
    text: `${shortfall.assignedCount} of ${shortfall.requiredCount}`,
    tone: 'danger',
    accessibleName: shortfall.message,
  };
}

export function listTimelineRows(rotaWeeks, shortfalls, date) {
  return [
    ...rotaWeeks
      .flatMap((rotaWeek) =>
        listDayRanges(rotaWeek.shifts, date).map((range) => buildShiftRow(range, rotaWeek)),
      )
      .sort(
        (first, second) => first.startMinute - second.startMinute || first.title.localeCompare(second.title),
      ),
    ...listDayRanges(shortfalls, date).map(buildShortfallRow),
  ];
}

/** Returns the evenly spaced ticks, in minutes, of the finest axis that contains `rows`. */
export function listAxisTicks(rows) {
  const firstMinute = Math.min(...rows.map((row) => row.startMinute));
  const lastMinute = Math.max(...rows.map((row) => row.endMinute));
  const countIntervals = (step) => Math.ceil(lastMinute / step) - Math.floor(firstMinute / step);
  const stepMinutes = STEP_MINUTES.find((step) => countIntervals(step) <= MAX_INTERVAL_COUNT);
  return Array.from(
    { length: Math.max(countIntervals(stepMinutes), MIN_INTERVAL_COUNT) + 1 },
    (_, index) => (Math.floor(firstMinute / stepMinutes) + index) * stepMinutes,
  );
}

/** Returns the position of `minute` on the axis, from 0 to 100. */
export const getAxisPercent = (ticks, minute) => ((minute - ticks[0]) / (ticks.at(-1) - ticks[0])) * 100;

/** `08` */
export const formatTick = (minute) => String((minute % DAY_MINUTES) / 60).padStart(2, '0');
