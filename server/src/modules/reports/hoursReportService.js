import { and, between, isNotNull, sql } from 'drizzle-orm';
import { defineBulkStatement } from '../../db/jsonStatements.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { listBranches } from '../branches/branchLookup.js';
import { loadPayrollItems, removeHiddenSickness } from '../payroll/payrollItemLookup.js';
import { listPeriodLocks } from '../payroll/periodLocks.js';
import { loadPayScope, resolveBranchIds } from '../payRules/payScope.js';
import { loadPricedEntries } from '../payRules/pricedEntryLookup.js';
import { buildHoursReport } from './hoursReport.js';

// One row for each member, with a null `branchId`, and one for each week of a branch, with a null `membershipId`.
const selectPlannedMinutes = defineBulkStatement('select_planned_minutes', (db) => {
  const { membershipId, branchId, rotaWeekId, date, start, end, breakMin } = publishedShifts;
  return db
    .select({
      membershipId,
      branchId,
      date: sql`min(${date})`,
      minutes: sql`(date_part('epoch', sum(${end} - ${start})) / 60 - sum(${breakMin}))::integer`,
    })
    .from(publishedShifts)
    .where(
      and(
        sql`${branchId} = any(${sql.placeholder('branchIds')})`,
        between(date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
        isNotNull(membershipId),
        // An unfinished shift has no worked minutes to compare with.
        sql`${end} <= ${sql.placeholder('currentTime')}`,
      ),
    )
    .groupBy(sql`grouping sets ((${membershipId}), (${branchId}, ${rotaWeekId}))`);
});

export async function getHoursReport(context, actor, { fromDate, toDate, branchId }) {
  const [branchIds, locks, branches] = await Promise.all([
    resolveBranchIds(context, actor, 'reports.view', branchId),
    listPeriodLocks(context, actor.orgId),
    listBranches(context, actor.orgId),
  ]);
  const scope = await loadPayScope(context, actor, { locks, branchIds, fromDate, toDate });
  const [entries, items, plans] = await Promise.all([
    loadPricedEntries(context, scope),
    loadPayrollItems(context, scope, branches),
    selectPlannedMinutes(context, {
      branchIds,
      fromDate,
      toDate,
      currentTime: context.getCurrentTime().toISOString(),
    }),
  ]);
  const absences = removeHiddenSickness(actor, scope.members, items).filter(
    (item) => item.kind !== 'expense',
  );
  return buildHoursReport(actor, scope, branches, {
    entries,
    absences,
    weekPlans: plans.filter((plan) => plan.branchId),
    memberPlans: plans.filter((plan) => plan.membershipId),
  });
}
