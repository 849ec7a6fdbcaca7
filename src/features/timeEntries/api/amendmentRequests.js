import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Amendment']>} */
export async function fetchAmendment(amendmentId) {
  const { data } = await httpClient.get(`/amendments/${amendmentId}`);
  return data;
}

/** @returns {Promise<Schemas['Amendment'][]>} */
export async function fetchPendingAmendments(params) {
  const { data } = await httpClient.get('/amendments', { params });
  return data;
}

/**
 * @param {Schemas['AmendmentBody']} body
 * @returns {Promise<Schemas['Amendment']>}
 */
export async function requestAmendment(body) {
  const { data } = await httpClient.post('/amendments', body);
  return data;
}

/** @returns {Promise<Schemas['Amendment']>} */
export async function approveAmendment(amendmentId) {
  const { data } = await httpClient.post(`/amendments/${amendmentId}/approve`);
  return data;
}

/** @returns {Promise<Schemas['Amendment']>} */
export async function rejectAmendment({ id, reason }) {
  const { data } = await httpClient.post(`/amendments/${id}/reject`, { reason });
  return data;
}

export async function withdrawAmendment(amendmentId) {
  await httpClient.delete(`/amendments/${amendmentId}`);
}
