import { and, eq } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { lockMemberships } from '../../db/locks.js';
import { contracts, memberships } from '../../db/schema/memberships.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import {
  canViewMemberRecords,
  hasPermission,
  requireDecisionPermission,
  requireViewPermission,
} from '../../lib/permissions.js';
import { getToday } from '../../lib/timeZones.js';
import { recountUndecidedLeave } from '../leave/leaveStorage.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { canEditContracts, requireManageableMember } from '../members/memberAccess.js';
import { getMemberWithRole } from '../members/memberLookup.js';
import { loadContractVersions } from './contractLookup.js';
import { findContractOn } from './contractTerms.js';
import { findHourlyRateOn, hasRateChange } from './rateChanges.js';

function createDuplicateStartDateError() {
  const message = 'Other terms already start on that date. Edit those instead.';
  return createConflictError('contract_start_date_taken', message, { startDate: message });
}

const createRateChangeError = () =>
  createForbiddenError('That would change their hourly rate, so someone who can see pay has to do it.');

async function listVersions(context, membershipId) {
  const versionsByMember = await loadContractVersions(context, [membershipId]);
  return versionsByMember.get(membershipId);
}

function getVersionStatus(version, versions, today) {
  if (version.startDate > today) return 'future';
  return version === findContractOn(versions, today) ? 'current' : 'past';
}

function describeHistory(context, actor, member, versions) {
  const today = getToday(context, actor.organisation);
  const canViewRate = canViewMemberRecords(actor, 'reports.view', member);
  const canEdit = canEditContracts(actor, member);

  function describeVersion(version) {
    const { membershipId, hourlyRate, ...terms } = version;
    return {
      ...terms,
      ...(canViewRate && { hourlyRate }),
      status: getVersionStatus(version, versions, today),
    };
  }

  return {
    versions: versions.map(describeVersion).reverse(),
    canEdit,
    canEditRate: canEdit && hasPermission(actor, 'reports.view'),
  };
}

/** Runs the query from `buildQuery(db, versions)` on a locked member's contract, and returns the new history. */
function changeVersions(context, actor, membershipId, buildQuery) {
  return runTransaction(context, async (tx) => {
    await lockMemberships(tx, [membershipId]);
    const member = await getMemberWithRole(tx, actor.orgId, membershipId);
    requireManageableMember(actor, member);
    requireDecisionPermission(actor, 'staff.view', member);

    const oldVersions = await listVersions(tx, member.id);
    await mapConstraintErrors(buildQuery(tx.db, oldVersions), {
      contracts_unique_start_date: createDuplicateStartDateError,
    });
    const newVersions = await listVersions(tx, member.id);
    if (!hasPermission(actor, 'reports.view') && hasRateChange(oldVersions, newVersions))
      throw createRateChangeError();

    await recountUndecidedLeave(tx, actor.organisation, [member.id]);
    broadcastToManagers(tx, actor.orgId, ['members'], [member.id]);
    return describeHistory(tx, actor, member, newVersions);
  });
}

function requireRatePermission(actor, { hourlyRate }) {
  if (hourlyRate !== undefined && !hasPermission(actor, 'reports.view')) throw createRateChangeError();
}

async function getContractMembershipId(context, actor, contractId) {
  const [member] = await context.db
    .select({ id: memberships.id })
    .from(contracts)
    .innerJoin(memberships, eq(memberships.id, contracts.membershipId))
    .where(and(eq(contracts.id, contractId), eq(memberships.orgId, actor.orgId)));
  if (!member) throw createNotFoundError('contract');
  return member.id;
}

export async function getContractHistory(context, actor, membershipId) {
  const member = await getMemberWithRole(context, actor.orgId, membershipId);
  requireViewPermission(actor, 'staff.view', member);
  return describeHistory(context, actor, member, await listVersions(context, member.id));
}

export function createContract(context, actor, membershipId, values) {
  requireRatePermission(actor, values);
  return changeVersions(context, actor, membershipId, (db, versions) =>
    db
      .insert(contracts)
      .values({ membershipId, hourlyRate: findHourlyRateOn(versions, values.startDate), ...values }),
  );
}

export async function updateContract(context, actor, contractId, values) {
  requireRatePermission(actor, values);
  const membershipId = await getContractMembershipId(context, actor, contractId);
  return changeVersions(context, actor, membershipId, (db) =>
    db.update(contracts).set(values).where(eq(contracts.id, contractId)),
  );
}

export async function deleteContract(context, actor, contractId) {
  const membershipId = await getContractMembershipId(context, actor, contractId);
  return changeVersions(context, actor, membershipId, (db) =>
    db.delete(contracts).where(eq(contracts.id, contractId)),
  );
}
