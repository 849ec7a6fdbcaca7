const PICKED_FILE = { uri: 'file:///cache/photo.jpg', name: 'Photo.jpg', type: 'image/jpeg' };

export const createFakeFileService = () => ({
  pickFile: jest.fn(async () => ({ status: 'picked', file: PICKED_FILE })),
  createUploadPart: async (file) => file,
  deletePickedFile: jest.fn(),
  openPdf: jest.fn(async () => {}),
  deleteDownloads: jest.fn(),
});
