// Who may do what to a member. Here `member` is a membership row with its `role` row.
import { createForbiddenError } from '../../lib/errors.js';
import {
  canDecideForMember,
  canViewMemberRecords,
  hasBranchPermission,
  hasPermission,
} from '../../lib/permissions.js';

/** Editing profiles and contracts, and adding, admitting and removing members, need both flags. */
export const MANAGE_STAFF_PERMISSIONS = ['staff.view', 'rota.edit'];

export const isOwnerRole = (role) => role.preset === 'owner';

export const canManageStaff = (actor, branchIds) =>
  MANAGE_STAFF_PERMISSIONS.every((permission) => hasBranchPermission(actor, permission, branchIds));

/** Returns why `actor` cannot change a holder of `role`, or null. */
function findRoleRefusal(actor, role) {
  if (isOwnerRole(role) && !actor.isOwner) return 'Only an Owner can change an Owner.';
  if (!role.permissions.every((permission) => hasPermission(actor, permission))) {
    return "You can't change someone who has permissions that you don't.";
  }
  return null;
}

export const canChangeRoleHolder = (actor, role) => findRoleRefusal(actor, role) === null;

export function requireChangeableRoleHolder(actor, role) {
  const refusal = findRoleRefusal(actor, role);
  if (refusal) throw createForbiddenError(refusal);
}

export const canManageMember = (actor, member) =>
  canManageStaff(actor, member.branchIds) && canChangeRoleHolder(actor, member.role);

export function requireManageableMember(actor, member) {
  if (!canManageStaff(actor, member.branchIds)) throw createForbiddenError();
  requireChangeableRoleHolder(actor, member.role);
}

export const canEditContracts = (actor, member) =>
  canManageMember(actor, member) && canDecideForMember(actor, 'staff.view', member);

/** `org.admin` alone opens a profile to change its role and branches, without the personal details. */
export const canOpenProfile = (actor, member) =>
  canViewMemberRecords(actor, 'staff.view', member) || hasPermission(actor, 'org.admin');
