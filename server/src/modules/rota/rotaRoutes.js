import { z } from 'zod';
import { idParamsSchema, idSchema, weekStartSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { discardDraft } from './discardService.js';
import { copyLastWeek } from './fillService.js';
import { getDraftDiff, publishRotaWeek } from './publishService.js';
import {
  copyResultSchema,
  discardResultSchema,
  draftDiffSchema,
  publishResultSchema,
  rotaWeekSchema,
} from './rotaSchemas.js';
import { attachRotaWeekView, getRotaWeekView } from './rotaWeekService.js';

export function registerRotaRoutes(router, context) {
  router.get(
    '/rotas',
    defineOperation({
      operationId: 'getRotaWeek',
      summary: "Get a branch's week: the working copy with rota.edit, otherwise the published copy",
      query: z.object({ branchId: idSchema, weekStart: weekStartSchema }),
      responses: { 200: rotaWeekSchema },
    }),
    async (req, res) => {
      res.json(await getRotaWeekView(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/rotas/:id/diff',
    defineOperation({
      operationId: 'getDraftDiff',
      summary: 'List the unpublished changes and the members that they affect',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: draftDiffSchema },
    }),
    async (req, res) => {
      res.json(await getDraftDiff(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/rotas/:id/publish',
    defineOperation({
      operationId: 'publishRotaWeek',
      summary: 'Publish the working copy and notify the affected members',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: publishResultSchema },
    }),
    async (req, res) => {
      const result = await publishRotaWeek(context, req.actor, req.input.params.id);
      res.json(await attachRotaWeekView(context, req.actor, result));
    },
  );

  router.post(
    '/rotas/:id/discard',
    defineOperation({
      operationId: 'discardDraft',
      summary: 'Reset the working copy to the published copy',
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: discardResultSchema },
    }),
    async (req, res) => {
      const result = await discardDraft(context, req.actor, req.input.params.id);
      res.json(await attachRotaWeekView(context, req.actor, result));
    },
  );

  router.post(
    '/rotas/:id/copy-last-week',
    defineOperation({
      operationId: 'copyLastWeek',
      summary: "Add the previous week's shifts as drafts",
      permissions: ['rota.edit'],
      params: idParamsSchema,
      responses: { 200: copyResultSchema },
    }),
    async (req, res) => {
      const result = await copyLastWeek(context, req.actor, req.input.params.id);
      res.json(await attachRotaWeekView(context, req.actor, result));
    },
  );
}
