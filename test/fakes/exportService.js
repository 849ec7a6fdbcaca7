export const createFakeExportService = () => ({});
