import { PERMISSIONS } from '../../lib/permissions.js';

/** The roles that every organisation starts with. */
export const PRESET_ROLES = [
  { preset: 'owner', name: 'Owner', permissions: PERMISSIONS },
  {
    preset: 'manager',
    name: 'Manager',
    permissions: PERMISSIONS.filter((permission) => permission !== 'org.admin'),
  },
  { preset: 'staff', name: 'Staff', permissions: [] },
];
