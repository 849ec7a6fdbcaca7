export function registerTimesheetRoutes() {}
