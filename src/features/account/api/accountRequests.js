import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['AccountBody']} body
 * @returns {Promise<Schemas['Profile']>}
 */
export async function saveAccount(body) {
  const { data } = await httpClient.put('/account', body);
  return data;
}

/** @param {Schemas['PasswordChangeBody']} body */
export async function changePassword(body) {
  await httpClient.put('/account/password', body);
}

/** @param {Schemas['AccountDeletionBody']} body */
export async function deleteAccount(body) {
  await httpClient.post('/account/delete', body);
}

/** @returns {Promise<Schemas['ResetCode']>} */
export async function issueResetCode(membershipId) {
  const { data } = await httpClient.post(`/members/${membershipId}/reset-code`);
  return data;
}

/**
 * @param {Schemas['ResetPasswordBody']} body
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function resetPassword(body) {
  const { data } = await httpClient.post('/auth/reset-password', body, { isPublic: true });
  return data;
}
