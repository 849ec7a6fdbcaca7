import { and, between, count, eq, gt, isNull, sum } from 'drizzle-orm';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { addDays, addMonths } from '../../lib/dates.js';
import { createForbiddenError } from '../../lib/errors.js';
import { getToday } from '../../lib/timeZones.js';
import { canViewSickness } from '../absences/absenceRules.js';
import { listBranches } from '../branches/branchLookup.js';
import { getMember } from '../members/memberLookup.js';
import { loadSickDays } from '../payroll/payrollItemLookup.js';
import { listPeriodLocks } from '../payroll/periodLocks.js';
import { loadPayScope } from '../payRules/payScope.js';
import { sumEntries } from '../payRules/payTotals.js';
import { loadPricedEntries } from '../payRules/pricedEntryLookup.js';

const STATISTICS_MONTH_COUNT = 12;

async function sumLateness(context, membershipId, { fromDate, toDate }) {
  const [{ lateCount, lateMinutes }] = await context.db
    .select({ lateCount: count(), lateMinutes: sum(timeEntries.lateMinutes) })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.membershipId, membershipId),
        between(timeEntries.date, fromDate, toDate),
        gt(timeEntries.lateMinutes, 0),
        isNull(timeEntries.voidedAt),
      ),
    );
  return { lateCount, lateMinutes: Number(lateMinutes) };
}

/** Totals a member's last 12 months at all branches. */
export async function getMemberStatistics(context, actor, membershipId) {
  const member = await getMember(context, actor, membershipId);
  if (!canViewSickness(actor, member)) throw createForbiddenError();

  const toDate = getToday(context, actor.organisation);
  const fromDate = addDays(addMonths(toDate, -STATISTICS_MONTH_COUNT), 1);
  const [locks, branches] = await Promise.all([
    listPeriodLocks(context, actor.orgId),
    listBranches(context, actor.orgId),
  ]);
  const scope = await loadPayScope(context, actor, {
    locks,
    branchIds: branches.map(({ id }) => id),
    fromDate,
    toDate,
    member,
  });
  const [entries, sickDays, lateness] = await Promise.all([
    loadPricedEntries(context, scope),
    loadSickDays(context, scope),
    sumLateness(context, membershipId, scope),
  ]);

  const { workedMinutes, overtimeMinutes } = sumEntries(entries);
  return {
    fromDate,
    toDate,
    workedMinutes,
    overtimeMinutes,
    sickDays: sickDays.length,
    sicknessEpisodeCount: new Set(sickDays.map(({ recordId }) => recordId)).size,
    ...lateness,
  };
}
