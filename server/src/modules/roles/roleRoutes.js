import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { roleBodySchema, roleSchema } from './roleSchemas.js';
import { createRole, deleteRole, listRoles, updateRole } from './roleService.js';

export function registerRoleRoutes(router, context) {
  router.get(
    '/roles',
    defineOperation({
      operationId: 'listRoles',
      summary: 'List the roles with their permissions',
      permissions: ['org.admin'],
      responses: { 200: z.array(roleSchema) },
    }),
    async (req, res) => {
      res.json(await listRoles(context, req.actor));
    },
  );

  router.post(
    '/roles',
    defineOperation({
      operationId: 'createRole',
      summary: 'Create a custom role',
      permissions: ['org.admin'],
      body: roleBodySchema,
      responses: { 201: roleSchema },
    }),
    async (req, res) => {
      res.status(201).json(await createRole(context, req.actor, req.input.body));
    },
  );

  router.put(
    '/roles/:id',
    defineOperation({
      operationId: 'updateRole',
      summary: "Replace a role's name and permissions",
      permissions: ['org.admin'],
      params: idParamsSchema,
      body: roleBodySchema,
      responses: { 200: roleSchema },
    }),
    async (req, res) => {
      res.json(await updateRole(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.delete(
    '/roles/:id',
    defineOperation({
      operationId: 'deleteRole',
      summary: 'Delete a custom role that no member holds, with its join codes',
      permissions: ['org.admin'],
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deleteRole(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );
}
