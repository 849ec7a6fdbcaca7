import { PAGE_SIZE } from '../../db/pagination.js';
import { addDays, countDaysBetween, getWeekday, getWeekStart } from '../../lib/dates.js';
import { formatDate, formatTimeRange, getFirstName } from '../../lib/formatting.js';
import { hasPermission } from '../../lib/permissions.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { loadBranchCovers } from './coverLookup.js';
import { listGaps } from './gaps.js';

// Bounds the cost of the Action Centre when a pattern has been applied many months ahead.
const LOOKAHEAD_WEEK_COUNT = 8;
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const formatDayName = (date, today) =>
  ['Today', 'Tomorrow'][countDaysBetween(today, date)] ?? WEEKDAY_NAMES[getWeekday(date) - 1];

/** A week without shifts has not been planned yet, so it has no gaps. */
function listPlannedWeekGaps(cover, fromDate, currentTime) {
  const weekStarts = [...new Set(cover.shifts.map((shift) => shift.date))]
    .map(getWeekStart)
    .filter((weekStart) => weekStart <= cover.toDate);
  if (weekStarts.length === 0) return [];
  return listGaps({ ...cover, fromDate, toDate: addDays(weekStarts.at(-1), 6) }, currentTime).filter((gap) =>
    weekStarts.includes(getWeekStart(gap.date)),
  );
}

function describeGap({ kind, date, title, shift, coverage, causesShortfall }, today) {
  if (kind === 'shortfall') return { title, details: [] };
  if (kind === 'headCount') {
    return {
      title: `${formatDayName(date, today)} is ${title}`,
      details: [`${coverage.assignedCount} of ${coverage.requiredCount}`],
    };
  }
  const cause = shift.assigneeName ? `${getFirstName(shift.assigneeName)} is away` : 'Open shift';
  return causesShortfall
    ? { title, details: [cause] }
    : { title: cause, details: [formatTimeRange(shift), shift.label] };
}

function buildGapAction({ branch, gap }, { today, showsBranch }) {
  const { title, details } = describeGap(gap, today);
  return {
    kind: 'gap',
    id: gap.id,
    title,
    detail: [formatDate(gap.date), ...details, showsBranch && branch.name].filter(Boolean).join(' · '),
    memberName: gap.shift.assigneeName ?? null,
    date: gap.date,
    path:
      gap.kind === 'shift'
        ? `/find-cover?shiftId=${gap.id}`
        : `/find-cover?branchId=${branch.id}&date=${gap.date}&gapId=${gap.id}`,
    canApprove: false,
  };
}

/** Lists the current and coming gaps in the working copies of `branchIds`, earliest first. */
export async function listGapActions(context, actor, branchIds) {
  if (!hasPermission(actor, 'rota.edit')) return [];
  const currentTime = context.getCurrentTime();
  const today = toLocalDate(currentTime, actor.organisation.timezone);
  // A gap from last night can still be in progress. Its whole week is loaded to tell whether that week has shifts.
  const yesterday = addDays(today, -1);
  const covers = await loadBranchCovers(context, actor.organisation, {
    branchIds,
    fromDate: getWeekStart(yesterday),
    toDate: addDays(getWeekStart(today), LOOKAHEAD_WEEK_COUNT * 7 + 6),
  });

  return covers
    .flatMap((cover) =>
      listPlannedWeekGaps(cover, yesterday, currentTime).map((gap) => ({ branch: cover.branch, gap })),
    )
    .sort((first, second) => first.gap.date.localeCompare(second.gap.date))
    .slice(0, PAGE_SIZE)
    .map((branchGap) => buildGapAction(branchGap, { today, showsBranch: covers.length > 1 }));
}
