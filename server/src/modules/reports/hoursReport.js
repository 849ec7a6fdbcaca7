import { groupBy, sumBy } from '../../lib/collections.js';
import { hasPermission } from '../../lib/permissions.js';
import { canViewSickness } from '../absences/absenceRules.js';
import { sumAbsenceDays } from '../payroll/payrollItems.js';
import { sumEntries } from '../payRules/payTotals.js';

/**
 * @typedef {object} ReportRecords
 * @property {import('../payRules/entryPricing.js').PricedEntry[]} entries
 * @property {import('../payroll/payrollItems.js').PayrollItem[]} absences
 * @property {object[]} plans Sums of planned `minutes`.
 */

/** Groups `records` by `getKey`, and returns a function that gives the `ReportRecords` of one key. */
function groupRecords(records, getKey) {
  const entriesByKey = groupBy(records.entries, getKey);
  const absencesByKey = groupBy(records.absences, getKey);
  const plansByKey = groupBy(records.plans, getKey);
  return (key) => ({
    entries: entriesByKey.get(key) ?? [],
    absences: absencesByKey.get(key) ?? [],
    plans: plansByKey.get(key) ?? [],
  });
}

const hasRecords = ({ entries, absences, plans }) => entries.length + absences.length + plans.length > 0;

function sumRecords({ entries, absences, plans }, isSicknessVisible) {
  return {
    plannedMinutes: sumBy(plans, (plan) => plan.minutes),
    ...sumEntries(entries),
    ...sumAbsenceDays(absences, isSicknessVisible),
  };
}

/** Totals the records overall, and by week, branch and member. */
export function buildHoursReport(actor, scope, branches, { entries, absences, weekPlans, memberPlans }) {
  const { organisation, calendar, fromDate, toDate } = scope;
  const records = { entries, absences, plans: weekPlans };
  const isSicknessVisible = hasPermission(actor, 'staff.view');
  const getWeekRecords = groupRecords(
    records,
    (record) => calendar.days.get(record.payDate ?? record.date).week,
  );
  const getBranchRecords = groupRecords(records, (record) => record.branchId);
  const getMemberRecords = groupRecords({ ...records, plans: memberPlans }, (record) => record.membershipId);

  return {
    fromDate,
    toDate,
    currency: organisation.currency,
    totals: sumRecords(records, isSicknessVisible),
    weeks: calendar.weeks.map((week) => ({
      weekStart: week.startDate,
      ...sumRecords(getWeekRecords(week), isSicknessVisible),
    })),
    branches: branches
      .filter(
        ({ id, archivedAt }) =>
          scope.branchIds.includes(id) && (!archivedAt || hasRecords(getBranchRecords(id))),
      )
      .map(({ id, name }) => ({ id, name, ...sumRecords(getBranchRecords(id), isSicknessVisible) })),
    members: scope.members
      .filter(({ id }) => hasRecords(getMemberRecords(id)))
      .map((member) => ({
        id: member.id,
        name: member.name,
        ...sumRecords(getMemberRecords(member.id), canViewSickness(actor, member)),
      })),
  };
}
