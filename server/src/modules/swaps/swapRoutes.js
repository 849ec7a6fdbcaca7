export function registerSwapRoutes() {}
