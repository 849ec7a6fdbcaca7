export const createFakeExportService = () => ({ shareCsv: jest.fn(), sharePdf: jest.fn() });
