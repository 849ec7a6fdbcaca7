export function registerTimeEntryRoutes() {}
