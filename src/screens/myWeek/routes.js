export const myWeekRoutes = [];
