export function registerLeaveRoutes() {}
