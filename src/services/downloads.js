// Files that are handed to another app. That app can still be reading one after the call has resolved, so a
// file is deleted only by the next download, or when the membership ends.
import { Directory, File, Paths } from 'expo-file-system';

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

export function deleteDownloads() {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

/** Deletes the previous download, and returns a `File` that does not exist yet. */
export function prepareDownloadFile(fileName) {
  deleteDownloads();
  const directory = getDownloadDirectory();
  directory.create();
  return new File(directory, fileName);
}
