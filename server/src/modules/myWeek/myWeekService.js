import { defineBatchStatement } from '../../db/jsonStatements.js';
import { addDays, getWeekStart } from '../../lib/dates.js';
import { createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { toInstant, toLocalDate } from '../../lib/timeZones.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { isAssigneeAway } from '../absences/absenceRules.js';
import { buildLatestUnreadQuery, describeUnreadSummary } from '../announcements/announcementLookup.js';
import { buildMemberTotalsQuery } from '../leave/balanceLookup.js';
import { calculateBalance } from '../leave/balanceRules.js';
import { getLeaveYear } from '../leave/leaveYears.js';
import { describeShift } from '../shifts/shiftResponses.js';
import { buildDueTaskQuery, describeDueTask } from '../tasks/taskLookup.js';
import { findSetupProgress } from './setupProgress.js';
import { buildMemberShiftQuery, findShiftDetail, readColleagues } from './shiftDetailLookup.js';

// Later weeks are included so that a phone that stays offline still knows the next shift.
const WEEK_COUNT = 6;
const COLLEAGUE_DAY_COUNT = 7;

const selectMyWeek = defineBatchStatement('select_my_week', (db) => ({
  shifts: buildMemberShiftQuery(db),
  leaveTotals: buildMemberTotalsQuery(db),
  dueTasks: buildDueTaskQuery(db),
  latestUnread: buildLatestUnreadQuery(db),
}));

const listColleagueIds = (shift) => readColleagues(shift).map(({ membershipId }) => membershipId);

function describeColleagues(colleagues, absences) {
  return colleagues
    .filter((colleague) => !isAssigneeAway(colleague, absences))
    .map(({ shiftId, name, label, startTime, endTime }) => ({ shiftId, name, label, startTime, endTime }));
}

function describeShiftDetail(shift, absences) {
  const { branchId, branchName, previousTimes } = shift;
  const colleagues = shift.colleagues && describeColleagues(readColleagues(shift), absences);
  return { branchId, branchName, previousTimes, colleagues, ...describeShift(shift) };
}

async function describeOwnShifts(context, { membershipId }, shifts, range) {
  const membershipIds = [membershipId, ...new Set(shifts.flatMap(listColleagueIds))];
  const absences = await listAbsences(context, { membershipIds, ...range });
  return shifts.map((shift) => ({
    workedMinutes: shift.workedMinutes,
    isAway: isAssigneeAway(shift, absences),
    ...describeShiftDetail(shift, absences),
  }));
}

export async function getMyWeek(context, actor) {
  const { timezone } = actor.organisation;
  const currentTime = context.getCurrentTime();
  const today = toLocalDate(currentTime, timezone);
  const weekStart = getWeekStart(today);
  const leaveYear = getLeaveYear(actor.organisation, today);
  // Sunday's night shift can still be running on Monday.
  const range = { fromDate: addDays(weekStart, -1), toDate: addDays(weekStart, WEEK_COUNT * 7 - 1) };

  const { shifts, leaveTotals, dueTasks, latestUnread } = await selectMyWeek(context, {
    membershipId: actor.membershipId,
    branchIds: actor.accessibleBranchIds,
    currentTime,
    colleaguesToDate: addDays(today, COLLEAGUE_DAY_COUNT - 1),
    yearStartDate: leaveYear.startDate,
    yearEndDate: leaveYear.endDate,
    dayEnd: toInstant(addDays(today, 1), '00:00', timezone),
    ...range,
  });
  return {
    shifts: await describeOwnShifts(context, actor, shifts, range),
    remainingLeaveDays: calculateBalance(leaveTotals[0]).remainingDays,
    tasksDueToday: dueTasks.map((task) => describeDueTask(task, currentTime, timezone)),
    announcements: describeUnreadSummary(latestUnread),
    setupProgress: await findSetupProgress(context, actor),
  };
}

export async function getShiftDetail(context, actor, shiftId) {
  const shift = await findShiftDetail(context, actor.orgId, shiftId);
  if (!shift) throw createNotFoundError('shift');
  if (shift.membershipId !== actor.membershipId && !actor.accessibleBranchIds.includes(shift.branchId)) {
    throw createForbiddenError("That shift isn't at one of your branches.");
  }
  const absences = await listAbsences(context, {
    membershipIds: listColleagueIds(shift),
    fromDate: addDays(shift.date, -1),
    toDate: addDays(shift.date, 1),
  });
  return { ...describeShiftDetail(shift, absences), memberName: shift.memberName };
}
