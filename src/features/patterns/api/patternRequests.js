import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PatternSummary'][]>} */
export async function fetchPatterns(branchId) {
  const { data } = await httpClient.get('/patterns', { params: { branchId } });
  return data;
}

/** @returns {Promise<Schemas['Pattern']>} */
export async function fetchPattern(patternId) {
  const { data } = await httpClient.get(`/patterns/${patternId}`);
  return data;
}

/** @param {Schemas['CreatePatternBody'] & { id?: string }} pattern Created when it has no `id`. */
export async function savePattern({ id, ...body }) {
  await (id ? httpClient.put(`/patterns/${id}`, body) : httpClient.post('/patterns', body));
}

export async function saveWeekAsPattern({ rotaWeekId, name }) {
  await httpClient.post(`/rotas/${rotaWeekId}/save-as-pattern`, { name });
}

export async function deletePattern(patternId) {
  await httpClient.delete(`/patterns/${patternId}`);
}

/**
 * @param {Schemas['ApplyPatternBody'] & { id: string }} application
 * @returns {Promise<Schemas['FillResult']>}
 */
export async function applyPattern({ id, ...body }) {
  const { data } = await httpClient.post(`/patterns/${id}/apply`, body);
  return data;
}
