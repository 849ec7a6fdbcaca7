export function registerTaskRoutes() {}
