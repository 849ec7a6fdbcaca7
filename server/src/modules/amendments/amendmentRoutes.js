import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { reasonBodySchema } from '../timeEntries/timeEntrySchemas.js';
import { amendmentBodySchema, amendmentSchema, pendingAmendmentsQuerySchema } from './amendmentSchemas.js';
import {
  approveAmendment,
  rejectAmendment,
  requestAmendment,
  withdrawAmendment,
} from './amendmentService.js';
import { getAmendmentDetail, listPendingAmendments } from './amendmentViews.js';

export function registerAmendmentRoutes(router, context) {
  router.get(
    '/amendments',
    defineOperation({
      operationId: 'listPendingAmendments',
      summary: "List a member's pending amendments in a date range",
      query: pendingAmendmentsQuerySchema,
      responses: { 200: z.array(amendmentSchema) },
    }),
    async (req, res) => {
      res.json(await listPendingAmendments(context, req.actor, req.input.query));
    },
  );

  router.post(
    '/amendments',
    defineOperation({
      operationId: 'requestAmendment',
      summary: "Request new times for one of the caller's entries, or a missing entry",
      body: amendmentBodySchema,
      responses: { 201: amendmentSchema },
    }),
    async (req, res) => {
      const { id } = await requestAmendment(context, req.actor, req.input.body);
      res.status(201).json(await getAmendmentDetail(context, req.actor, id));
    },
  );

  router.get(
    '/amendments/:id',
    defineOperation({
      operationId: 'getAmendment',
      summary: 'Get an amendment with the times that it replaces',
      params: idParamsSchema,
      responses: { 200: amendmentSchema },
    }),
    async (req, res) => {
      res.json(await getAmendmentDetail(context, req.actor, req.input.params.id));
    },
  );

  router.delete(
    '/amendments/:id',
    defineOperation({
      operationId: 'withdrawAmendment',
      summary: "Withdraw the caller's pending amendment",
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await withdrawAmendment(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );

  router.post(
    '/amendments/:id/approve',
    defineOperation({
      operationId: 'approveAmendment',
      summary: 'Apply an amendment, keeping the earlier times',
      permissions: ['time.approve'],
      params: idParamsSchema,
      responses: { 200: amendmentSchema },
    }),
    async (req, res) => {
      await approveAmendment(context, req.actor, req.input.params.id);
      res.json(await getAmendmentDetail(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/amendments/:id/reject',
    defineOperation({
      operationId: 'rejectAmendment',
      summary: 'Reject an amendment with a reason',
      permissions: ['time.approve'],
      params: idParamsSchema,
      body: reasonBodySchema,
      responses: { 200: amendmentSchema },
    }),
    async (req, res) => {
      await rejectAmendment(context, req.actor, req.input.params.id, req.input.body.reason);
      res.json(await getAmendmentDetail(context, req.actor, req.input.params.id));
    },
  );
}
