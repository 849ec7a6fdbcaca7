// Role queries that other modules share.
import { and, eq } from 'drizzle-orm';
import { roles } from '../../db/schema/organisations.js';
import { createNotFoundError } from '../../lib/errors.js';

/** Throws 404 when the role is not in the actor's organisation. */
export async function getRole(context, actor, roleId) {
  const [role] = await context.db
    .select()
    .from(roles)
    .where(and(eq(roles.id, roleId), eq(roles.orgId, actor.orgId)));
  if (!role) throw createNotFoundError('role');
  return role;
}

/** Returns the Staff preset, which every organisation has because presets cannot be deleted. */
export async function getStaffRole(context, orgId) {
  const [role] = await context.db
    .select()
    .from(roles)
    .where(and(eq(roles.orgId, orgId), eq(roles.preset, 'staff')));
  return role;
}
