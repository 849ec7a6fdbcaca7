import { sumBy } from '../../lib/collections.js';
import { addDays, getWeekday, listDates } from '../../lib/dates.js';
import { formatTimeRange } from '../../lib/formatting.js';
import { toInstant, toLocalDateTime } from '../../lib/timeZones.js';
import { getWindowEndDate } from '../assignments/dailyWindows.js';
import { canWorkLabel, includesLabel, isSameLabel } from '../assignments/roleLabels.js';
import { doRangesOverlap } from '../shifts/shiftTimes.js';

/** A shift provides a role when it has that label and its assignee can work it. A shift without a label provides the roles on its assignee's profile. */
export function providesRole({ label, assigneeRoleLabels }, ruleLabel) {
  if (!ruleLabel) return true;
  if (!label) return includesLabel(assigneeRoleLabels, ruleLabel);
  return isSameLabel(label, ruleLabel) && canWorkLabel(assigneeRoleLabels, ruleLabel);
}

/** `No pharmacist 17:00 – 20:00`, or `Only 1 of 2 staff 09:00 – 12:00`. */
export function formatShortfall({ label, assignedCount, requiredCount, ...times }) {
  // Acronyms such as HCA keep their capitals.
  const roleText = label.replace(/\p{Lu}(?=\p{Ll})/gu, (letter) => letter.toLowerCase());
  const staffText = roleText ? `${roleText} staff` : 'staff';
  const countText =
    assignedCount === 0
      ? `No ${roleText || staffText}`
      : `Only ${assignedCount} of ${requiredCount} ${staffText}`;
  return `${countText} ${formatTimeRange(times)}`;
}

const toEpochRange = ({ start, end }) => ({ startMs: start.getTime(), endMs: end.getTime() });

function listRuleWindows(rule, dates, timezone) {
  return dates
    .filter((date) => rule.weekdays.includes(getWeekday(date)))
    .map((date) => ({
      start: toInstant(date, rule.startTime, timezone),
      end: toInstant(getWindowEndDate({ ...rule, date }), rule.endTime, timezone),
    }));
}

/** Splits `window` wherever the number of `ranges` in progress changes. */
function listCountSegments(window, ranges) {
  const overlappingRanges = ranges.filter(
    ({ startMs, endMs }) => startMs < window.endMs && endMs > window.startMs,
  );
  const instants = new Set([window.startMs, window.endMs]);
  for (const { startMs, endMs } of overlappingRanges) instants.add(startMs).add(endMs);
  const boundaries = [...instants]
    .filter((boundary) => boundary >= window.startMs && boundary <= window.endMs)
    .sort((first, second) => first - second);

  const segments = [];
  for (const [index, endMs] of boundaries.slice(1).entries()) {
    const startMs = boundaries[index];
    const count = overlappingRanges.filter(
      (range) => range.startMs <= startMs && range.endMs >= endMs,
    ).length;
    if (segments.at(-1)?.count === count) segments.at(-1).endMs = endMs;
    else segments.push({ startMs, endMs, count });
  }
  return segments;
}

function buildShortfall({ ruleId, label, requiredCount }, { startMs, endMs, count }, timezone) {
  const [start, end] = [new Date(startMs), new Date(endMs)];
  const { date, time: startTime } = toLocalDateTime(start, timezone);
  const endTime = toLocalDateTime(end, timezone).time;
  return {
    ruleId,
    date,
    startTime,
    endTime,
    start,
    end,
    label,
    assignedCount: count,
    requiredCount,
  };
}

/**
 * Lists, in time order, the periods in which a branch has fewer people than a cover rule requires.
 * Like a shift, a shortfall belongs to the local date on which it starts.
 *
 * @param {import('./coverLookup.js').BranchCover} cover
 */
export function listShortfalls({ rules, shifts, fromDate, toDate, timezone }) {
  if (rules.length === 0) return [];
  const windowDates = listDates(addDays(fromDate, -1), toDate);
  const coveringShifts = shifts.filter((shift) => shift.isCovering);

  return rules
    .flatMap((rule) => {
      const requirement = { ruleId: rule.id, label: rule.label, requiredCount: rule.minCount };
      const ranges = coveringShifts.filter((shift) => providesRole(shift, rule.label)).map(toEpochRange);
      return listRuleWindows(rule, windowDates, timezone)
        .flatMap((window) => listCountSegments(toEpochRange(window), ranges))
        .filter(({ count }) => count < rule.minCount)
        .map((segment) => buildShortfall(requirement, segment, timezone));
    })
    .filter(({ date }) => date >= fromDate && date <= toDate)
    .sort((first, second) => first.start - second.start);
}

/** Lists the parts of `shortfall` that would remain if `unfilledShifts` were filled. */
export function listRemainingShortfalls(shortfall, unfilledShifts, timezone) {
  const ranges = unfilledShifts
    .filter((shift) => doRangesOverlap(shift, shortfall) && providesRole(shift, shortfall.label))
    .map(toEpochRange);
  if (ranges.length === 0) return [shortfall];
  return listCountSegments(toEpochRange(shortfall), ranges)
    .map((segment) => ({ ...segment, count: segment.count + shortfall.assignedCount }))
    .filter(({ count }) => count < shortfall.requiredCount)
    .map((segment) => buildShortfall(shortfall, segment, timezone));
}

/** Whether any part of `shortfall` had more people before, when `previousShortfalls` applied. */
export function isNewShortfall(shortfall, previousShortfalls) {
  const previouslyShortMs = sumBy(
    previousShortfalls.filter(
      ({ ruleId, assignedCount }) => ruleId === shortfall.ruleId && assignedCount <= shortfall.assignedCount,
    ),
    ({ start, end }) => Math.max(0, Math.min(end, shortfall.end) - Math.max(start, shortfall.start)),
  );
  return previouslyShortMs < shortfall.end - shortfall.start;
}
