export function registerJoinCodeRoutes() {}
