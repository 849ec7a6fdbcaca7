import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { listDates } from '../../lib/dates.js';
import { hasBranchPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { listAbsentMembers } from '../absences/branchAbsences.js';
import { describeMemberShift, listRosteredDates, listShiftsToOpen } from '../absences/memberShifts.js';
import { findBankHolidayTitle } from '../bankHolidays/bankHolidays.js';
import { listNewShortfalls } from '../cover/shortfallService.js';
import { listMembersByIds } from '../members/memberLookup.js';
import { loadBalances } from './balanceLookup.js';
import { listColleagueAbsences } from './colleagueAbsences.js';
import { getLeaveRequest, listStoredCharges } from './leaveLookup.js';
import { describeBalanceEffect } from './leaveMessages.js';
import { describeLeaveRequest } from './leaveResponses.js';
import { getCurrentRange } from './leaveRules.js';
import { ACTIVE_STATUSES } from './leaveStatuses.js';
import { listLeaveYears } from './leaveYears.js';

async function describeDates(context, actor, request) {
  if (!ACTIVE_STATUSES.includes(request.status)) return [];
  const { startDate, endDate } = getCurrentRange(request);
  const charges = await listStoredCharges(context, [request.id]);
  const rosteredDates = await listRosteredDates(context, request.membershipId, startDate, endDate);
  return listDates(startDate, endDate).map((date) => ({
    date,
    chargedDays: charges.find((charge) => charge.date === date)?.chargedDays ?? 0,
    bankHoliday: findBankHolidayTitle(actor.organisation.holidayRegion, date),
    isRostered: rosteredDates.includes(date),
  }));
}

async function assessRotaImpact(context, actor, request) {
  const publishedCopies = await listShiftsToOpen(context, publishedShifts, request);
  const workingCopies = await listShiftsToOpen(context, shifts, request);
  const visibleDrafts = workingCopies.filter(
    ({ id, branchId }) =>
      hasBranchPermission(actor, 'rota.edit', [branchId]) &&
      !publishedCopies.some((shift) => shift.id === id),
  );
  const openedShifts = [...publishedCopies, ...visibleDrafts].sort(
    (first, second) => first.start - second.start,
  );
  const shortfalls = await listNewShortfalls(context, actor.organisation, {
    removedShiftIds: openedShifts.map(({ id }) => id),
  });

  return {
    openedShifts: openedShifts.map(describeMemberShift),
    shortfalls: shortfalls
      .filter(({ branchId }) => actor.accessibleBranchIds.includes(branchId))
      .map(({ date, message }) => ({ date, message })),
  };
}

/** Describes what approving a pending request would do. */
async function assessImpact(context, actor, member, request) {
  const { organisation } = actor;
  const balances = await loadBalances(
    context,
    listLeaveYears(organisation, request).map((leaveYear) => ({ membershipId: member.id, leaveYear })),
  );
  const absentMembers = await listAbsentMembers(context, actor, {
    branchIds: actor.accessibleBranchIds,
    fromDate: request.startDate,
    toDate: request.endDate,
  });
  const today = getToday(context, organisation);
  return {
    balanceEffect: describeBalanceEffect(request.type, balances, today),
    colleagueAbsences: listColleagueAbsences(absentMembers, member, request),
    ...(await assessRotaImpact(context, actor, request)),
  };
}

export async function getLeaveDetail(context, actor, requestId) {
  const { member, request } = await getLeaveRequest(context, actor, requestId);
  const description = describeLeaveRequest(context, actor, member, request);
  const [decider] = await listMembersByIds(context, actor.orgId, [request.deciderId]);
  return {
    ...description,
    deciderName: decider?.name ?? null,
    dates: await describeDates(context, actor, request),
    impact: description.canDecide ? await assessImpact(context, actor, member, request) : null,
  };
}
