export const rotaRoutes = [];
