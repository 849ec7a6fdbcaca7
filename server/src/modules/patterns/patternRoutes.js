import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { fillResultSchema } from '../rota/rotaSchemas.js';
import {
  applyPatternBodySchema,
  createPatternBodySchema,
  patternBodySchema,
  patternSchema,
  patternSummarySchema,
  saveWeekBodySchema,
} from './patternSchemas.js';
import {
  applyPattern,
  createPattern,
  deletePattern,
  getPattern,
  listPatterns,
  saveWeekAsPattern,
  updatePattern,
} from './patternService.js';

export function registerPatternRoutes(router, context) {
  router.get(
    '/patterns',
    defineOperation({
      operationId: 'listPatterns',
      summary: "List a branch's patterns by name",
      permissions: ['rota.edit'],
      query: z.object({ branchId: idSchema }),
      responses: { 200: z.array(patternSummarySchema) },
    }),
    async (req, res) => {
      res.json(await listPatterns(context, req.actor, req.input.query.branchId));
    },
  );

  router.post(
    '/patterns',
    defineOperation({
      operationId: 'createPattern',
      summary: 'Create a pattern',
      permissions: ['rota.edit'],
      body: createPatternBodySchema,
      responses: { 201: patternSummarySchema },
    }),
    async (req, res) => {
      res.status(201).json(await createPattern(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/rotas/:id/save-as-pattern',
    defineOperation({
      operationId: 'saveWeekAsPattern',
      summary: "Create a one-week pattern from a week's working copy",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      body: saveWeekBodySchema,
      responses: { 201: patternSummarySchema },
    }),
    async (req, res) => {
      res
        .status(201)
        .json(await saveWeekAsPattern(context, req.actor, req.input.params.id, req.input.body.name));
    },
  );

  router.get(
    '/patterns/:id',
    defineOperation({
      operationId: 'getPattern',
      summary: 'Get a pattern with its items',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: patternSchema },
    }),
    async (req, res) => {
      res.json(await getPattern(context, req.actor, req.input.params.id));
    },
  );

  router.put(
    '/patterns/:id',
    defineOperation({
      operationId: 'updatePattern',
      summary: 'Replace a pattern, leaving the shifts that it has added',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      body: patternBodySchema,
      responses: { 200: patternSummarySchema },
    }),
    async (req, res) => {
      res.json(await updatePattern(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.delete(
    '/patterns/:id',
    defineOperation({
      operationId: 'deletePattern',
      summary: 'Delete a pattern, leaving the shifts that it has added',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deletePattern(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );

  router.post(
    '/patterns/:id/apply',
    defineOperation({
      operationId: 'applyPattern',
      summary: "Add a pattern's shifts to a range of weeks as drafts",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      body: applyPatternBodySchema,
      responses: { 200: fillResultSchema },
    }),
    async (req, res) => {
      res.json(await applyPattern(context, req.actor, req.input.params.id, req.input.body));
    },
  );
}
