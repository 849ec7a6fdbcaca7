export const calendarFeedRoutes = [];
