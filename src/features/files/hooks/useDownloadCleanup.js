import { useEffect } from 'react';
import { useServices } from '../../../services/ServicesContext';

/** Deletes the last opened PDF or export from the phone when the membership ends. */
export function useDownloadCleanup() {
  const { files } = useServices();
  useEffect(() => () => files.deleteDownloads(), [files]);
}
