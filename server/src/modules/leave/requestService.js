import { and, eq, gte, inArray, lte, or } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { leaveRequests } from '../../db/schema/leave.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { runTransaction } from '../../db/transaction.js';
import { createNotFoundError } from '../../lib/errors.js';
import { requireDecisionPermission, requireViewPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { notifyAbsentMember, notifyManagers } from '../absences/absenceNotifications.js';
import { requireActiveMember } from '../absences/absenceRules.js';
import { listRosteredDates, listShiftsToOpen } from '../absences/memberShifts.js';
import { getMember } from '../members/memberLookup.js';
import { loadBalances } from './balanceLookup.js';
import { projectBalance } from './balanceRules.js';
import { sumCharges } from './leaveDays.js';
import { getLeaveRequest, listStoredCharges } from './leaveLookup.js';
import { buildLeaveMessage, describeBalanceEffect } from './leaveMessages.js';
import { describeLeaveRequest } from './leaveResponses.js';
import { ACTIVE_STATUSES, UNDECIDED_STATUSES } from './leaveStatuses.js';
import { approveLeave, insertLeaveRequest } from './leaveStorage.js';
import { getLeaveYear, listLeaveYears } from './leaveYears.js';
import { countAvailableRange, countRange, findRangeError } from './rangeChecks.js';

/** Lists the requests of a leave year. The current year also lists later requests and all undecided ones. */
export async function listLeaveRequests(context, actor, membershipId, { date, cursor }) {
  const member = await getMember(context, actor, membershipId);
  requireViewPermission(actor, 'leave.approve', member);

  const today = getToday(context, actor.organisation);
  const { startDate, endDate } = getLeaveYear(actor.organisation, date ?? today);
  const isListed =
    startDate <= today && today <= endDate
      ? or(gte(leaveRequests.endDate, startDate), inArray(leaveRequests.status, UNDECIDED_STATUSES))
      : and(gte(leaveRequests.endDate, startDate), lte(leaveRequests.startDate, endDate));
  const page = await selectPage(
    context.db
      .select()
      .from(leaveRequests)
      .where(and(eq(leaveRequests.membershipId, member.id), isListed, isAfterCursor(leaveRequests, cursor))),
    leaveRequests,
  );
  return {
    ...page,
    items: page.items.map((request) => describeLeaveRequest(context, actor, member, request)),
  };
}

async function listReplacedCharges(context, actor, member, requestId) {
  if (!requestId) return [];
  const { request } = await getLeaveRequest(context, actor, requestId);
  if (request.membershipId !== member.id) throw createNotFoundError('leave request');
  const isCharged = request.type === 'annual' && ACTIVE_STATUSES.includes(request.status);
  return isCharged ? listStoredCharges(context, [requestId]) : [];
}

export async function previewLeave(context, actor, { membershipId, replacedRequestId, type, ...range }) {
  const { organisation } = actor;
  const member = await getMember(context, actor, membershipId);
  requireViewPermission(actor, 'leave.approve', member);

  const replacedCharges = await listReplacedCharges(context, actor, member, replacedRequestId);
  const rangeError = await findRangeError(context, actor, member, range, replacedRequestId);
  const charges = await countRange(context, organisation, member.id, range);
  const rosteredDates = await listRosteredDates(context, member.id, range.startDate, range.endDate);
  const shiftsToOpen = await listShiftsToOpen(context, publishedShifts, { ...range, membershipId });
  const balances = await loadBalances(
    context,
    listLeaveYears(organisation, range).map((leaveYear) => ({ membershipId, leaveYear })),
  );

  return {
    days: sumCharges(charges),
    dates: charges.map((charge) => ({ ...charge, isRostered: rosteredDates.includes(charge.date) })),
    opensPreviousNightShift: shiftsToOpen.some(({ date }) => date < range.startDate),
    balanceEffect: describeBalanceEffect(
      type,
      balances.map((balance) => projectBalance(balance, charges, replacedCharges)),
      getToday(context, organisation),
    ),
    blocker: rangeError?.message ?? null,
  };
}

async function insertPendingRequest(tx, actor, member, values) {
  const [lockedMember] = await lockMemberships(tx, [member.id]);
  requireActiveMember(lockedMember);
  const charges = await countAvailableRange(tx, actor, member, values);
  return insertLeaveRequest(tx, member, { ...values, status: 'pending' }, charges);
}

export function requestLeave(context, actor, values) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, actor.membershipId);
    const request = await insertPendingRequest(tx, actor, member, values);
    const message = buildLeaveMessage(`${member.name} asked for leave`, request);
    await notifyManagers(tx, actor, 'leave.approve', member, message);
    return describeLeaveRequest(tx, actor, member, request);
  });
}

/** Records leave on a member's behalf. It is approved at once. */
export function recordLeave(context, actor, membershipId, values) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, membershipId);
    requireDecisionPermission(actor, 'leave.approve', member);
    const pendingRequest = await insertPendingRequest(tx, actor, member, values);
    const request = await approveLeave(tx, actor, member, pendingRequest, actor.membershipId);
    await notifyAbsentMember(
      tx,
      actor,
      member,
      buildLeaveMessage(`${actor.name} booked leave for you`, request),
    );
    return describeLeaveRequest(tx, actor, member, request);
  });
}
