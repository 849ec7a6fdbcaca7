export const exportService = {};
