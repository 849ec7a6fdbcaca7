import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { listBranches } from './branchLookup.js';
import { branchBodySchema, branchSchema, minCoverBodySchema } from './branchSchemas.js';
import { archiveBranch, createBranch, restoreBranch, setMinCover, updateBranch } from './branchService.js';

export function registerBranchRoutes(router, context) {
  router.get(
    '/branches',
    defineOperation({
      operationId: 'listBranches',
      summary: 'List all branches, archived ones included',
      permissions: ['org.admin'],
      responses: { 200: z.array(branchSchema) },
    }),
    async (req, res) => {
      res.json(await listBranches(context, req.actor.orgId));
    },
  );

  router.post(
    '/branches',
    defineOperation({
      operationId: 'createBranch',
      summary: 'Create a branch',
      permissions: ['org.admin'],
      body: branchBodySchema,
      responses: { 201: branchSchema },
    }),
    async (req, res) => {
      res.status(201).json(await createBranch(context, req.actor, req.input.body));
    },
  );

  router.put(
    '/branches/:id',
    defineOperation({
      operationId: 'updateBranch',
      summary: "Replace a branch's name, position and options",
      permissions: ['org.admin'],
      params: idParamsSchema,
      body: branchBodySchema,
      responses: { 200: branchSchema },
    }),
    async (req, res) => {
      res.json(await updateBranch(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.put(
    '/branches/:id/min-cover',
    defineOperation({
      operationId: 'setMinCover',
      summary: "Replace a branch's required cover by weekday",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      body: minCoverBodySchema,
      responses: { 200: branchSchema },
    }),
    async (req, res) => {
      res.json(await setMinCover(context, req.actor, req.input.params.id, req.input.body.minCover));
    },
  );

  router.post(
    '/branches/:id/archive',
    defineOperation({
      operationId: 'archiveBranch',
      summary: 'Archive a branch that has no future shifts, keeping its history',
      permissions: ['org.admin'],
      params: idParamsSchema,
      responses: { 200: branchSchema },
    }),
    async (req, res) => {
      res.json(await archiveBranch(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/branches/:id/restore',
    defineOperation({
      operationId: 'restoreBranch',
      summary: 'Restore an archived branch',
      permissions: ['org.admin'],
      params: idParamsSchema,
      responses: { 200: branchSchema },
    }),
    async (req, res) => {
      res.json(await restoreBranch(context, req.actor, req.input.params.id));
    },
  );
}
