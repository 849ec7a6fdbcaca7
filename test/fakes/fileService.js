export const createFakeFileService = () => ({});
