export function registerOrganisationRoutes() {}
