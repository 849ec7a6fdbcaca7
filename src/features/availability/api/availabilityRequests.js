import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UnavailablePeriod'][]>} */
export async function fetchUnavailablePeriods() {
  const { data } = await httpClient.get('/unavailable-periods');
  return data;
}

/**
 * @param {Schemas['UnavailablePeriodBody'] & { id?: string }} period Created when it has no `id`.
 * @returns {Promise<Schemas['UnavailablePeriod']>}
 */
export async function saveUnavailablePeriod({ id, ...body }) {
  const { data } = await (id
    ? httpClient.put(`/unavailable-periods/${id}`, body)
    : httpClient.post('/unavailable-periods', body));
  return data;
}

export async function deleteUnavailablePeriod(periodId) {
  await httpClient.delete(`/unavailable-periods/${periodId}`);
}

/** @returns {Promise<Schemas['UnavailableWindow'][]>} */
export async function fetchBranchUnavailability({ branchId, weekStart }) {
  const { data } = await httpClient.get(`/branches/${branchId}/unavailability`, { params: { weekStart } });
  return data;
}
