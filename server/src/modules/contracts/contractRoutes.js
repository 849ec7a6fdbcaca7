export function registerContractRoutes() {}
