// Access rules for operations on a member. Here `member` is a membership row with its `role` row.
import { createForbiddenError } from '../../lib/errors.js';
import {
  canDecideForMember,
  canViewMemberRecords,
  hasBranchPermission,
  hasPermission,
} from '../../lib/permissions.js';
import { canGrantRole } from '../roles/roleRules.js';

/** Editing profiles and contracts, and adding, admitting and removing members, need both flags. */
export const MANAGE_STAFF_PERMISSIONS = ['staff.view', 'rota.edit'];

export const isOwnerRole = (role) => role.preset === 'owner';

export const canManageStaff = (actor, branchIds) =>
  MANAGE_STAFF_PERMISSIONS.every((permission) => hasBranchPermission(actor, permission, branchIds));

/** An actor can change only the holders of a role that they could grant. */
export function requireChangeableMember(actor, { role }) {
  if (canGrantRole(actor, role)) return;
  throw createForbiddenError(
    isOwnerRole(role)
      ? 'Only an Owner can change an Owner.'
      : "You can't change someone who has permissions that you don't.",
  );
}

export const canManageMember = (actor, member) =>
  canManageStaff(actor, member.branchIds) && canGrantRole(actor, member.role);

export function requireManageableMember(actor, member) {
  if (!canManageStaff(actor, member.branchIds)) throw createForbiddenError();
  requireChangeableMember(actor, member);
}

/** Whether `grantor` holds the flags of `member` at every one of the member's branches. */
export const canGrantMembership = (grantor, member) =>
  canGrantRole(grantor, member.role) &&
  member.branchIds.every((branchId) => canManageStaff(grantor, [branchId]));

/** Only an active membership that never had a login can be linked to one. */
export const isLinkable = (member) => member.status === 'active' && member.linkedAt === null;

/** The issuer can redeem the code with a second account, and would then read the member's pay as their own. */
export const canIssuePersonalCode = (issuer, member) =>
  canGrantMembership(issuer, member) && hasPermission(issuer, 'reports.view');

export const canEditContracts = (actor, member) =>
  canManageMember(actor, member) && canDecideForMember(actor, 'staff.view', member);

/** `org.admin` alone opens a profile to change its role and branches, without the personal details. */
export const canOpenProfile = (actor, member) =>
  canViewMemberRecords(actor, 'staff.view', member) || hasPermission(actor, 'org.admin');
