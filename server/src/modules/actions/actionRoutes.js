export function registerActionRoutes() {}
