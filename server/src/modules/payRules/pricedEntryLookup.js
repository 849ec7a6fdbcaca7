import { and, between, eq, gt, gte, lt, lte, notExists, or, sql } from 'drizzle-orm';
import { lockedEntries } from '../../db/schema/payroll.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';
import { priceEntries } from './entryPricing.js';
import { buildPayCalendar } from './payCalendar.js';
import { findFirstOpenDate, listOverlappingLocks } from './payPeriods.js';

const isListedMember = (table) => sql`${table.membershipId} = any(${sql.placeholder('membershipIds')})`;

const isUnpaid = (db) =>
  notExists(
    db
      .select({ id: lockedEntries.timeEntryId })
      .from(lockedEntries)
      .where(eq(lockedEntries.timeEntryId, timeEntries.id)),
  );

// These two statements return one JSON array a member, which decodes several times faster than a row an entry.
const selectUnpaidEntries = defineStatement('select_unpaid_entries', (db) => {
  const { id, membershipId, branchId, date, workedMinutes, clockIn } = timeEntries;
  return db
    .select({
      membershipId,
      rows: sql`json_agg(json_build_array(${id}, ${branchId}, ${date}, ${workedMinutes}) order by ${clockIn})`,
    })
    .from(timeEntries)
    .where(
      and(
        isListedMember(timeEntries),
        between(date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
        or(eq(timeEntries.status, 'approved'), sql`not ${date} = any(${sql.placeholder('lockedDates')})`),
        isUnpaid(db),
      ),
    )
    .groupBy(membershipId);
});

const selectLockedEntries = defineStatement('select_locked_entries', (db) =>
  db
    .select({
      membershipId: lockedEntries.membershipId,
      rows: sql`json_agg(json_build_array(time_entry_id, branch_id, date, pay_date, worked_minutes,
        daily_overtime_minutes, weekly_overtime_minutes, rate_pence, overtime_percent, is_bank_holiday) order by date)`,
    })
    .from(lockedEntries)
    .where(
      and(
        isListedMember(lockedEntries),
        gte(lockedEntries.payDate, sql.placeholder('fromDate')),
        lte(lockedEntries.date, sql.placeholder('toDate')),
      ),
    )
    .groupBy(lockedEntries.membershipId),
);

const selectUnpaidLateDates = defineStatement('select_unpaid_late_dates', (db) =>
  db
    .select({ date: timeEntries.date })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.orgId, sql.placeholder('orgId')),
        timeEntries.arrivedAfterLock,
        lt(timeEntries.date, sql.placeholder('fromDate')),
        gt(timeEntries.workedMinutes, 0),
        isUnpaid(db),
      ),
    )
    .orderBy(timeEntries.date),
);

function decodeUnpaidEntry(membershipId, [id, branchId, date, workedMinutes], payDatesByDate) {
  return { id, membershipId, branchId, date, payDate: payDatesByDate.get(date) ?? date, workedMinutes };
}

function decodeLockedEntry(membershipId, row) {
  const [
    id,
    branchId,
    date,
    payDate,
    workedMinutes,
    dailyOvertimeMinutes,
    weeklyOvertimeMinutes,
    ratePence,
    overtimePercent,
    isBankHoliday,
  ] = row;
  return {
    id,
    membershipId,
    branchId,
    date,
    payDate,
    workedMinutes,
    dailyOvertimeMinutes,
    weeklyOvertimeMinutes,
    ratePence,
    overtimePercent,
    isBankHoliday,
  };
}

const mapRowsByMember = (groups) => new Map(groups.map(({ membershipId, rows }) => [membershipId, rows]));

/** Returns the date of the earliest entry that `scope` pays: `fromDate`, unless a late entry precedes it. */
async function findEarliestEntryDate(context, { organisation, locks, fromDate }) {
  if (locks.length === 0) return fromDate;
  const lateEntries = await selectUnpaidLateDates(context, { orgId: organisation.id, fromDate });
  return lateEntries.find(({ date }) => findFirstOpenDate(locks, date) >= fromDate)?.date ?? fromDate;
}

/** Maps each locked date of `calendar` to the date on which a late entry from it is paid. */
function mapLatePayDates(calendar, locks, overlappingLocks) {
  const payDatesByDate = new Map();
  for (const lock of overlappingLocks) {
    const payDate = findFirstOpenDate(locks, lock.startDate);
    for (const date of calendar.days.keys()) {
      if (date >= lock.startDate && date <= lock.endDate) payDatesByDate.set(date, payDate);
    }
  }
  return payDatesByDate;
}

/**
 * Loads the entries that are paid within `scope`: stored figures where a period is locked, and calculated
 * ones elsewhere. Overtime is calculated on whole weeks at all branches before the scope is applied.
 *
 * @param {import('./payScope.js').PayScope} scope
 * @returns {Promise<import('./entryPricing.js').PricedEntry[]>}
 */
export async function loadAllPricedEntries(context, scope) {
  const { organisation, locks, branchIds, fromDate, toDate, versionsByMember } = scope;
  const calendar = buildPayCalendar(organisation, await findEarliestEntryDate(context, scope), toDate);
  const range = {
    membershipIds: [...versionsByMember.keys()],
    fromDate: calendar.weeks[0].startDate,
    toDate: calendar.weeks.at(-1).endDate,
  };
  const payDatesByDate = mapLatePayDates(
    calendar,
    locks,
    listOverlappingLocks(locks, range.fromDate, range.toDate),
  );
  const hasLockedEntries = locks.some((lock) => lock.endDate >= range.fromDate);
  const lockedRows = mapRowsByMember(hasLockedEntries ? await selectLockedEntries(context, range) : []);
  const unpaidRows = mapRowsByMember(
    await selectUnpaidEntries(context, { ...range, lockedDates: [...payDatesByDate.keys()] }),
  );

  const isInScope = ({ payDate, branchId }) =>
    payDate >= fromDate && payDate <= toDate && branchIds.includes(branchId);
  const pricedEntries = [];
  for (const [membershipId, contractVersions] of versionsByMember) {
    const storedEntries = (lockedRows.get(membershipId) ?? []).map((row) =>
      decodeLockedEntry(membershipId, row),
    );
    const calculatedEntries = priceEntries(
      (unpaidRows.get(membershipId) ?? []).map((row) => decodeUnpaidEntry(membershipId, row, payDatesByDate)),
      { organisation, calendar, contractVersions, lockedEntries: storedEntries },
    );
    pricedEntries.push(...storedEntries.filter(isInScope), ...calculatedEntries.filter(isInScope));
  }
  return pricedEntries;
}

/** Leaves out the entries that count no minutes: open, overlapping and voided ones. */
export async function loadPricedEntries(context, scope) {
  return (await loadAllPricedEntries(context, scope)).filter((entry) => entry.workedMinutes > 0);
}
