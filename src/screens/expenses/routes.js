export const expenseRoutes = [];
