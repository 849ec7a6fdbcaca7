import { and, count, eq, ne } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { memberships } from '../../db/schema/memberships.js';
import { roles } from '../../db/schema/organisations.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { broadcastToOrganisation, disconnectMembers } from '../liveUpdates/broadcasts.js';
import { getStaffRole } from './roleLookup.js';
import { canEditRole, canGrantRole, requireGrantablePermissions } from './roleRules.js';

const ROLE_TOPICS = ['organisation', 'members'];

function createDuplicateNameError() {
  const message = 'You already have a role with that name.';
  return createConflictError('role_name_taken', message, { name: message });
}

const createRoleInUseError = () =>
  createConflictError('role_in_use', 'Someone still has this role. Give them another one first.');

/** The `where` condition for the active and pending holders of `role`, a row or the joined table. */
const holdsRole = (role) =>
  and(eq(memberships.orgId, role.orgId), eq(memberships.roleId, role.id), ne(memberships.status, 'removed'));

function describeRole(actor, role, memberCount) {
  const { id, name, preset, permissions } = role;
  const canEdit = canEditRole(actor, role);
  return {
    id,
    name,
    preset,
    permissions,
    memberCount,
    canGrant: canGrantRole(actor, role),
    canEdit,
    canDelete: canEdit && preset === null && memberCount === 0,
  };
}

/** Runs an insert or update of one role, and returns the row. */
async function saveRole(context, query) {
  const [role] = await mapConstraintErrors(query.returning(), {
    roles_unique_name: createDuplicateNameError,
  });
  broadcastToOrganisation(context, role.orgId, ROLE_TOPICS);
  return role;
}

async function lockEditableRole(tx, actor, roleId) {
  const [role] = await tx.db
    .select()
    .from(roles)
    .where(and(eq(roles.id, roleId), eq(roles.orgId, actor.orgId)))
    .for('no key update');
  if (!role) throw createNotFoundError('role');
  if (!canEditRole(actor, role)) throw createForbiddenError(`You can't change the ${role.name} role.`);
  return role;
}

/** Lists the presets, and then the custom roles by name. */
export async function listRoles(context, actor) {
  const rows = await context.db
    .select({ role: roles, memberCount: count(memberships.id) })
    .from(roles)
    .leftJoin(memberships, holdsRole(roles))
    .where(eq(roles.orgId, actor.orgId))
    .groupBy(roles.id)
    .orderBy(roles.preset, roles.name);
  return rows.map(({ role, memberCount }) => describeRole(actor, role, memberCount));
}

export async function createRole(context, actor, values) {
  requireGrantablePermissions(actor, values.permissions);
  const role = await saveRole(context, context.db.insert(roles).values({ ...values, orgId: actor.orgId }));
  return describeRole(actor, role, 0);
}

export function updateRole(context, actor, roleId, values) {
  return runTransaction(context, async (tx) => {
    await lockEditableRole(tx, actor, roleId);
    requireGrantablePermissions(actor, values.permissions);
    const role = await saveRole(tx, tx.db.update(roles).set(values).where(eq(roles.id, roleId)));

    const holders = await tx.db.select({ id: memberships.id }).from(memberships).where(holdsRole(role));
    disconnectMembers(
      tx,
      holders.map(({ id }) => id),
    );
    return describeRole(actor, role, holders.length);
  });
}

export function deleteRole(context, actor, roleId) {
  return runTransaction(context, async (tx) => {
    const role = await lockEditableRole(tx, actor, roleId);
    if (role.preset) throw createConflictError('preset_role', "A built-in role can't be deleted.");

    // A removed member's row stays for payroll, and would otherwise keep the role in use permanently.
    const staffRole = await getStaffRole(tx, actor.orgId);
    await tx.db
      .update(memberships)
      .set({ roleId: staffRole.id })
      .where(
        and(
          eq(memberships.orgId, actor.orgId),
          eq(memberships.roleId, roleId),
          eq(memberships.status, 'removed'),
        ),
      );
    await mapConstraintErrors(tx.db.delete(roles).where(eq(roles.id, roleId)), {
      memberships_role_id_roles_id_fk: createRoleInUseError,
    });
    broadcastToOrganisation(tx, actor.orgId, ROLE_TOPICS);
  });
}
