export function registerMemberRoutes() {}
