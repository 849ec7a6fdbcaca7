import { STACK_ROUTES } from './stackRoutes';
import { MANAGER_TAB_ROUTES, PENDING_TAB_ROUTES, PERSONAL_ROUTES, STAFF_TAB_ROUTES } from './tabRoutes';

/**
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {string} path The deep link, which notifications and Action Centre rows also use.
 * @property {import('react').ComponentType} component
 * @property {('signedOut' | 'noMembership' | 'pending' | 'active')[]} [stages] Default: only `active`.
 * @property {string[]} [anyPermission] The member needs at least one of these.
 * @property {string[]} [allPermissions] The member needs all of these.
 */

export const TABS_ROUTE_NAME = 'Tabs';

const INITIAL_ROUTE_NAMES = {
  signedOut: 'Welcome',
  noMembership: 'GetStarted',
  pending: TABS_ROUTE_NAME,
  active: TABS_ROUTE_NAME,
};

/** @param {object | null} profile Null when signed out. */
export function getStage(profile) {
  if (!profile) return 'signedOut';
  return profile.membership?.status ?? 'noMembership';
}

/** Returns the routes that `profile` may open. The others are not registered. */
export function resolveRoutes(profile) {
  const stage = getStage(profile);
  const permissions = profile?.membership?.permissions ?? [];
  const isManager = permissions.length > 0;
  const hasPermission = (permission) => permissions.includes(permission);
  const isAllowed = ({ stages = ['active'], anyPermission, allPermissions = [] }) =>
    stages.includes(stage) &&
    allPermissions.every(hasPermission) &&
    (anyPermission?.some(hasPermission) ?? true);

  const memberTabRoutes = (isManager ? MANAGER_TAB_ROUTES : STAFF_TAB_ROUTES).filter(isAllowed);
  return {
    initialRouteName: INITIAL_ROUTE_NAMES[stage],
    initialTabName: isManager ? 'Rota' : 'MyWeek',
    tabRoutes: stage === 'pending' ? PENDING_TAB_ROUTES : memberTabRoutes,
    stackRoutes: [...STACK_ROUTES.filter(isAllowed), ...(isManager ? PERSONAL_ROUTES : [])],
  };
}
