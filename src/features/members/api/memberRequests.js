import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MemberSummary'][]>} */
export async function fetchMembers() {
  const { data } = await httpClient.get('/members');
  return data;
}

/** @returns {Promise<Schemas['MemberProfile']>} */
export async function fetchMember(membershipId) {
  const { data } = await httpClient.get(`/members/${membershipId}`);
  return data;
}

/**
 * @param {Schemas['MemberDetailsBody'] & { id: string }} details
 * @returns {Promise<Schemas['MemberProfile']>}
 */
export async function saveMemberDetails({ id, ...body }) {
  const { data } = await httpClient.put(`/members/${id}`, body);
  return data;
}

/**
 * @param {Schemas['MemberAccessBody'] & { id: string }} access
 * @returns {Promise<Schemas['MemberProfile']>}
 */
export async function saveMemberAccess({ id, ...body }) {
  const { data } = await httpClient.put(`/members/${id}/access`, body);
  return data;
}

/**
 * @param {Schemas['NameListBody']} body
 * @returns {Promise<Schemas['NameListPreview']>}
 */
export async function previewNameList(body) {
  const { data } = await httpClient.post('/members/preview', body);
  return data;
}

/**
 * @param {Schemas['NameListBody']} body
 * @returns {Promise<Schemas['MemberSummary'][]>}
 */
export async function addMembers(body) {
  const { data } = await httpClient.post('/members', body);
  return data;
}

export async function admitMember(membershipId) {
  await httpClient.post(`/members/${membershipId}/admit`);
}

export async function declineMember(membershipId) {
  await httpClient.post(`/members/${membershipId}/decline`);
}

export async function removeMember(membershipId) {
  await httpClient.post(`/members/${membershipId}/remove`);
}

export async function reinstateMember(membershipId) {
  await httpClient.post(`/members/${membershipId}/reinstate`);
}
