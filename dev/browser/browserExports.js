export const browserExports = {};
