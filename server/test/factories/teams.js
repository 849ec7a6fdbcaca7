import { randomUUID } from 'node:crypto';
import { contracts, memberships } from '../../src/db/schema/memberships.js';
import { branches, organisations, roles } from '../../src/db/schema/organisations.js';
import { PRESET_ROLES } from '../../src/modules/roles/presetRoles.js';
import { insertRow } from './rows.js';
import { createUser, createUserSession } from './users.js';

export function createBranch(team, overrides) {
  return insertRow(team.server, branches, {
    orgId: team.organisation.id,
    name: 'Station Road',
    ...overrides,
  });
}

export function createRole(team, overrides) {
  return insertRow(team.server, roles, {
    orgId: team.organisation.id,
    name: `Role ${randomUUID().slice(0, 8)}`,
    permissions: [],
    ...overrides,
  });
}

/**
 * Creates a signed-in, active member of `team.branch`, and returns the membership row with its API `client`.
 * `role` is a preset; `permissions` creates a custom role instead.
 */
export async function createMember(
  team,
  { role = 'staff', permissions, name = 'Amara Osei', ...overrides } = {},
) {
  const { server } = team;
  const user = await createUser(server, { name });
  const memberRole = permissions ? await createRole(team, { permissions }) : team.roles[role];
  const membership = await insertRow(server, memberships, {
    orgId: team.organisation.id,
    userId: user.id,
    roleId: memberRole.id,
    branchIds: [team.branch.id],
    status: 'active',
    name,
    email: user.email,
    createdAt: user.createdAt,
    linkedAt: user.createdAt,
    ...overrides,
  });
  return { ...membership, ...(await createUserSession(server, user.id)) };
}

export function createContract(team, member, overrides) {
  return insertRow(team.server, contracts, {
    membershipId: member.id,
    startDate: '2025-01-01',
    hoursPerWeek: 37.5,
    annualLeaveDays: 25,
    ...overrides,
  });
}

/** Creates a London organisation with one `branch`, and its `owner`, `manager` and `staff` members. */
export async function createTeam(server, overrides = {}) {
  const organisation = await insertRow(server, organisations, {
    name: 'Corner Pharmacy',
    timezone: 'Europe/London',
    holidayRegion: 'england-and-wales',
    leaveYearStartMonth: 1,
    createdAt: server.context.getCurrentTime(),
    ...overrides.organisation,
  });
  const team = { server, organisation, roles: {} };
  for (const role of PRESET_ROLES) team.roles[role.preset] = await createRole(team, role);
  team.branch = await createBranch(team, { name: 'High Street', ...overrides.branch });
  team.owner = await createMember(team, { role: 'owner', name: 'Olivia Grant' });
  team.manager = await createMember(team, { role: 'manager', name: 'Maya Patel' });
  team.staff = await createMember(team, { name: 'Tom Hale' });
  return team;
}
