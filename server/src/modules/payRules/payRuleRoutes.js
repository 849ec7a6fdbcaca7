export function registerPayRuleRoutes() {}
