import { eq } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { lockMemberships } from '../../db/locks.js';
import { memberships } from '../../db/schema/memberships.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError, createValidationError } from '../../lib/errors.js';
import { getToday } from '../../lib/timeZones.js';
import { listBranches } from '../branches/branchLookup.js';
import { broadcastToMembers, broadcastToOrganisation, disconnectMembers } from '../liveUpdates/broadcasts.js';
import { getRole } from '../roles/roleLookup.js';
import { requireGrantableRole } from '../roles/roleRules.js';
import {
  canOpenProfile,
  isOwnerRole,
  requireChangeableMember,
  requireManageableMember,
} from './memberAccess.js';
import { requireAssignableBranches } from './memberBranches.js';
import { getMemberWithRole } from './memberLookup.js';
import { describeProfile } from './memberResponses.js';
import { lockMemberAndOwners, requireOtherOwner } from './ownerLocks.js';

function createDuplicatePayrollNumberError() {
  const message = 'Someone else has that payroll number.';
  return createConflictError('payroll_number_taken', message, { payrollNumber: message });
}

export async function getMemberProfile(context, actor, membershipId) {
  const member = await getMemberWithRole(context, actor.orgId, membershipId);
  if (!canOpenProfile(actor, member)) throw createForbiddenError();
  return describeProfile(actor, member, await listBranches(context, actor.orgId));
}

export function updateMemberDetails(context, actor, membershipId, values) {
  return runTransaction(context, async (tx) => {
    await lockMemberships(tx, [membershipId]);
    const member = await getMemberWithRole(tx, actor.orgId, membershipId);
    requireManageableMember(actor, member);
    if (values.dateOfBirth && values.dateOfBirth >= getToday(tx, actor.organisation)) {
      throw createValidationError({ dateOfBirth: 'Choose a date in the past.' });
    }

    // A member with an account is contacted at the address that they sign in with.
    const email = member.userId ? member.email : values.email;
    await mapConstraintErrors(
      tx.db
        .update(memberships)
        .set({ ...values, email })
        .where(eq(memberships.id, member.id)),
      {
        memberships_unique_payroll_number: createDuplicatePayrollNumberError,
      },
    );
    broadcastToOrganisation(tx, actor.orgId, ['members']);
    broadcastToMembers(tx, [member.id], ['profile']);
    return getMemberProfile(tx, actor, member.id);
  });
}

export function updateMemberAccess(context, actor, membershipId, { roleId, branchIds }) {
  return runTransaction(context, async (tx) => {
    const member = await lockMemberAndOwners(tx, actor.orgId, membershipId);
    requireChangeableMember(actor, member);
    const role = await getRole(tx, actor, roleId);
    requireGrantableRole(actor, role);
    if (!isOwnerRole(role)) requireOtherOwner(member);
    const addedBranchIds = branchIds.filter((branchId) => !member.branchIds.includes(branchId));
    await requireAssignableBranches(tx, actor, addedBranchIds);

    // Payroll lists leave and expenses at the first branch, so the stored order is preserved.
    const retainedBranchIds = member.branchIds.filter((branchId) => branchIds.includes(branchId));
    await tx.db
      .update(memberships)
      .set({ roleId, branchIds: [...retainedBranchIds, ...addedBranchIds] })
      .where(eq(memberships.id, member.id));
    broadcastToOrganisation(tx, actor.orgId, ['members']);
    disconnectMembers(tx, [member.id]);
    return getMemberProfile(tx, actor, member.id);
  });
}
