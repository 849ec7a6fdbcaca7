import { addDays, getWeekStart } from '../../lib/dates.js';
import { createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { toLocalDate } from '../../lib/timeZones.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { isAssigneeAway } from '../absences/absenceRules.js';
import { getUnreadSummary } from '../announcements/announcementLookup.js';
import { getRemainingLeaveDays } from '../leave/balanceLookup.js';
import { describeShift } from '../shifts/shiftResponses.js';
import { listTasksDueToday } from '../tasks/taskLookup.js';
import { findSetupProgress } from './setupProgress.js';
import { findShiftDetail, listMemberShiftDetails } from './shiftDetailLookup.js';

// Later weeks are included so that a phone that stays offline still knows the next shift.
const WEEK_COUNT = 6;
const COLLEAGUE_DAY_COUNT = 7;

const listColleagueIds = (shift) => shift.colleagues?.map(({ membershipId }) => membershipId) ?? [];

function describeColleagues(colleagues, absences) {
  return colleagues
    .filter((colleague) => !isAssigneeAway(colleague, absences))
    .map(({ membershipId, date, ...colleague }) => colleague);
}

function describeShiftDetail(shift, absences) {
  const { branchId, branchName, previousTimes } = shift;
  const colleagues = shift.colleagues && describeColleagues(shift.colleagues, absences);
  return { ...describeShift(shift), branchId, branchName, previousTimes, colleagues };
}

async function listOwnShifts(context, { membershipId }, today) {
  const weekStart = getWeekStart(today);
  // Sunday's night shift can still be running on Monday.
  const range = { fromDate: addDays(weekStart, -1), toDate: addDays(weekStart, WEEK_COUNT * 7 - 1) };
  const shifts = await listMemberShiftDetails(context, {
    ...range,
    membershipId,
    colleaguesFromDate: today,
    colleaguesToDate: addDays(today, COLLEAGUE_DAY_COUNT - 1),
  });
  const membershipIds = [membershipId, ...new Set(shifts.flatMap(listColleagueIds))];
  const absences = await listAbsences(context, { ...range, membershipIds });
  return shifts.map((shift) => ({
    ...describeShiftDetail(shift, absences),
    workedMinutes: shift.workedMinutes,
    isAway: isAssigneeAway(shift, absences),
  }));
}

export async function getMyWeek(context, actor) {
  const today = toLocalDate(context.getCurrentTime(), actor.organisation.timezone);
  const [shifts, remainingLeaveDays, tasksDueToday, announcements, setupProgress] = await Promise.all([
    listOwnShifts(context, actor, today),
    getRemainingLeaveDays(context, actor.organisation, actor.membershipId, today),
    listTasksDueToday(context, actor),
    getUnreadSummary(context, actor),
    findSetupProgress(context, actor),
  ]);
  return { shifts, remainingLeaveDays, tasksDueToday, announcements, setupProgress };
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
