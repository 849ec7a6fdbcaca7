export const swapRoutes = [];
