import { z } from 'zod';
import { createPageSchema, cursorSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { MANAGE_STAFF_PERMISSIONS } from '../members/memberAccess.js';
import { profileSchema } from '../profile/profileSchemas.js';
import { joinBodySchema, joinCodeBodySchema, joinCodeSchema } from './joinCodeSchemas.js';
import {
  createJoinCode,
  issuePersonalCode,
  listJoinCodes,
  revokeJoinCode,
  revokePersonalCode,
} from './joinCodeService.js';
import { joinOrganisation } from './joinService.js';

export function registerJoinCodeRoutes(router, context) {
  router.get(
    '/join-codes',
    defineOperation({
      operationId: 'listJoinCodes',
      summary: 'List the shared join codes for the roles that the caller can grant',
      permissions: ['org.admin'],
      query: z.object({ cursor: cursorSchema }),
      responses: { 200: createPageSchema(joinCodeSchema) },
    }),
    async (req, res) => {
      res.json(await listJoinCodes(context, req.actor, req.input.query.cursor));
    },
  );

  router.post(
    '/join-codes',
    defineOperation({
      operationId: 'createJoinCode',
      summary: 'Create a shared join code',
      permissions: ['org.admin'],
      body: joinCodeBodySchema,
      responses: { 201: joinCodeSchema },
    }),
    async (req, res) => {
      res.status(201).json(await createJoinCode(context, req.actor, req.input.body));
    },
  );

  router.delete(
    '/join-codes/:id',
    defineOperation({
      operationId: 'revokeJoinCode',
      summary: 'Revoke a shared join code',
      permissions: ['org.admin'],
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await revokeJoinCode(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );

  router.post(
    '/join-codes/redeem',
    defineOperation({
      operationId: 'joinOrganisation',
      summary: 'Join an organisation with a shared or personal code, and switch to it',
      access: 'user',
      body: joinBodySchema,
      responses: { 200: profileSchema },
    }),
    async (req, res) => {
      res.json(await joinOrganisation(context, req.authSession, req.input.body.code, req.ip));
    },
  );

  router.post(
    '/members/:id/personal-code',
    defineOperation({
      operationId: 'issuePersonalCode',
      summary: 'Get or create the single-use code that links a login to a member without an account',
      permissions: MANAGE_STAFF_PERMISSIONS,
      params: idParamsSchema,
      responses: { 200: joinCodeSchema },
    }),
    async (req, res) => {
      res.json(await issuePersonalCode(context, req.actor, req.input.params.id));
    },
  );

  router.delete(
    '/members/:id/personal-code',
    defineOperation({
      operationId: 'revokePersonalCode',
      summary: "Revoke a member's personal code",
      permissions: MANAGE_STAFF_PERMISSIONS,
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await revokePersonalCode(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );
}
