import { File, Paths } from 'expo-file-system';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteDownloads, prepareDownloadFile } from './downloads';
import { PDF_TYPE, pickFile } from './filePickers';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Deletes the copies that picking made in the app's cache directory, and never a file outside it. */
function deletePickedFile({ uri, originalUri }) {
  for (const file of [new File(uri), new File(originalUri)]) {
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  }
}

async function openPdf({ name, bytes }) {
  const file = prepareDownloadFile(name);
  file.create();
  file.write(bytes);

  if (Platform.OS === 'android') {
    await IntentLauncher.startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: PDF_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } else {
    // iOS offers its PDF viewers through the share sheet.
    await Sharing.shareAsync(file.uri, { UTI: 'com.adobe.pdf' });
  }
}

export const fileService = {
  pickFile,
  // React Native's `FormData` streams a `{ uri, name, type }` part from disk.
  createUploadPart: async ({ uri, name, type }) => ({ uri, name, type }),
  deletePickedFile,
  openPdf,
  deleteDownloads,
};
