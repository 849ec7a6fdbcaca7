import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { idempotencyHeadersSchema, runIdempotentWrite } from '../idempotency/idempotencyKeys.js';
import { rotaChangeSchema, savedShiftSchema } from '../rota/rotaSchemas.js';
import { attachRotaWeekView } from '../rota/rotaWeekService.js';
import {
  createShiftBodySchema,
  previewShiftBodySchema,
  shiftPreviewSchema,
  shiftSuggestionsSchema,
  updateShiftBodySchema,
} from './shiftSchemas.js';
import { createShift, deleteShift, previewShift, updateShift } from './shiftService.js';
import { getShiftSuggestions } from './shiftSuggestions.js';

export function registerShiftRoutes(router, context) {
  router.get(
    '/branches/:id/shift-suggestions',
    defineOperation({
      operationId: 'getShiftSuggestions',
      summary: "List the times and role labels of a branch's recent shifts",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: shiftSuggestionsSchema },
    }),
    async (req, res) => {
      res.json(await getShiftSuggestions(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/shifts/preview',
    defineOperation({
      operationId: 'previewShift',
      summary: 'Get the length, blocker and warnings of a shift without saving it',
      permissions: ['rota.edit'],
      body: previewShiftBodySchema,
      responses: { 200: shiftPreviewSchema },
    }),
    async (req, res) => {
      res.json(await previewShift(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/shifts',
    defineOperation({
      operationId: 'createShift',
      summary: 'Add a shift to the working copy',
      permissions: ['rota.edit'],
      headers: idempotencyHeadersSchema,
      body: createShiftBodySchema,
      responses: { 201: savedShiftSchema },
    }),
    async (req, res) => {
      const result = await runIdempotentWrite(context, req, (tx) =>
        createShift(tx, req.actor, req.input.body),
      );
      res.status(201).json(await attachRotaWeekView(context, req.actor, result));
    },
  );

  router.put(
    '/shifts/:id',
    defineOperation({
      operationId: 'updateShift',
      summary: 'Replace a shift in the working copy',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      body: updateShiftBodySchema,
      responses: { 200: savedShiftSchema },
    }),
    async (req, res) => {
      const result = await updateShift(context, req.actor, req.input.params.id, req.input.body);
      res.json(await attachRotaWeekView(context, req.actor, result));
    },
  );

  router.delete(
    '/shifts/:id',
    defineOperation({
      operationId: 'deleteShift',
      summary: 'Delete a shift from the working copy',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      query: z.object({ version: z.coerce.number().int() }),
      responses: { 200: rotaChangeSchema },
    }),
    async (req, res) => {
      const result = await deleteShift(context, req.actor, req.input.params.id, req.input.query.version);
      res.json(await attachRotaWeekView(context, req.actor, result));
    },
  );
}
