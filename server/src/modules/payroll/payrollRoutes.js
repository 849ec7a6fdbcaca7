export function registerPayrollRoutes() {}
