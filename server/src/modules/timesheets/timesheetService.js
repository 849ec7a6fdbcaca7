import { runTransaction } from '../../db/transaction.js';
import { createForbiddenError } from '../../lib/errors.js';
import { canDecideForMember, hasPermission } from '../../lib/permissions.js';
import { getBranch, listBranches } from '../branches/branchLookup.js';
import { getMember } from '../members/memberLookup.js';
import { countTimeChecks, listTimeChecks } from '../payroll/timeChecks.js';
import { listPeriodLocksForShare } from '../payroll/periodLocks.js';
import { loadPeriodScope } from '../payRules/payScope.js';
import { sumEntries } from '../payRules/payTotals.js';
import { loadPricedEntriesWithIds } from '../payRules/pricedEntryLookup.js';
import { canViewTime } from '../timeEntries/entryAccess.js';
import { listEntrySummaries } from '../timeEntries/timeEntryLookup.js';

async function listVisibleBranchIds(context, actor, member, branchId) {
  const branches = branchId
    ? [await getBranch(context, actor, branchId)]
    : await listBranches(context, actor.orgId);
  return branches
    .map(({ id }) => id)
    .filter((id) => canViewTime(actor, { membershipId: member.id, branchId: id }));
}

/** Lists the entries dated in the period, and the late entries that it pays, each with its overtime. */
async function listTimesheetEntries(context, actor, scope, pricedEntries) {
  const {
    members: [member],
    branchIds,
    fromDate,
    toDate,
  } = scope;
  const [earliestDate] = [fromDate, ...pricedEntries.map(({ date }) => date)].sort();
  const summaries = await listEntrySummaries(context, actor, {
    membershipId: member.id,
    fromDate: earliestDate,
    toDate,
  });
  const pricedEntriesById = new Map(pricedEntries.map((entry) => [entry.id, entry]));

  return summaries
    .filter(
      ({ id, branchId, date }) =>
        branchIds.includes(branchId) && (date >= fromDate || pricedEntriesById.has(id)),
    )
    .map((summary) => {
      const pricedEntry = pricedEntriesById.get(summary.id);
      return {
        ...summary,
        dailyOvertimeMinutes: pricedEntry?.dailyOvertimeMinutes ?? 0,
        weeklyOvertimeMinutes: pricedEntry?.weeklyOvertimeMinutes ?? 0,
        isPaidLater: !pricedEntry && summary.workedMinutes > 0,
      };
    });
}

function sumTimesheet(pricedEntries, isPayVisible) {
  const { payPence, unpricedMinutes, ...hourTotals } = sumEntries(pricedEntries);
  return { ...hourTotals, pay: isPayVisible ? { payPence, unpricedMinutes } : null };
}

function describeChecks(checks) {
  return {
    unresolvedCounts: countTimeChecks(checks),
    unworkedShifts: checks
      .filter(({ kind }) => kind === 'missingEntry')
      .map(({ id, date, startTime, endTime }) => ({ id, date, startTime, endTime })),
  };
}

/** Returns a member's pay period, limited to the branches where `actor` may see their time. */
export function getTimesheet(context, actor, membershipId, { date, branchId }) {
  return runTransaction(context, async (tx) => {
    const member = await getMember(tx, actor, membershipId);
    const branchIds = await listVisibleBranchIds(tx, actor, member, branchId);
    const locks = await listPeriodLocksForShare(tx, actor.orgId);
    const scope = await loadPeriodScope(tx, actor, { date, locks, branchIds, member });
    const pricedEntries = await loadPricedEntriesWithIds(tx, scope);
    const entries = await listTimesheetEntries(tx, actor, scope, pricedEntries);

    // Someone who has moved branch stays visible for the periods in which they worked at the actor's.
    const isOwn = member.id === actor.membershipId;
    const isColleague = member.branchIds.some((id) => canViewTime(actor, { membershipId, branchId: id }));
    if (!isOwn && !isColleague && entries.length === 0) throw createForbiddenError();

    const { period, currency } = scope;
    const canAddEntry = !period.lockId && canDecideForMember(actor, 'time.approve', member);
    return {
      member: { id: member.id, name: member.name },
      period,
      currency,
      ...sumTimesheet(pricedEntries, isOwn || hasPermission(actor, 'reports.view')),
      entries: entries.filter((entry) => entry.date >= period.startDate),
      lateEntries: entries.filter((entry) => entry.date < period.startDate),
      ...describeChecks(await listTimeChecks(tx, scope)),
      canAddEntry,
      canRequestEntry: isOwn && !period.lockId && !canAddEntry,
    };
  });
}
