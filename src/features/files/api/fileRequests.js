import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

// A 10 MB file needs more than the default timeout on a mobile connection.
const TRANSFER_TIMEOUT_MS = 120_000;

// The response type applies to an error body too, which `httpClient` expects as parsed JSON.
const parseDownloadBody = (body, headers) =>
  headers['content-type']?.startsWith('application/json') ? JSON.parse(new TextDecoder().decode(body)) : body;

/** @returns {Promise<Schemas['File']>} */
export async function uploadFile(part, { signal, onProgress }) {
  const body = new FormData();
  body.append('file', part);
  const { data } = await httpClient.postForm('/files', body, {
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}

export async function fetchFileBytes(fileId) {
  const { data } = await httpClient.get(`/files/${fileId}`, {
    responseType: 'arraybuffer',
    transformResponse: parseDownloadBody,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}
