import { buildProfile } from './profiles';

export const ORGANISATION_OPTIONS = {
  defaultTimezone: 'Europe/Dublin',
  timezones: [
    { value: 'Europe/Dublin', label: 'Dublin (Europe)' },
    { value: 'Europe/London', label: 'London (Europe)' },
  ],
  holidayRegions: [{ value: 'ireland', label: 'Ireland' }],
  currencies: [{ value: 'GBP', label: 'British Pound' }],
};

export function buildProfileWithoutMembership(overrides) {
  return {
    ...buildProfile(),
    membership: null,
    organisation: null,
    branches: [],
    memberships: [],
    ...overrides,
  };
}

export function buildRole(overrides) {
  return {
    id: 'role-1',
    name: 'Staff',
    preset: 'staff',
    permissions: [],
    memberCount: 3,
    canGrant: true,
    canEdit: true,
    canDelete: false,
    ...overrides,
  };
}

export function buildJoinCode(overrides) {
  return {
    id: 'code-1',
    code: 'K7QM2XPD',
    status: 'active',
    branchName: 'High Street',
    roleName: 'Staff',
    autoApprove: false,
    expiresAt: '2027-01-19T09:41:00.000Z',
    localExpiry: { date: '2027-01-19', time: '09:41' },
    ...overrides,
  };
}
