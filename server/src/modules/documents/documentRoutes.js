export function registerDocumentRoutes() {}
