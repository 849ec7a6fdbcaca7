import { useQuery } from '@tanstack/react-query';
import { fetchFileBytes } from '../api/fileRequests';
import { toDataUri } from '../lib/images';

const RETENTION_MS = 60_000;

const fileKeys = { getImage: (fileId) => ['files', fileId] };

/** Downloads an image as a data URI, so that it is held only in memory. A stored file never changes. */
export function useImageQuery({ id, contentType }) {
  return useQuery({
    queryKey: fileKeys.getImage(id),
    queryFn: async () => toDataUri(await fetchFileBytes(id), contentType),
    staleTime: 'static',
    gcTime: RETENTION_MS,
  });
}
