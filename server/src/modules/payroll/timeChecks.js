// The time records that can still change a period's pay.
import { and, between, eq, gt, gte, isNull, lt, lte, ne, notExists, or, sql } from 'drizzle-orm';
import { amendments } from '../../db/schema/amendments.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { defineStatement } from '../../db/statements.js';
import { listAbsences } from '../absences/absenceLookup.js';
import { isAssigneeAway } from '../absences/absenceRules.js';
import { isListedMember, isUnpaidEntry } from '../payRules/entryLookup.js';
import { findFirstOpenDate } from '../payRules/payPeriods.js';

export const isInRange = (table) =>
  between(table.date, sql.placeholder('fromDate'), sql.placeholder('toDate'));

function buildCheckQuery(db, table, columns, condition) {
  const { id, membershipId, branchId, date } = table;
  return db
    .select({ id, membershipId, branchId, date, ...columns })
    .from(table)
    .where(and(isListedMember(table), sql`${branchId} = any(${sql.placeholder('branchIds')})`, condition));
}

const selectUnresolvedRecords = defineStatement('select_unresolved_time_records', (db) => {
  const { orgId, date, status, flagged, arrivedAfterLock } = timeEntries;
  const buildEntryQuery = (condition) =>
    buildCheckQuery(
      db,
      timeEntries,
      { kind: sql`case when ${status} = 'open' then 'openEntry' else 'flaggedEntry' end` },
      and(ne(status, 'approved'), condition, isUnpaidEntry(db)),
    );
  return buildEntryQuery(and(isInRange(timeEntries), or(flagged, eq(status, 'open'))))
    .unionAll(
      buildEntryQuery(
        and(eq(orgId, sql.placeholder('orgId')), arrivedAfterLock, lt(date, sql.placeholder('fromDate'))),
      ),
    )
    .unionAll(
      buildCheckQuery(
        db,
        amendments,
        { kind: sql`'amendment'` },
        and(isInRange(amendments), eq(amendments.status, 'pending')),
      ),
    );
});

const selectUnworkedShifts = defineStatement('select_unworked_shifts', (db) => {
  const { id, membershipId, date, start, end, startTime, endTime } = publishedShifts;
  const hasNoEntry = (condition) =>
    notExists(db.select({ id: timeEntries.id }).from(timeEntries).where(condition));
  // One entry can span two adjoining shifts, and is matched to only one of them.
  const isOverlappingEntry = and(
    eq(timeEntries.membershipId, membershipId),
    gte(timeEntries.date, sql`${date} - 1`),
    lte(timeEntries.date, sql`${date} + 1`),
    isNull(timeEntries.voidedAt),
    lt(timeEntries.clockIn, end),
    gt(timeEntries.clockOut, start),
  );
  return buildCheckQuery(
    db,
    publishedShifts,
    { kind: sql`'missingEntry'`, startTime, endTime },
    and(
      isInRange(publishedShifts),
      lte(end, sql.placeholder('currentTime')),
      hasNoEntry(eq(timeEntries.shiftId, id)),
      hasNoEntry(isOverlappingEntry),
    ),
  ).orderBy(start);
});

function getQueryValues({ organisation, members, branchIds, fromDate, toDate }) {
  return { orgId: organisation.id, membershipIds: members.map(({ id }) => id), branchIds, fromDate, toDate };
}

/** Lists the open entries, unreviewed flags and pending amendments that the period of `scope` would pay. */
async function listUnresolvedRecords(context, scope) {
  const records = await selectUnresolvedRecords(context, getQueryValues(scope));
  return records.filter(({ date }) => findFirstOpenDate(scope.locks, date) >= scope.fromDate);
}

/** Lists the finished published shifts that have no entry, unless the assignee was away. */
async function listUnworkedShifts(context, scope) {
  const values = { ...getQueryValues(scope), currentTime: context.getCurrentTime().toISOString() };
  const shifts = await selectUnworkedShifts(context, values);
  const absences = await listAbsences(context, values);
  return shifts.filter((shift) => !isAssigneeAway(shift, absences));
}

export async function listTimeChecks(context, scope) {
  if (scope.period.lockId) return [];
  return [...(await listUnresolvedRecords(context, scope)), ...(await listUnworkedShifts(context, scope))];
}

export function countTimeChecks(checks) {
  const counts = { openEntry: 0, flaggedEntry: 0, amendment: 0, missingEntry: 0 };
  for (const { kind } of checks) counts[kind] += 1;
  return counts;
}
