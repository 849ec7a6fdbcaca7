import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['JoinCode'][], nextCursor: string | null }>} */
export async function fetchJoinCodes(cursor) {
  const { data } = await httpClient.get('/join-codes', { params: { cursor } });
  return data;
}

/**
 * @param {Schemas['JoinCodeBody']} body
 * @returns {Promise<Schemas['JoinCode']>}
 */
export async function createJoinCode(body) {
  const { data } = await httpClient.post('/join-codes', body);
  return data;
}

export async function revokeJoinCode(joinCodeId) {
  await httpClient.delete(`/join-codes/${joinCodeId}`);
}

/**
 * @param {Schemas['JoinBody']} body
 * @returns {Promise<Schemas['Profile']>}
 */
export async function joinOrganisation(body) {
  const { data } = await httpClient.post('/join-codes/redeem', body);
  return data;
}

/** @returns {Promise<Schemas['JoinCode']>} */
export async function issuePersonalCode(membershipId) {
  const { data } = await httpClient.post(`/members/${membershipId}/personal-code`);
  return data;
}

export async function revokePersonalCode(membershipId) {
  await httpClient.delete(`/members/${membershipId}/personal-code`);
}
