export function registerRoleRoutes() {}
