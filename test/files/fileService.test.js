import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { fileService } from '../../src/services/fileService';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const pdf = { name: 'Contract.pdf', bytes: Uint8Array.of(37, 80, 68, 70) };

function mockLibraryImage(width) {
  const image = {
    width,
    saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }),
    release() {},
  };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/original.heic', mimeType: 'image/heic' }],
  });
  return context;
}

function createFile(directory, name) {
  const file = new File(directory, name);
  file.create({ intermediates: true });
  return file;
}

describe('pickFile', () => {
  it('converts a HEIC photo to JPEG', async () => {
    mockLibraryImage(4032);

    const { file } = await fileService.pickFile('library');

    expect(await fileService.createUploadPart(file)).toEqual({
      uri: 'file:///cache/converted.jpeg',
      name: 'Photo.jpg',
      type: 'image/jpeg',
    });
  });

  it.each([
    [4032, 1600],
    [800, 800],
  ])('resizes a width of %i to %i', async (width, expectedWidth) => {
    const context = mockLibraryImage(width);

    await fileService.pickFile('library');

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
  });

  it('returns a PDF unconverted', async () => {
    const asset = { uri: 'file:///cache/1.pdf', name: 'Contract.pdf' };
    DocumentPicker.getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ ...asset, mimeType: 'application/pdf' }],
    });

    const { file } = await fileService.pickFile('documents');

    expect(file).toMatchObject({ ...asset, type: 'application/pdf' });
  });

  it.each([
    [false, 'denied'],
    [true, 'cancelled'],
  ])('maps camera permission %s and no photo to %s', async (granted, expectedStatus) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile('camera')).toEqual({ status: expectedStatus });
  });
});

describe('local files', () => {
  const download = new File(Paths.cache, 'downloads', pdf.name);

  it("writes a PDF and opens the platform's viewer", async () => {
    await fileService.openPdf(pdf);

    expect(await download.bytes()).toEqual(pdf.bytes);
    expect(
      Platform.OS === 'android' ? IntentLauncher.startActivityAsync : Sharing.shareAsync,
    ).toHaveBeenCalled();
  });

  it('deletes the previous PDF when another is opened', async () => {
    await fileService.openPdf(pdf);

    await fileService.openPdf({ ...pdf, name: 'Certificate.pdf' });

    expect(download.exists).toBe(false);
  });

  it('deletes only the cached copy of a picked file', () => {
    const copy = createFile(Paths.cache, 'copy.jpg');
    const original = createFile(Paths.document, 'original.jpg');

    fileService.deletePickedFile({ uri: copy.uri, originalUri: original.uri });

    expect([copy.exists, original.exists]).toEqual([false, true]);
  });
});
