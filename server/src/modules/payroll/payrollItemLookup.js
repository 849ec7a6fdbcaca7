import { and, between, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import { defineBatchStatement, defineBulkStatement } from '../../db/jsonStatements.js';
import { expenses } from '../../db/schema/expenses.js';
import { leaveCharges, leaveRequests } from '../../db/schema/leave.js';
import { lockedItems } from '../../db/schema/payroll.js';
import { sicknessEpisodes } from '../../db/schema/sickness.js';
import { defineStatement } from '../../db/statements.js';
import { canViewSickness } from '../absences/absenceRules.js';
import { isListedMember } from '../payRules/entryLookup.js';
import { getRatePence } from '../payRules/entryPricing.js';
import { findLockOn, listOverlappingLocks } from '../payRules/payPeriods.js';
import { listSickDates } from '../sickness/sickDays.js';
import { findHomeBranchId, removeSickDaysOnLeave } from './payrollItems.js';

const fromDate = sql.placeholder('fromDate');
const toDate = sql.placeholder('toDate');

function buildLeaveAndExpenseQuery(db) {
  const leaveQuery = db
    .select({
      kind: sql`${leaveRequests.type} || 'Leave'`,
      recordId: leaveRequests.id,
      membershipId: leaveRequests.membershipId,
      date: leaveCharges.date,
      quantity: leaveCharges.chargedDays,
      currency: sql`null`,
    })
    .from(leaveRequests)
    .innerJoin(leaveCharges, eq(leaveCharges.leaveRequestId, leaveRequests.id))
    .where(
      and(
        isListedMember(leaveRequests),
        eq(leaveRequests.status, 'approved'),
        gte(leaveRequests.endDate, fromDate),
        lte(leaveRequests.startDate, toDate),
        between(leaveCharges.date, fromDate, toDate),
      ),
    );
  const expenseQuery = db
    .select({
      kind: sql`'expense'`,
      recordId: expenses.id,
      membershipId: expenses.membershipId,
      date: expenses.payDate,
      quantity: expenses.amount,
      currency: expenses.currency,
    })
    .from(expenses)
    .where(
      and(
        eq(expenses.orgId, sql.placeholder('orgId')),
        between(expenses.payDate, fromDate, toDate),
        isListedMember(expenses),
      ),
    );
  return leaveQuery.unionAll(expenseQuery);
}

function buildEpisodeQuery(db) {
  const { id, membershipId, startDate, endDate } = sicknessEpisodes;
  return db
    .select({ id, membershipId, startDate, endDate })
    .from(sicknessEpisodes)
    .where(
      and(
        isListedMember(sicknessEpisodes),
        lte(startDate, toDate),
        or(isNull(endDate), gte(endDate, fromDate)),
      ),
    );
}

const selectEpisodes = defineStatement('select_payroll_sickness', buildEpisodeQuery);

const selectUnlockedRecords = defineBatchStatement('select_unlocked_payroll_records', (db) => ({
  leaveAndExpenses: buildLeaveAndExpenseQuery(db),
  episodes: buildEpisodeQuery(db),
}));

const selectLockedItems = defineBulkStatement('select_locked_items', (db) => {
  const { kind, recordId, membershipId, branchId, date, quantity, currency, ratePence, lockId } = lockedItems;
  return db
    .select({ kind, recordId, membershipId, branchId, date, quantity, currency, ratePence })
    .from(lockedItems)
    .where(
      and(
        sql`${lockId} = any(${sql.placeholder('lockIds')})`,
        isListedMember(lockedItems),
        between(date, fromDate, toDate),
      ),
    );
});

function getQueryValues(scope) {
  return {
    orgId: scope.organisation.id,
    membershipIds: [...scope.versionsByMember.keys()],
    fromDate: scope.fromDate,
    toDate: scope.toDate,
  };
}

function listSickDays(scope, episodes) {
  const lastDate = scope.toDate < scope.today ? scope.toDate : scope.today;
  return episodes.flatMap((episode) => {
    const { id: recordId, membershipId } = episode;
    const dates = listSickDates(
      [episode],
      scope.versionsByMember.get(membershipId),
      scope.fromDate,
      lastDate,
      scope.organisation.holidayRegion,
    );
    return dates.map((date) => ({
      kind: 'sickness',
      recordId,
      membershipId,
      date,
      quantity: 1,
      currency: null,
    }));
  });
}

/** Lists the sick days of `scope` up to today from the current episodes, whether or not a period is locked. */
export async function loadSickDays(context, scope) {
  return listSickDays(scope, await selectEpisodes(context, getQueryValues(scope)));
}

async function loadUnlockedItems(context, scope, branches) {
  const { leaveAndExpenses, episodes } = await selectUnlockedRecords(context, getQueryValues(scope));
  const rows = removeSickDaysOnLeave([...leaveAndExpenses, ...listSickDays(scope, episodes)]);
  const homeBranchIds = new Map(
    scope.members.map((member) => [member.id, findHomeBranchId(member, branches)]),
  );
  return rows
    .filter((row) => !findLockOn(scope.locks, row.date))
    .map((row) => ({
      branchId: homeBranchIds.get(row.membershipId),
      ratePence: getRatePence(scope.versionsByMember.get(row.membershipId), row.date),
      ...row,
    }));
}

/**
 * Loads the absence and expenses within `scope`: stored items where a period is locked, and current ones
 * elsewhere. The result includes sickness; pass it through `removeHiddenSickness` before it reaches a response.
 *
 * @returns {Promise<import('./payrollItems.js').PayrollItem[]>}
 */
export async function loadPayrollItems(context, scope, branches) {
  const locks = listOverlappingLocks(scope.locks, scope.fromDate, scope.toDate);
  const values = { ...getQueryValues(scope), lockIds: locks.map(({ id }) => id) };
  const storedItems = locks.length > 0 ? await selectLockedItems(context, values) : [];
  const currentItems = scope.hasOpenDates ? await loadUnlockedItems(context, scope, branches) : [];
  return [...storedItems, ...currentItems].filter((item) => scope.branchIds.includes(item.branchId));
}

export function removeHiddenSickness(actor, members, items) {
  const visibleIds = new Set(members.filter((member) => canViewSickness(actor, member)).map(({ id }) => id));
  return items.filter((item) => item.kind !== 'sickness' || visibleIds.has(item.membershipId));
}
