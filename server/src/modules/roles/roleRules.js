// `grantor` can grant only the permissions that it holds. `grantor` is an actor, or has its `permissions` and `isOwner`.
import { createForbiddenError } from '../../lib/errors.js';
import { hasPermission } from '../../lib/permissions.js';

const hasAllPermissions = (grantor, permissions) =>
  permissions.every((permission) => hasPermission(grantor, permission));

export function requireGrantablePermissions(grantor, permissions) {
  if (!hasAllPermissions(grantor, permissions)) {
    throw createForbiddenError("You can't give a permission that you don't have yourself.");
  }
}

/** An Owner has rights beyond the flags, so holding every flag is not enough to grant that role. */
export const canGrantRole = (grantor, role) =>
  role.preset === 'owner' ? grantor.isOwner : hasAllPermissions(grantor, role.permissions);

export function requireGrantableRole(grantor, role) {
  if (!canGrantRole(grantor, role)) {
    throw createForbiddenError("You can't give a role that can do more than your own.");
  }
}

export const canEditRole = (actor, role) => role.preset !== 'owner' && canGrantRole(actor, role);
