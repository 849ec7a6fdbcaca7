import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ContractHistory']>} */
export async function fetchContractHistory(membershipId) {
  const { data } = await httpClient.get(`/members/${membershipId}/contracts`);
  return data;
}

/**
 * @param {string} membershipId
 * @param {Schemas['ContractBody'] & { id?: string }} contract Added as a new version when it has no `id`.
 * @returns {Promise<Schemas['ContractHistory']>}
 */
export async function saveContract(membershipId, { id, ...body }) {
  const { data } = await (id
    ? httpClient.put(`/contracts/${id}`, body)
    : httpClient.post(`/members/${membershipId}/contracts`, body));
  return data;
}

/** @returns {Promise<Schemas['ContractHistory']>} */
export async function deleteContract(contractId) {
  const { data } = await httpClient.delete(`/contracts/${contractId}`);
  return data;
}
