import { and, arrayOverlaps, between, eq } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { leaveAdjustments } from '../../db/schema/leave.js';
import { memberships } from '../../db/schema/memberships.js';
import { runTransaction } from '../../db/transaction.js';
import { addMonths } from '../../lib/dates.js';
import { createConflictError } from '../../lib/errors.js';
import { formatCount, getFirstName } from '../../lib/formatting.js';
import {
  canDecideForMember,
  requireDecisionPermission,
  requireViewPermission,
} from '../../lib/permissions.js';
import { getToday, toLocalDate } from '../../lib/timeZones.js';
import { notifyAbsentMember } from '../absences/absenceNotifications.js';
import { getWorkingPattern } from '../absences/workingPattern.js';
import { resolveBranchIds } from '../branches/branchLookup.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { getMember } from '../members/memberLookup.js';
import { loadBalances } from './balanceLookup.js';
import { suggestPartYearAdjustment } from './balanceRules.js';
import { clampToLeaveYear, formatLeaveYear, getLeaveYear, listLeaveYears } from './leaveYears.js';

const MAX_ADJUSTMENT_COUNT = 100;
const SELECTABLE_PAST_MONTHS = 72;

function listAdjustments(context, membershipId, { startDate, endDate }) {
  const { id, days, reason } = leaveAdjustments;
  return context.db
    .select({ id, days, reason, authorName: memberships.name })
    .from(leaveAdjustments)
    .innerJoin(memberships, eq(memberships.id, leaveAdjustments.authorId))
    .where(
      and(
        eq(leaveAdjustments.membershipId, membershipId),
        between(leaveAdjustments.date, startDate, endDate),
      ),
    )
    .orderBy(leaveAdjustments.createdAt, id);
}

/** Lists the leave years from the one in which `member` joined to next year, latest first. */
function listSelectableYears(organisation, member, today) {
  const joinDate = toLocalDate(member.createdAt, organisation.timezone);
  const range = { startDate: addMonths(today, -SELECTABLE_PAST_MONTHS), endDate: addMonths(today, 12) };
  return listLeaveYears(organisation, range)
    .filter(({ endDate }) => endDate >= joinDate)
    .reverse();
}

async function describeBalance(context, actor, member, date) {
  const { organisation } = actor;
  const today = getToday(context, organisation);
  const leaveYear = getLeaveYear(organisation, date ?? today);
  const [balance] = await loadBalances(context, [{ membershipId: member.id, leaveYear }]);
  const adjustments = await listAdjustments(context, member.id, leaveYear);
  const contractVersions = (await loadContractVersions(context, [member.id])).get(member.id);

  const canManage = canDecideForMember(actor, 'leave.approve', member);
  const suggestion =
    canManage && balance.contractDays !== null
      ? suggestPartYearAdjustment(leaveYear, balance.contractDays, contractVersions[0].startDate)
      : null;
  // The reason also matches an edited figure, or one from before a contract change, so none is deducted twice.
  const isSuggestionApplied = adjustments.some(
    ({ days, reason }) => days === suggestion?.days || reason === suggestion?.reason,
  );
  const { workingWeekdays, worksBankHolidays } = getWorkingPattern(
    contractVersions,
    clampToLeaveYear(leaveYear, today),
  );
  return {
    ...balance,
    memberName: member.name,
    canManage,
    workingWeekdays,
    worksBankHolidays,
    adjustments,
    suggestedAdjustment: isSuggestionApplied ? null : suggestion,
    leaveYears: listSelectableYears(organisation, member, today),
  };
}

export async function getLeaveBalance(context, actor, membershipId, { date }) {
  const member = await getMember(context, actor, membershipId);
  requireViewPermission(actor, 'leave.approve', member);
  return describeBalance(context, actor, member, date);
}

export async function listTeamBalances(context, actor, { branchId, date }) {
  const { organisation } = actor;
  const branchIds = await resolveBranchIds(context, actor, branchId);
  const leaveYear = getLeaveYear(organisation, date ?? getToday(context, organisation));
  const members = await context.db
    .select({ membershipId: memberships.id, memberName: memberships.name })
    .from(memberships)
    .where(
      and(
        eq(memberships.orgId, actor.orgId),
        eq(memberships.status, 'active'),
        arrayOverlaps(memberships.branchIds, branchIds),
      ),
    )
    .orderBy(memberships.name);
  const balances = await loadBalances(
    context,
    members.map((member) => ({ ...member, leaveYear })),
  );
  return { leaveYear, balances };
}

export function adjustAllowance(context, actor, membershipId, values) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, membershipId);
    requireDecisionPermission(actor, 'leave.approve', member);
    await lockMemberships(tx, [member.id]);

    const { leaveYear, contractDays, adjustments } = await describeBalance(tx, actor, member, values.date);
    if (contractDays === null) {
      throw createConflictError(
        'contract_missing',
        `${getFirstName(member.name)} needs a contract for that year first.`,
      );
    }
    if (adjustments.length >= MAX_ADJUSTMENT_COUNT) {
      throw createConflictError(
        'too_many_adjustments',
        `A leave year can have ${MAX_ADJUSTMENT_COUNT} adjustments at most.`,
      );
    }

    const today = getToday(tx, actor.organisation);
    await tx.db.insert(leaveAdjustments).values({
      ...values,
      // With today's date, an adjustment stays in the current year when `leaveYearStartMonth` is corrected.
      date: clampToLeaveYear(leaveYear, today),
      orgId: actor.orgId,
      membershipId,
      authorId: actor.membershipId,
      createdAt: tx.getCurrentTime(),
    });
    await notifyAbsentMember(tx, actor, member, {
      title: 'Your leave allowance has changed',
      body: `${formatCount(Math.abs(values.days), 'day')} ${values.days > 0 ? 'added' : 'taken off'} for ${formatLeaveYear(leaveYear)}.`,
      path: '/leave',
    });
    broadcastToManagers(tx, actor.orgId, ['absences'], [member.id]);
    return describeBalance(tx, actor, member, values.date);
  });
}
