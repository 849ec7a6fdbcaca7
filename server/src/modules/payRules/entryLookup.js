// The two sources of entries. A month's report reads over a thousand, so each query returns one row a member
// with one JSON array a column, and an index into `branchIds` instead of a UUID.
import { and, between, eq, gt, gte, lt, lte, notExists, or, sql } from 'drizzle-orm';
import { defineBatchStatement } from '../../db/jsonStatements.js';
import { lockedEntries } from '../../db/schema/payroll.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';

export const isListedMember = (table) =>
  sql`${table.membershipId} = any(${sql.placeholder('membershipIds')})`;

/** The condition that no locked period has paid a row of `timeEntries`. */
export const isUnpaidEntry = (db) =>
  notExists(
    db
      .select({ id: lockedEntries.timeEntryId })
      .from(lockedEntries)
      .where(eq(lockedEntries.timeEntryId, timeEntries.id)),
  );

function buildColumnArrayQuery(db, table, { idName, sortName, columnNames, condition }) {
  // A sorted subquery orders all the arrays with one sort.
  const entries = db
    .select()
    .from(table)
    .where(and(isListedMember(table), condition))
    .orderBy(table.membershipId, table[sortName])
    .as('entries');
  return db
    .select({
      membershipId: entries.membershipId,
      id: sql`json_agg(${entries[idName]}) filter (where ${sql.placeholder('includesIds')})`,
      branchIndex: sql`json_agg(array_position(${sql.placeholder('branchIds')}::uuid[], ${entries.branchId}) - 1)`,
      ...Object.fromEntries(columnNames.map((name) => [name, sql`json_agg(${entries[name]})`])),
    })
    .from(entries)
    .groupBy(entries.membershipId);
}

const buildUnpaidEntryQuery = (db) =>
  buildColumnArrayQuery(db, timeEntries, {
    idName: 'id',
    sortName: 'clockIn',
    columnNames: ['date', 'workedMinutes'],
    condition: and(
      sql.placeholder('hasOpenDates'),
      between(timeEntries.date, sql.placeholder('fromDate'), sql.placeholder('toDate')),
      or(
        eq(timeEntries.status, 'approved'),
        sql`${timeEntries.date} <> all(${sql.placeholder('lockedDates')})`,
      ),
      // No lock has paid an entry that is dated after all of them, which saves an index lookup for each.
      or(gt(timeEntries.date, sql.placeholder('lastLockedDate')), isUnpaidEntry(db)),
    ),
  });

const buildLockedEntryQuery = (db) =>
  buildColumnArrayQuery(db, lockedEntries, {
    idName: 'timeEntryId',
    sortName: 'date',
    columnNames: [
      'date',
      'payDate',
      'workedMinutes',
      'dailyOvertimeMinutes',
      'weeklyOvertimeMinutes',
      'ratePence',
      'overtimePercent',
      'isBankHoliday',
    ],
    condition: and(
      gte(lockedEntries.payDate, sql.placeholder('fromDate')),
      lte(lockedEntries.date, sql.placeholder('toDate')),
    ),
  });

const selectEntries = defineBatchStatement('select_pay_entries', (db) => ({
  unpaidRows: buildUnpaidEntryQuery(db),
  lockedRows: buildLockedEntryQuery(db),
}));

const selectUnpaidLateDates = defineStatement('select_unpaid_late_dates', (db) =>
  db
    .select({ date: timeEntries.date })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.orgId, sql.placeholder('orgId')),
        timeEntries.arrivedAfterLock,
        lt(timeEntries.date, sql.placeholder('beforeDate')),
        gt(timeEntries.workedMinutes, 0),
        isUnpaidEntry(db),
      ),
    )
    .orderBy(timeEntries.date),
);

function mapEntriesByMember(rows, buildEntry) {
  return new Map(rows.map((row) => [row.membershipId, row.date.map((_, index) => buildEntry(row, index))]));
}

/**
 * @typedef {object} EntryFilter
 * @property {string[]} membershipIds
 * @property {string} fromDate
 * @property {string} toDate
 * @property {string[]} branchIds An entry at any other branch is returned with an undefined `branchId`.
 * @property {boolean} includesIds False leaves each entry's `id` undefined.
 * @property {boolean} hasOpenDates False leaves out the unpaid entries.
 * @property {string} [lastLockedDate]
 */

/**
 * Maps each member to their unpaid entries in time order, and to their stored entries that are dated or paid
 * within `filter`. An unpaid entry on a locked date counts only once it is approved.
 *
 * @param {EntryFilter} filter
 * @param {Map<string, string>} payDatesByLockedDate
 */
export async function loadMemberEntries(context, filter, payDatesByLockedDate) {
  const { unpaidRows, lockedRows } = await selectEntries(context, {
    lockedDates: [...payDatesByLockedDate.keys()],
    ...filter,
    lastLockedDate: filter.lastLockedDate ?? '-infinity',
  });
  const unpaidByMember = mapEntriesByMember(unpaidRows, (row, index) => ({
    id: row.id?.[index],
    membershipId: row.membershipId,
    branchId: filter.branchIds[row.branchIndex[index]],
    date: row.date[index],
    payDate: payDatesByLockedDate.get(row.date[index]) ?? row.date[index],
    workedMinutes: row.workedMinutes[index],
  }));
  const lockedByMember = mapEntriesByMember(lockedRows, (row, index) => ({
    id: row.id?.[index],
    membershipId: row.membershipId,
    branchId: filter.branchIds[row.branchIndex[index]],
    date: row.date[index],
    payDate: row.payDate[index],
    workedMinutes: row.workedMinutes[index],
    dailyOvertimeMinutes: row.dailyOvertimeMinutes[index],
    weeklyOvertimeMinutes: row.weeklyOvertimeMinutes[index],
    ratePence: row.ratePence[index],
    overtimePercent: row.overtimePercent[index],
    isBankHoliday: row.isBankHoliday[index],
  }));
  return { unpaidByMember, lockedByMember };
}

/** Lists, in order, the dates before `beforeDate` of the entries that arrived after a lock and are still unpaid. */
export async function listUnpaidLateDates(context, orgId, beforeDate) {
  return (await selectUnpaidLateDates(context, { orgId, beforeDate })).map(({ date }) => date);
}
