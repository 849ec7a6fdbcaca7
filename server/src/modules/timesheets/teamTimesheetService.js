import { and, between, eq, not, sql } from 'drizzle-orm';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';
import { runTransaction } from '../../db/transaction.js';
import { groupBy } from '../../lib/collections.js';
import { countTimeChecks, listTimeChecks } from '../payroll/timeChecks.js';
import { loadBranchPeriodScope } from '../payRules/payScope.js';
import { sumEntries } from '../payRules/payTotals.js';
import { loadPricedEntries } from '../payRules/pricedEntryLookup.js';
import { canDecideTime } from '../timeEntries/entryAccess.js';
import { MAX_APPROVAL_COUNT } from '../timeEntries/timeEntrySchemas.js';

const selectUnapprovedEntries = defineStatement('select_unapproved_entries', (db) => {
  const { id, membershipId, branchId, date, status, flagged } = timeEntries;
  return db
    .select({ id, membershipId, branchId })
    .from(timeEntries)
    .where(
      and(
        sql`${branchId} = any(${sql.placeholder('branchIds')})`,
        between(date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
        eq(status, 'closed'),
        not(flagged),
      ),
    );
});

function sumHours(entries) {
  const { workedMinutes, overtimeMinutes, bankHolidayMinutes } = sumEntries(entries);
  return { workedMinutes, overtimeMinutes, bankHolidayMinutes };
}

const groupByMember = (rows) => groupBy(rows, (row) => row.membershipId);

/** Lists the hours of the active members, and of any leaver who has time in the period. */
export function listTeamTimesheets(context, actor, query) {
  return runTransaction(context, async (tx) => {
    const scope = await loadBranchPeriodScope(tx, actor, 'time.approve', query);
    const entries = await loadPricedEntries(tx, scope);
    const unapprovedEntries = scope.period.lockId ? [] : await selectUnapprovedEntries(tx, scope);
    const entriesByMember = groupByMember(entries);
    const unapprovedByMember = groupByMember(unapprovedEntries);
    const checksByMember = groupByMember(await listTimeChecks(tx, scope));

    const isListed = ({ id, status, branchIds }) =>
      entriesByMember.has(id) ||
      checksByMember.has(id) ||
      (status === 'active' && branchIds.some((branchId) => scope.branchIds.includes(branchId)));
    const describeMember = ({ id, name, status }) => ({
      id,
      name,
      isLeaver: status !== 'active',
      ...sumHours(entriesByMember.get(id) ?? []),
      unapprovedCount: unapprovedByMember.get(id)?.length ?? 0,
      unresolvedCounts: countTimeChecks(checksByMember.get(id) ?? []),
    });

    return {
      period: scope.period,
      ...sumHours(entries),
      members: scope.members.filter(isListed).map(describeMember),
      approvableEntryIds: unapprovedEntries
        .filter((entry) => canDecideTime(actor, entry))
        .slice(0, MAX_APPROVAL_COUNT)
        .map(({ id }) => id),
    };
  });
}
