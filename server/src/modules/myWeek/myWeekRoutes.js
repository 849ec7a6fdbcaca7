export function registerMyWeekRoutes() {}
