export function registerAvailabilityRoutes() {}
