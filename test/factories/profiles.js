export const MANAGER_PERMISSIONS = [
  'rota.edit',
  'leave.approve',
  'time.approve',
  'expense.approve',
  'staff.view',
  'reports.view',
];
const OWNER_PERMISSIONS = [...MANAGER_PERMISSIONS, 'org.admin'];

export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export function buildBranch(overrides) {
  return {
    id: 'branch-1',
    orgId: 'org-1',
    name: 'High Street',
    lat: null,
    lng: null,
    radiusM: 150,
    requireLocation: false,
    swapNeedsApproval: false,
    minCover: {},
    archivedAt: null,
    ...overrides,
  };
}

/** The profile of an active member of High Street. `membership` holds overrides of that part. */
export function buildProfile({ permissions = [], membership, ...overrides } = {}) {
  return {
    user: { id: 'user-1', name: 'Priya Nair', email: 'priya@example.com' },
    wasRemoved: false,
    membership: {
      id: 'member-1',
      name: 'Priya Nair',
      phone: null,
      status: 'active',
      roleName: 'Staff',
      isOwner: false,
      permissions,
      branchIds: ['branch-1'],
      ...membership,
    },
    organisation: {
      id: 'org-1',
      name: 'Corner Pharmacy',
      timezone: 'Europe/London',
      currency: 'GBP',
      utcOffsets: [
        { from: '2026-10-25T01:00:00.000Z', offsetMinutes: 0 },
        { from: '2027-03-28T01:00:00.000Z', offsetMinutes: 60 },
      ],
    },
    branches: [buildBranch()],
    memberships: [
      { id: 'member-1', organisationName: 'Corner Pharmacy', roleName: 'Staff', status: 'active' },
    ],
    ...overrides,
  };
}

export function buildManagerProfile(overrides) {
  return buildProfile({
    permissions: MANAGER_PERMISSIONS,
    membership: { roleName: 'Manager' },
    ...overrides,
  });
}

export function buildOwnerProfile(overrides) {
  return buildProfile({
    permissions: OWNER_PERMISSIONS,
    membership: { roleName: 'Owner', isOwner: true },
    ...overrides,
  });
}
