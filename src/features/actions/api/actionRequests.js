import { httpClient } from '../../../api/httpClient';

/** @returns {Promise<import('../../../api/schema').components['schemas']['ActionItem'][]>} */
export async function fetchActions(branchId) {
  const { data } = await httpClient.get('/actions', { params: { branchId } });
  return data;
}
