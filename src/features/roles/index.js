export { PermissionSwitches } from './components/PermissionSwitches';
export { RoleForm } from './components/RoleForm';
export { useRolesQuery } from './hooks/roleQueries';
export { summarizePermissions } from './lib/permissionOptions';
export { listGrantableRoleOptions } from './lib/roleOptions';
