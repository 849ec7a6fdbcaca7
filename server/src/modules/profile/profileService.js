import { and, eq, ne } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { organisations, roles } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/users.js';
import { hasPermission } from '../../lib/permissions.js';
import { listBranches } from '../branches/branchLookup.js';
import { listUtcOffsets } from './utcOffsets.js';

function listUserMemberships(context, userId) {
  return context.db
    .select({ membership: memberships, role: roles, organisation: organisations })
    .from(memberships)
    .innerJoin(roles, eq(roles.id, memberships.roleId))
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'removed')))
    .orderBy(organisations.name);
}

async function listAccessibleBranches(context, { membership, role }) {
  const branches = await listBranches(context, membership.orgId);
  const isAccessible = (branch) =>
    hasPermission(role, 'org.admin') || membership.branchIds.includes(branch.id);
  return branches.filter((branch) => !branch.archivedAt && isAccessible(branch));
}

async function describeActiveMembership(context, { membership, role, organisation }) {
  const { id, name, phone, status, branchIds } = membership;
  const isAdmitted = status === 'active';
  return {
    membership: {
      id,
      name,
      phone,
      status,
      branchIds,
      roleName: role.name,
      isOwner: isAdmitted && role.preset === 'owner',
      permissions: isAdmitted ? role.permissions : [],
    },
    organisation: {
      id: organisation.id,
      name: organisation.name,
      timezone: organisation.timezone,
      currency: organisation.currency,
      utcOffsets: listUtcOffsets(organisation.timezone, context.getCurrentTime()),
    },
    branches: isAdmitted ? await listAccessibleBranches(context, { membership, role }) : [],
  };
}

export async function getProfile(context, { userId, membershipId }) {
  const [user] = await context.db
    .select({ id: users.id, name: users.name, email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  const rows = await listUserMemberships(context, userId);
  const activeRow = rows.find((row) => row.membership.id === membershipId);

  return {
    user,
    wasRemoved: membershipId !== null && !activeRow,
    ...(activeRow
      ? await describeActiveMembership(context, activeRow)
      : { membership: null, organisation: null, branches: [] }),
    memberships: rows.map(({ membership, role, organisation }) => ({
      id: membership.id,
      organisationName: organisation.name,
      roleName: role.name,
      status: membership.status,
    })),
  };
}
