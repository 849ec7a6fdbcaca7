import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const PDF_TYPE = 'application/pdf';

// Small print stays legible at this width, and a photo is typically under 1 MB.
const MAX_IMAGE_WIDTH = 1600;
const JPEG_QUALITY = 0.8;

const PICKERS_BY_SOURCE = {
  camera: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }),
  library: () => ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }),
  documents: () => DocumentPicker.getDocumentAsync({ type: [PDF_TYPE, 'image/*'] }),
};

/** Re-encoding converts an iPhone's HEIC, and drops the EXIF data, which includes the position. */
async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize({ width: Math.min(original.width, MAX_IMAGE_WIDTH) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [resized, original, context].forEach((nativeObject) => nativeObject.release());
  return jpeg.uri;
}

/**
 * Opens a system picker. A picked `file` is `{ uri, name, type, originalUri }`; `uri` is a JPEG or a PDF.
 *
 * @param {'camera' | 'library' | 'documents'} source
 * @returns {Promise<{ status: 'picked', file: object } | { status: 'cancelled' | 'denied' }>}
 */
export async function pickFile(source) {
  // The library and document pickers run outside the app and need no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const { canceled, assets } = await PICKERS_BY_SOURCE[source]();
  if (canceled) return { status: 'cancelled' };

  const [{ uri, mimeType, name = 'Photo.jpg' }] = assets;
  const file =
    mimeType === PDF_TYPE
      ? { uri, name, type: PDF_TYPE }
      : { uri: await convertToJpeg(uri), name, type: 'image/jpeg' };
  return { status: 'picked', file: { ...file, originalUri: uri } };
}
