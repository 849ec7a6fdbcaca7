import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MemberSummary'][]>} */
export async function fetchMembers() {
  const { data } = await httpClient.get('/members');
  return data;
}

export async function admitMember(membershipId) {
  await httpClient.post(`/members/${membershipId}/admit`);
}
