export const patternRoutes = [];
