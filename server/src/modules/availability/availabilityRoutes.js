import { z } from 'zod';
import { idParamsSchema, weekStartSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import {
  unavailablePeriodBodySchema,
  unavailablePeriodSchema,
  unavailableWindowSchema,
} from './availabilitySchemas.js';
import {
  createPeriod,
  deletePeriod,
  listBranchWindows,
  listOwnPeriods,
  updatePeriod,
} from './availabilityService.js';

export function registerAvailabilityRoutes(router, context) {
  router.get(
    '/unavailable-periods',
    defineOperation({
      operationId: 'listUnavailablePeriods',
      summary: 'List the current and future periods in which the caller cannot work',
      responses: { 200: z.array(unavailablePeriodSchema) },
    }),
    async (req, res) => {
      res.json(await listOwnPeriods(context, req.actor));
    },
  );

  router.post(
    '/unavailable-periods',
    defineOperation({
      operationId: 'createUnavailablePeriod',
      summary: 'Add a recurring or one-off period in which the caller cannot work',
      body: unavailablePeriodBodySchema,
      responses: { 201: unavailablePeriodSchema },
    }),
    async (req, res) => {
      res.status(201).json(await createPeriod(context, req.actor, req.input.body));
    },
  );

  router.put(
    '/unavailable-periods/:id',
    defineOperation({
      operationId: 'updateUnavailablePeriod',
      summary: "Replace one of the caller's unavailable periods",
      params: idParamsSchema,
      body: unavailablePeriodBodySchema,
      responses: { 200: unavailablePeriodSchema },
    }),
    async (req, res) => {
      res.json(await updatePeriod(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.delete(
    '/unavailable-periods/:id',
    defineOperation({
      operationId: 'deleteUnavailablePeriod',
      summary: "Delete one of the caller's unavailable periods",
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deletePeriod(context, req.actor, req.input.params.id);
      res.sendStatus(204);
    },
  );

  router.get(
    '/branches/:id/unavailability',
    defineOperation({
      operationId: 'listBranchUnavailability',
      summary: "List when a branch's members cannot work in a week",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      query: z.object({ weekStart: weekStartSchema }),
      responses: { 200: z.array(unavailableWindowSchema) },
    }),
    async (req, res) => {
      res.json(await listBranchWindows(context, req.actor, req.input.params.id, req.input.query.weekStart));
    },
  );
}
