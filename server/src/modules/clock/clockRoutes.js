export function registerClockRoutes() {}
