export function registerExpenseRoutes() {}
