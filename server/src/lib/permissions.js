// Access rules. `actor` is the active membership of the request; see `resolveAuthSession`.
import { createForbiddenError } from './errors.js';

export const PERMISSIONS = [
  'rota.edit',
  'leave.approve',
  'time.approve',
  'expense.approve',
  'staff.view',
  'reports.view',
  'org.admin',
];

export const hasPermission = (actor, permission) => actor.permissions.includes(permission);

/** Whether `actor` holds `permission` at any of `branchIds`. `org.admin` extends it to all branches. */
export function hasBranchPermission(actor, permission, branchIds) {
  if (!hasPermission(actor, permission)) return false;
  return (
    hasPermission(actor, 'org.admin') || branchIds.some((branchId) => actor.branchIds.includes(branchId))
  );
}

export function requireBranchPermission(actor, permission, branchIds) {
  if (!hasBranchPermission(actor, permission, branchIds)) throw createForbiddenError();
}

/** Members always see their own records; others need `permission` at one of the member's branches. */
export function canViewMemberRecords(actor, permission, member) {
  return actor.membershipId === member.id || hasBranchPermission(actor, permission, member.branchIds);
}

export function requireViewPermission(actor, permission, member) {
  if (!canViewMemberRecords(actor, permission, member)) throw createForbiddenError();
}

/** Only an Owner decides their own requests, or edits their own contract or time. */
export function canDecideForMember(actor, permission, member) {
  return (
    hasBranchPermission(actor, permission, member.branchIds) &&
    (actor.isOwner || actor.membershipId !== member.id)
  );
}

export function requireDecisionPermission(actor, permission, member) {
  requireBranchPermission(actor, permission, member.branchIds);
  if (!canDecideForMember(actor, permission, member)) {
    throw createForbiddenError('Another manager has to do this for you.');
  }
}
