export const timesheetRoutes = [];
