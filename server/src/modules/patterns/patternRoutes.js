export function registerPatternRoutes() {}
