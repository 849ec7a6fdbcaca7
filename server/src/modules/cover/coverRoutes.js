export function registerCoverRoutes() {}
