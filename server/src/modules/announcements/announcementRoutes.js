export function registerAnnouncementRoutes() {}
