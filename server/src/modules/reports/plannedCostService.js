import { and, between, eq, inArray, sql } from 'drizzle-orm';
import { publishedShifts, shifts } from '../../db/schema/rota.js';
import { defineStatement } from '../../db/statements.js';
import { groupBy } from '../../lib/collections.js';
import { addDays } from '../../lib/dates.js';
import { hasBranchPermission } from '../../lib/permissions.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { priceEntries } from '../payRules/entryPricing.js';
import { buildPayCalendar } from '../payRules/payCalendar.js';
import { resolveBranchIds } from '../payRules/payScope.js';
import { sumEntries } from '../payRules/payTotals.js';
import { calculateShiftMinutes } from '../shifts/shiftTimes.js';

// The week's shifts at every branch, for the members who have one at `branchId`.
const defineShiftsStatement = (name, table) =>
  defineStatement(name, (db) => {
    const { membershipId, branchId, date, start, end, breakMin } = table;
    const isInWeek = between(date, sql.placeholder('weekStart'), sql.placeholder('weekEnd'));
    const assigneeIds = db
      .select({ membershipId })
      .from(table)
      .where(and(eq(branchId, sql.placeholder('branchId')), isInWeek));
    return db
      .select({ membershipId, branchId, date, start, end, breakMin })
      .from(table)
      .where(and(inArray(membershipId, assigneeIds), isInWeek))
      .orderBy(start);
  });

const selectWorkingShifts = defineShiftsStatement('select_costed_working_shifts', shifts);
const selectPublishedShifts = defineShiftsStatement('select_costed_published_shifts', publishedShifts);

/** Prices the assigned shifts of a branch's week as if they were worked, in the copy that `actor` sees. */
export async function getPlannedCost(context, actor, { branchId, weekStart }) {
  const { organisation } = actor;
  const branchIds = await resolveBranchIds(context, actor, 'reports.view', branchId);
  const selectShifts = hasBranchPermission(actor, 'rota.edit', branchIds)
    ? selectWorkingShifts
    : selectPublishedShifts;
  const weekShifts = await selectShifts(context, { branchId, weekStart, weekEnd: addDays(weekStart, 6) });
  const entries = weekShifts.map((shift) => ({ workedMinutes: calculateShiftMinutes(shift), ...shift }));
  const entriesByMember = groupBy(entries, (entry) => entry.membershipId);
  const versionsByMember = await loadContractVersions(context, [...entriesByMember.keys()]);
  const calendar = buildPayCalendar(organisation, weekStart, weekStart);

  const pricedEntries = [...versionsByMember].flatMap(([membershipId, contractVersions]) =>
    priceEntries(entriesByMember.get(membershipId), { organisation, calendar, contractVersions }),
  );
  const { workedMinutes, unpricedMinutes, payPence } = sumEntries(
    pricedEntries.filter((entry) => entry.branchId === branchId),
  );
  return { currency: organisation.currency, plannedMinutes: workedMinutes, unpricedMinutes, payPence };
}
