import { runTransaction } from '../../db/transaction.js';
import { hasBranchPermission, hasPermission } from '../../lib/permissions.js';
import { listBranches } from '../branches/branchLookup.js';
import { loadBranchPeriodScope } from '../payRules/payScope.js';
import { loadPricedEntries } from '../payRules/pricedEntryLookup.js';
import { listLockHistory } from './lockService.js';
import { listUnresolvedRecords, listUnworkedShifts } from './payrollChecks.js';
import { loadPayrollItems, removeHiddenSickness } from './payrollItemLookup.js';
import { buildPayrollFigures } from './payrollFigures.js';
import { CHECK_KINDS } from './payrollSchemas.js';

const MAX_CHECK_COUNT = 100;

export function getPayrollSummary(context, actor, query) {
  return runTransaction(context, async (tx) => {
    const scope = await loadBranchPeriodScope(tx, actor, 'reports.view', query);
    const branches = await listBranches(tx, actor.orgId);
    const entries = await loadPricedEntries(tx, scope);
    const items = removeHiddenSickness(actor, scope.members, await loadPayrollItems(tx, scope, branches));
    const { period, currency, members } = scope;
    const isAdmin = hasPermission(actor, 'org.admin');

    return {
      period,
      currency,
      branchNames: branches.filter(({ id }) => scope.branchIds.includes(id)).map(({ name }) => name),
      ...buildPayrollFigures(actor, { members, branches, entries, items }),
      lockHistory: await listLockHistory(tx, actor, period),
      canLock: isAdmin && period.hasEnded && !period.lockId,
      canUnlock: isAdmin && Boolean(period.lockId),
    };
  });
}

function getFixPath(actor, { kind, id, membershipId, branchId }) {
  if (!hasBranchPermission(actor, 'time.approve', [branchId])) return null;
  if (kind === 'missingEntry') return `/time-entries/new?membershipId=${membershipId}&shiftId=${id}`;
  return kind === 'amendment' ? `/amendments/${id}` : `/time-entries/${id}`;
}

const compareChecks = (first, second) =>
  CHECK_KINDS.indexOf(first.kind) - CHECK_KINDS.indexOf(second.kind) ||
  first.date.localeCompare(second.date) ||
  first.id.localeCompare(second.id);

export function listPayrollChecks(context, actor, query) {
  return runTransaction(context, async (tx) => {
    const scope = await loadBranchPeriodScope(tx, actor, 'reports.view', query);
    const checks = [...(await listUnresolvedRecords(tx, scope)), ...(await listUnworkedShifts(tx, scope))];
    const namesById = new Map(scope.members.map(({ id, name }) => [id, name]));
    const describeCheck = (check) => ({
      id: check.id,
      kind: check.kind,
      date: check.date,
      memberName: namesById.get(check.membershipId),
      path: getFixPath(actor, check),
    });
    return {
      totalCount: checks.length,
      items: checks.sort(compareChecks).slice(0, MAX_CHECK_COUNT).map(describeCheck),
    };
  });
}
