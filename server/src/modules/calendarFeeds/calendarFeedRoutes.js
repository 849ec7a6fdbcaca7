export function registerCalendarFeedRoutes() {}
