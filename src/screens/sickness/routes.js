export const sicknessRoutes = [];
