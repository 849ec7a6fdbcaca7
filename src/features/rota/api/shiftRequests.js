import { httpClient } from '../../../api/httpClient';
import { postWithIdempotencyKey } from '../../../api/idempotentRequests';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ShiftSuggestions']>} */
export async function fetchShiftSuggestions(branchId) {
  const { data } = await httpClient.get(`/branches/${branchId}/shift-suggestions`);
  return data;
}

/**
 * @param {Schemas['PreviewShiftBody']} body
 * @returns {Promise<Schemas['ShiftPreview']>}
 */
export async function fetchShiftPreview(body) {
  const { data } = await httpClient.post('/shifts/preview', body);
  return data;
}

/**
 * @param {Schemas['CreateShiftBody'] | (Schemas['UpdateShiftBody'] & { id: string })} shift
 * @returns {Promise<Schemas['SavedShift']>}
 */
export async function saveShift({ id, ...body }) {
  const { data } = await (id
    ? httpClient.put(`/shifts/${id}`, body)
    : postWithIdempotencyKey('/shifts', body));
  return data;
}

/** @returns {Promise<Schemas['RotaChange']>} */
export async function deleteShift({ id, version }) {
  const { data } = await httpClient.delete(`/shifts/${id}`, { params: { version } });
  return data;
}
