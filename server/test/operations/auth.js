import { randomUUID } from 'node:crypto';
import { USER_PASSWORD } from '../factories/users.js';

const buildRefreshTokenRequest = (team) => ({ body: { refreshToken: team.staff.tokens.refreshToken } });

export default {
  signUp: {
    buildRequest: () => ({
      body: { name: 'Alex Morgan', email: `${randomUUID()}@example.com`, password: USER_PASSWORD },
    }),
  },
  signIn: { buildRequest: (team) => ({ body: { email: team.staff.email, password: USER_PASSWORD } }) },
  refreshTokens: { buildRequest: buildRefreshTokenRequest },
  signOut: { buildRequest: buildRefreshTokenRequest },
  getProfile: { buildRequest: () => ({}) },
};
