import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RotaWeek']>} */
export async function fetchRotaWeek({ branchId, weekStart }) {
  const { data } = await httpClient.get('/rotas', { params: { branchId, weekStart } });
  return data;
}

/** @returns {Promise<Schemas['DraftDiff']>} */
export async function fetchDraftDiff(rotaWeekId) {
  const { data } = await httpClient.get(`/rotas/${rotaWeekId}/diff`);
  return data;
}

/** @returns {Promise<Schemas['PublishResult']>} */
export async function publishRotaWeek(rotaWeekId) {
  const { data } = await httpClient.post(`/rotas/${rotaWeekId}/publish`);
  return data;
}

/** @returns {Promise<Schemas['DiscardResult']>} */
export async function discardDraft(rotaWeekId) {
  const { data } = await httpClient.post(`/rotas/${rotaWeekId}/discard`);
  return data;
}

/** @returns {Promise<Schemas['CopyResult']>} */
export async function copyLastWeek(rotaWeekId) {
  const { data } = await httpClient.post(`/rotas/${rotaWeekId}/copy-last-week`);
  return data;
}
