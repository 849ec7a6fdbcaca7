import { listUnpaidLateDates, loadMemberEntries } from './entryLookup.js';
import { priceEntries } from './entryPricing.js';
import { buildPayCalendar } from './payCalendar.js';
import { findFirstOpenDate, listOverlappingLocks } from './payPeriods.js';

/** Returns the calendar of `scope`, extended back to the earliest late entry that it could pay. */
async function extendCalendar(context, { organisation, locks, calendar, fromDate, toDate, hasOpenDates }) {
  if (locks.length === 0 || !hasOpenDates) return calendar;
  const lateDates = await listUnpaidLateDates(context, organisation.id, fromDate);
  const earliestDate = lateDates.find((date) => findFirstOpenDate(locks, date) >= fromDate);
  return earliestDate ? buildPayCalendar(organisation, earliestDate, toDate) : calendar;
}

/** Maps each locked date of `calendar` to the date on which a late entry from it is paid. */
function mapLatePayDates({ weeks, days }, locks) {
  const payDatesByLockedDate = new Map();
  for (const lock of listOverlappingLocks(locks, weeks[0].startDate, weeks.at(-1).endDate)) {
    const payDate = findFirstOpenDate(locks, lock.startDate);
    for (const date of days.keys()) {
      if (date >= lock.startDate && date <= lock.endDate) payDatesByLockedDate.set(date, payDate);
    }
  }
  return payDatesByLockedDate;
}

async function loadEntries(context, scope, { includesIds }) {
  const { organisation, locks, branchIds, fromDate, toDate, hasOpenDates, versionsByMember } = scope;
  const calendar = await extendCalendar(context, scope);
  const filter = {
    membershipIds: [...versionsByMember.keys()],
    fromDate: calendar.weeks[0].startDate,
    toDate: calendar.weeks.at(-1).endDate,
    branchIds,
    includesIds,
    hasOpenDates,
    lastLockedDate: locks.at(-1)?.endDate,
  };
  const { unpaidByMember, lockedByMember } = await loadMemberEntries(
    context,
    filter,
    mapLatePayDates(calendar, locks),
  );

  const entries = [];
  for (const [membershipId, contractVersions] of versionsByMember) {
    const lockedEntries = lockedByMember.get(membershipId) ?? [];
    const unpaidEntries = unpaidByMember.get(membershipId) ?? [];
    entries.push(
      ...lockedEntries,
      ...priceEntries(unpaidEntries, { organisation, calendar, contractVersions, lockedEntries }),
    );
  }
  return entries.filter(({ branchId, payDate }) => branchId && payDate >= fromDate && payDate <= toDate);
}

/**
 * Loads the entries that are paid within `scope`: stored figures where a period is locked, and calculated
 * ones elsewhere. Overtime is calculated on whole weeks at all branches before the scope is applied.
 *
 * @param {import('./payScope.js').PayScope} scope
 * @returns {Promise<import('./entryPricing.js').PricedEntry[]>} Those that count minutes, without their ids.
 */
export async function loadPricedEntries(context, scope) {
  return (await loadEntries(context, scope, { includesIds: false })).filter(
    (entry) => entry.workedMinutes > 0,
  );
}

/** `loadPricedEntries` with ids, and with the open, overlapping and voided entries that count no minutes. */
export const loadPricedEntriesWithIds = (context, scope) =>
  loadEntries(context, scope, { includesIds: true });
