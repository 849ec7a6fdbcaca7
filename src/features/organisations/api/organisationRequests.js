import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OrganisationOptions']>} */
export async function fetchOrganisationOptions() {
  const deviceTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { data } = await httpClient.get('/organisations/options', { params: { deviceTimezone } });
  return data;
}

/**
 * @param {Schemas['NewOrganisationBody']} body
 * @returns {Promise<Schemas['Profile']>}
 */
export async function createOrganisation(body) {
  const { data } = await httpClient.post('/organisations', body);
  return data;
}

/** @returns {Promise<Schemas['Organisation']>} */
export async function fetchOrganisation() {
  const { data } = await httpClient.get('/organisations/current');
  return data;
}

/**
 * @param {Schemas['OrganisationBody']} body
 * @returns {Promise<Schemas['Organisation']>}
 */
export async function saveOrganisation(body) {
  const { data } = await httpClient.put('/organisations/current', body);
  return data;
}

/** @returns {Promise<Schemas['Profile']>} */
export async function switchMembership(membershipId) {
  const { data } = await httpClient.put('/account/membership', { membershipId });
  return data;
}

/** @returns {Promise<Schemas['Profile']>} */
export async function leaveOrganisation() {
  const { data } = await httpClient.delete('/account/membership');
  return data;
}
