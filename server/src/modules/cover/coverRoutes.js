import { z } from 'zod';
import { dateSchema, idParamsSchema, weekStartSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { idempotencyHeadersSchema, runIdempotentWrite } from '../idempotency/idempotencyKeys.js';
import { createCoverRule, deleteCoverRule, listCoverRules, updateCoverRule } from './coverRuleService.js';
import {
  assignCoverBodySchema,
  coverRuleBodySchema,
  coverRuleSchema,
  coverSearchSchema,
  coverTargetSchema,
  gapSchema,
  shortfallSchema,
} from './coverSchemas.js';
import { listDayGaps, searchCover } from './coverSearchService.js';
import { assignCover, offerCover } from './coverService.js';
import { listWeekShortfalls } from './shortfallService.js';

export function registerCoverRoutes(router, context) {
  router.get(
    '/branches/:id/cover-rules',
    defineOperation({
      operationId: 'listCoverRules',
      summary: "List a branch's cover rules",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: z.array(coverRuleSchema) },
    }),
    async (req, res) => {
      res.json(await listCoverRules(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/branches/:id/cover-rules',
    defineOperation({
      operationId: 'createCoverRule',
      summary: 'Add a cover rule to a branch',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      body: coverRuleBodySchema,
      responses: { 201: coverRuleSchema },
    }),
    async (req, res) => {
      res.status(201).json(await createCoverRule(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.put(
    '/cover-rules/:id',
    defineOperation({
      operationId: 'updateCoverRule',
      summary: 'Replace a cover rule',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      body: coverRuleBodySchema,
      responses: { 200: coverRuleSchema },
    }),
    async (req, res) => {
      res.json(await updateCoverRule(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.delete(
    '/cover-rules/:id',
    defineOperation({
      operationId: 'deleteCoverRule',
      summary: 'Delete a cover rule',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deleteCoverRule(context, req.actor, req.input.params.id);
      res.sendStatus(204);
    },
  );

  router.get(
    '/branches/:id/shortfalls',
    defineOperation({
      operationId: 'listShortfalls',
      summary: "List where a week's working copy falls short of the cover rules",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      query: z.object({ weekStart: weekStartSchema }),
      responses: { 200: z.array(shortfallSchema) },
    }),
    async (req, res) => {
      res.json(await listWeekShortfalls(context, req.actor, req.input.params.id, req.input.query.weekStart));
    },
  );

  router.get(
    '/branches/:id/gaps',
    defineOperation({
      operationId: 'listGaps',
      summary: "List a day's gaps that can still be filled",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      query: z.object({ date: dateSchema }),
      responses: { 200: z.array(gapSchema) },
    }),
    async (req, res) => {
      res.json(await listDayGaps(context, req.actor, req.input.params.id, req.input.query.date));
    },
  );

  router.post(
    '/cover/search',
    defineOperation({
      operationId: 'searchCover',
      summary: 'Rank the members who can cover an unfilled or new shift',
      permissions: ['rota.edit'],
      body: coverTargetSchema,
      responses: { 200: coverSearchSchema },
    }),
    async (req, res) => {
      res.json(await searchCover(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/cover/assign',
    defineOperation({
      operationId: 'assignCover',
      summary: 'Assign an unfilled or new shift, and publish it alone',
      permissions: ['rota.edit'],
      headers: idempotencyHeadersSchema,
      body: assignCoverBodySchema,
      responses: { 200: coverSearchSchema },
    }),
    async (req, res) => {
      const shiftId = await runIdempotentWrite(context, req, (tx) =>
        assignCover(tx, req.actor, req.input.body),
      );
      res.json(await searchCover(context, req.actor, { shiftId }));
    },
  );

  router.post(
    '/cover/offer',
    defineOperation({
      operationId: 'offerCover',
      summary: 'Offer an unfilled or new shift to all who can cover it, and publish it alone',
      permissions: ['rota.edit'],
      headers: idempotencyHeadersSchema,
      body: coverTargetSchema,
      responses: { 200: coverSearchSchema },
    }),
    async (req, res) => {
      const shiftId = await runIdempotentWrite(context, req, (tx) =>
        offerCover(tx, req.actor, req.input.body),
      );
      res.json(await searchCover(context, req.actor, { shiftId }));
    },
  );
}
