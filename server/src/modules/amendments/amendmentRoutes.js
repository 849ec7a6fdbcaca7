export function registerAmendmentRoutes() {}
