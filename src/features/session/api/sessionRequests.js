import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SignUpBody']} body
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function signUpUser(body) {
  const { data } = await httpClient.post('/auth/signup', body, { isPublic: true });
  return data;
}

/**
 * @param {Schemas['SignInBody']} body
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function signInUser(body) {
  const { data } = await httpClient.post('/auth/login', body, { isPublic: true });
  return data;
}

export async function revokeAuthSession(refreshToken) {
  await httpClient.post('/auth/logout', { refreshToken }, { isPublic: true });
}

/** @returns {Promise<Schemas['Profile']>} */
export async function fetchProfile() {
  const { data } = await httpClient.get('/me');
  return data;
}
