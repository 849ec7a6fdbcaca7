import { runTransaction } from '../../db/transaction.js';
import { hasPermission } from '../../lib/permissions.js';
import { listBranches } from '../branches/branchLookup.js';
import { loadBranchPeriodScope } from '../payRules/payScope.js';
import { loadPricedEntries } from '../payRules/pricedEntryLookup.js';
import { listLockHistory } from './lockService.js';
import { loadPayrollItems, removeHiddenSickness } from './payrollItemLookup.js';
import { buildPayrollFigures } from './payrollFigures.js';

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
