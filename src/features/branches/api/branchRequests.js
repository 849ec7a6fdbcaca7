import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Branch'][]>} */
export async function fetchBranches() {
  const { data } = await httpClient.get('/branches');
  return data;
}

/** @param {Schemas['BranchBody'] & { id?: string }} branch Created when it has no `id`. */
export async function saveBranch({ id, ...body }) {
  await (id ? httpClient.put(`/branches/${id}`, body) : httpClient.post('/branches', body));
}

/** @param {Schemas['MinCoverBody'] & { id: string }} cover */
export async function saveMinCover({ id, ...body }) {
  await httpClient.put(`/branches/${id}/min-cover`, body);
}

export async function archiveBranch(branchId) {
  await httpClient.post(`/branches/${branchId}/archive`);
}

export async function restoreBranch(branchId) {
  await httpClient.post(`/branches/${branchId}/restore`);
}
