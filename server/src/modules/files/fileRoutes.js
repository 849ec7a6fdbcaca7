export function registerFileRoutes() {}
