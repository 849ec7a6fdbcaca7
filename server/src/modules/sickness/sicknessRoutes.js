export function registerSicknessRoutes() {}
