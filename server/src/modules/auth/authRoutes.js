import { defineOperation } from '../../middleware/defineOperation.js';
import {
  refreshTokenBodySchema,
  signInBodySchema,
  signInResultSchema,
  signUpBodySchema,
  tokensSchema,
} from './authSchemas.js';
import { signInUser, signUpUser } from './authService.js';
import { revokeAuthSessionByToken, rotateTokens } from './authSessionService.js';

export function registerAuthRoutes(router, context) {
  router.post(
    '/auth/signup',
    defineOperation({
      operationId: 'signUp',
      summary: 'Create an account and sign in',
      access: 'public',
      body: signUpBodySchema,
      responses: { 201: signInResultSchema },
    }),
    async (req, res) => {
      res.status(201).json(await signUpUser(context, req.input.body));
    },
  );

  router.post(
    '/auth/login',
    defineOperation({
      operationId: 'signIn',
      summary: 'Sign in with an email address and password',
      access: 'public',
      body: signInBodySchema,
      responses: { 200: signInResultSchema },
    }),
    async (req, res) => {
      res.json(await signInUser(context, req.input.body, req.ip));
    },
  );

  router.post(
    '/auth/refresh',
    defineOperation({
      operationId: 'refreshTokens',
      summary: 'Exchange a refresh token for new tokens',
      access: 'public',
      body: refreshTokenBodySchema,
      responses: { 200: tokensSchema },
    }),
    async (req, res) => {
      res.json(await rotateTokens(context, req.input.body.refreshToken));
    },
  );

  router.post(
    '/auth/logout',
    defineOperation({
      operationId: 'signOut',
      summary: 'Revoke the auth session of a refresh token',
      access: 'public',
      body: refreshTokenBodySchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await revokeAuthSessionByToken(context, req.input.body.refreshToken);
      res.status(204).end();
    },
  );
}
