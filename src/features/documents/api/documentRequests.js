import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Document'][]>} */
export async function fetchDocuments(membershipId) {
  const { data } = await httpClient.get(`/members/${membershipId}/documents`);
  return data;
}

/**
 * @param {Schemas['DocumentBody']} body
 * @returns {Promise<Schemas['Document']>}
 */
export async function createDocument(membershipId, body) {
  const { data } = await httpClient.post(`/members/${membershipId}/documents`, body);
  return data;
}

export async function deleteDocument(documentId) {
  await httpClient.delete(`/documents/${documentId}`);
}
