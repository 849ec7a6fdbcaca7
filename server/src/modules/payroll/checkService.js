import { runTransaction } from '../../db/transaction.js';
import { groupBy } from '../../lib/collections.js';
import { listBranches } from '../branches/branchLookup.js';
import { loadBranchPeriodScope } from '../payRules/payScope.js';
import { loadPricedEntries } from '../payRules/pricedEntryLookup.js';
import { listItemChecks } from './itemChecks.js';
import { CHECK_KINDS } from './payrollSchemas.js';
import { getMemberRecordPath, getTimeRecordPath } from './recordPaths.js';
import { listTimeChecks } from './timeChecks.js';

const MAX_CHECK_COUNT = 100;

/** Lists one check for each member who has unpriced minutes, dated on the first such entry. */
async function listRateChecks(tx, scope) {
  const unpricedEntries = (await loadPricedEntries(tx, scope)).filter((entry) => entry.ratePence === null);
  return [...groupBy(unpricedEntries, (entry) => entry.membershipId)].map(([membershipId, [{ date }]]) => ({
    kind: 'missingRate',
    id: membershipId,
    membershipId,
    date,
  }));
}

const compareChecks = (first, second) =>
  CHECK_KINDS.indexOf(first.kind) - CHECK_KINDS.indexOf(second.kind) ||
  first.date.localeCompare(second.date) ||
  first.id.localeCompare(second.id);

/** Lists the records that can still change a period's pay, each with a link to its fix. */
export function listPayrollChecks(context, actor, query) {
  return runTransaction(context, async (tx) => {
    const scope = await loadBranchPeriodScope(tx, actor, 'reports.view', query);
    if (scope.period.lockId) return { totalCount: 0, items: [] };

    const branches = await listBranches(tx, actor.orgId);
    const timeChecks = await listTimeChecks(tx, scope);
    const memberChecks = [
      ...(await listRateChecks(tx, scope)),
      ...(await listItemChecks(tx, scope, branches)),
    ];

    const membersById = new Map(scope.members.map((member) => [member.id, member]));
    const describeCheck = ({ id, kind, date, membershipId }, path) => ({
      id,
      kind,
      date,
      memberName: membersById.get(membershipId).name,
      path,
    });
    const checks = [
      ...timeChecks.map((check) => describeCheck(check, getTimeRecordPath(actor, check))),
      ...memberChecks.map((check) =>
        describeCheck(check, getMemberRecordPath(actor, membersById.get(check.membershipId), check)),
      ),
    ];
    return { totalCount: checks.length, items: checks.sort(compareChecks).slice(0, MAX_CHECK_COUNT) };
  });
}
