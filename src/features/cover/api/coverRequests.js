import { httpClient } from '../../../api/httpClient';
import { postWithIdempotencyKey } from '../../../api/idempotentRequests';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CoverRule'][]>} */
export async function fetchCoverRules(branchId) {
  const { data } = await httpClient.get(`/branches/${branchId}/cover-rules`);
  return data;
}

/**
 * @param {Schemas['CoverRuleBody'] & { id?: string, branchId: string }} rule Created when it has no `id`.
 * @returns {Promise<Schemas['CoverRule']>}
 */
export async function saveCoverRule({ id, branchId, ...body }) {
  const { data } = await (id
    ? httpClient.put(`/cover-rules/${id}`, body)
    : httpClient.post(`/branches/${branchId}/cover-rules`, body));
  return data;
}

export async function deleteCoverRule({ id }) {
  await httpClient.delete(`/cover-rules/${id}`);
}

/** @returns {Promise<Schemas['Shortfall'][]>} */
export async function fetchShortfalls({ branchId, weekStart }) {
  const { data } = await httpClient.get(`/branches/${branchId}/shortfalls`, { params: { weekStart } });
  return data;
}

/** @returns {Promise<Schemas['Gap'][]>} */
export async function fetchGaps({ branchId, date }) {
  const { data } = await httpClient.get(`/branches/${branchId}/gaps`, { params: { date } });
  return data;
}

/**
 * @param {Schemas['CoverTarget']} target
 * @returns {Promise<Schemas['CoverSearch']>}
 */
export async function searchCover(target) {
  const { data } = await httpClient.post('/cover/search', target);
  return data;
}

/**
 * @param {Schemas['AssignCoverBody']} body
 * @returns {Promise<Schemas['CoverSearch']>}
 */
export async function assignCover(body) {
  const { data } = await postWithIdempotencyKey('/cover/assign', body);
  return data;
}

/**
 * @param {Schemas['CoverTarget']} target
 * @returns {Promise<Schemas['CoverSearch']>}
 */
export async function offerCover(target) {
  const { data } = await postWithIdempotencyKey('/cover/offer', target);
  return data;
}
