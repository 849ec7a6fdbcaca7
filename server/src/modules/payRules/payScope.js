import { and, between, eq, inArray, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { defineBulkStatement } from '../../db/jsonStatements.js';
import { memberships } from '../../db/schema/memberships.js';
import { lockedItems } from '../../db/schema/payroll.js';
import { publishedShifts } from '../../db/schema/rota.js';
import { timeEntries } from '../../db/schema/timeEntries.js';
import { requireBranchPermission } from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { getBranch } from '../branches/branchLookup.js';
import { loadContractVersions } from '../contracts/contractLookup.js';
import { listPeriodLocksForShare } from '../payroll/periodLocks.js';
import { buildPayCalendar } from './payCalendar.js';
import { describePayPeriod, findFirstOpenDate, findPayPeriod, listOverlappingLocks } from './payPeriods.js';

/**
 * @typedef {object} PayScope The people, branches and inclusive dates that a set of figures covers.
 * @property {object} organisation
 * @property {object[]} locks The period locks in force.
 * @property {string[]} branchIds
 * @property {string} fromDate
 * @property {string} toDate
 * @property {string} today
 * @property {boolean} hasOpenDates False when every date is locked, so that only stored figures apply.
 * @property {object} calendar From `buildPayCalendar`.
 * @property {object[]} members In any status, by name.
 * @property {Map<string, object[]>} versionsByMember The contract versions of each of `members`.
 */

// The members of the branches, and anyone who has since moved but has records there.
const selectScopeMembers = defineBulkStatement('select_pay_scope_members', (db) => {
  const { id, orgId, name, status, payrollNumber, branchIds } = memberships;
  const isInRange = (table) => between(table.date, sql.placeholder('fromDate'), sql.placeholder('toDate'));
  const buildRecordQuery = (table, condition) =>
    db
      .select({ membershipId: table.membershipId })
      .from(table)
      .where(and(sql`${table.branchId} = any(${sql.placeholder('branchIds')})`, condition));
  const recordOwnerIds = unionAll(
    buildRecordQuery(timeEntries, isInRange(timeEntries)),
    buildRecordQuery(
      timeEntries,
      and(eq(timeEntries.orgId, sql.placeholder('orgId')), timeEntries.arrivedAfterLock),
    ),
    buildRecordQuery(publishedShifts, isInRange(publishedShifts)),
    buildRecordQuery(lockedItems, sql`${lockedItems.lockId} = any(${sql.placeholder('lockIds')})`),
  );
  return db
    .select({ id, name, status, payrollNumber, branchIds })
    .from(memberships)
    .where(
      and(
        eq(orgId, sql.placeholder('orgId')),
        or(sql`${branchIds} && ${sql.placeholder('branchIds')}`, inArray(id, recordOwnerIds)),
      ),
    )
    .orderBy(name, id);
});

/** Returns `[branchId]`, or all the actor's branches when it is undefined. The route has checked `permission`. */
export async function resolveBranchIds(context, actor, permission, branchId) {
  if (!branchId) return actor.accessibleBranchIds;
  // `getBranch` tells another organisation's branch (404) from a forbidden one (403).
  if (!actor.accessibleBranchIds.includes(branchId)) await getBranch(context, actor, branchId);
  requireBranchPermission(actor, permission, [branchId]);
  return [branchId];
}

/** @returns {Promise<PayScope>} For `member`, or for everyone at `branchIds` when it is undefined. */
export async function loadPayScope(context, actor, { locks, branchIds, fromDate, toDate, member }) {
  const lockIds = listOverlappingLocks(locks, fromDate, toDate).map(({ id }) => id);
  const members = member
    ? [member]
    : await selectScopeMembers(context, { orgId: actor.orgId, branchIds, fromDate, toDate, lockIds });
  return {
    organisation: actor.organisation,
    locks,
    branchIds,
    fromDate,
    toDate,
    today: getToday(context, actor.organisation),
    hasOpenDates: findFirstOpenDate(locks, fromDate) <= toDate,
    calendar: buildPayCalendar(actor.organisation, fromDate, toDate),
    members: members.sort((first, second) => first.name.localeCompare(second.name)),
    versionsByMember: await loadContractVersions(
      context,
      members.map(({ id }) => id),
    ),
  };
}

/** Loads the scope of the pay period that contains `date` (default: today), with its `period` and `currency`. */
export async function loadPeriodScope(
  context,
  actor,
  { date = getToday(context, actor.organisation), ...options },
) {
  const period = findPayPeriod(actor.organisation.payPeriod, options.locks, date);
  const scope = await loadPayScope(context, actor, {
    ...options,
    fromDate: period.startDate,
    toDate: period.endDate,
  });
  return {
    ...scope,
    period: describePayPeriod(period, scope.today),
    currency: (period.lock ?? actor.organisation).currency,
  };
}

/** Loads the period scope of `query`, whose lock state cannot change until `tx` ends. */
export async function loadBranchPeriodScope(tx, actor, permission, { date, branchId }) {
  const branchIds = await resolveBranchIds(tx, actor, permission, branchId);
  return loadPeriodScope(tx, actor, {
    date,
    branchIds,
    locks: await listPeriodLocksForShare(tx, actor.orgId),
  });
}
