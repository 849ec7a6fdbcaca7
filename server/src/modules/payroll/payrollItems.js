// Sums of `PayrollItem` rows.
import { groupBy, sumBy } from '../../lib/collections.js';
import { toHundredths } from '../payRules/payTotals.js';

/**
 * @typedef {object} PayrollItem One day of absence, or one expense.
 * @property {'annualLeave' | 'unpaidLeave' | 'otherLeave' | 'sickness' | 'expense'} kind
 * @property {string} recordId The id of the leave request, sickness episode or expense.
 * @property {string} membershipId
 * @property {string} branchId The member's home branch.
 * @property {string} date
 * @property {number} quantity Days, or the amount of an expense in `currency`.
 * @property {string | null} currency
 * @property {number | null} ratePence
 */

/** A member's items belong to one branch, so that separate branch exports pay them once. */
export function findHomeBranchId(member, branches) {
  const isUnarchived = (branchId) => branches.some(({ id, archivedAt }) => id === branchId && !archivedAt);
  return member.branchIds.find(isUnarchived) ?? member.branchIds[0];
}

const sumQuantities = (items) => sumBy(items, (item) => toHundredths(item.quantity)) / 100;

const filterByKind = (items, kind) => items.filter((item) => item.kind === kind);

/** A whole day of leave stays leave until it is given back, so that one date is not paid as both. */
export function removeSickDaysOnLeave(items) {
  const getDayKey = ({ membershipId, date }) => `${membershipId} ${date}`;
  const leaveByDay = groupBy(
    items.filter(({ kind }) => kind.endsWith('Leave')),
    getDayKey,
  );
  return items.filter(
    (item) => item.kind !== 'sickness' || sumQuantities(leaveByDay.get(getDayKey(item)) ?? []) < 1,
  );
}

/** `sickDays` is null unless `isSicknessVisible`. */
export function sumAbsenceDays(items, isSicknessVisible) {
  const sumDays = (kind) => sumQuantities(filterByKind(items, kind));
  return {
    annualLeaveDays: sumDays('annualLeave'),
    unpaidLeaveDays: sumDays('unpaidLeave'),
    otherLeaveDays: sumDays('otherLeave'),
    sickDays: isSicknessVisible ? sumDays('sickness') : null,
  };
}

export function sumExpenses(items) {
  return [...groupBy(filterByKind(items, 'expense'), (item) => item.currency)]
    .map(([currency, expenses]) => ({ currency, amount: sumQuantities(expenses) }))
    .sort((first, second) => first.currency.localeCompare(second.currency));
}

/** Merges the items of each leave request, sickness episode and expense, in date order. */
export function listItemRecords(items) {
  const sortedItems = items.toSorted(
    (first, second) => first.date.localeCompare(second.date) || first.recordId.localeCompare(second.recordId),
  );
  return [...groupBy(sortedItems, (item) => item.recordId)].map(([id, recordItems]) => ({
    id,
    kind: recordItems[0].kind,
    startDate: recordItems[0].date,
    endDate: recordItems.at(-1).date,
    quantity: sumQuantities(recordItems),
    currency: recordItems[0].currency,
  }));
}
