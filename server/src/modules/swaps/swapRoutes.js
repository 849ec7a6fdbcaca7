import { z } from 'zod';
import { createPageSchema, cursorSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { getSwapOptions } from './swapOptionService.js';
import {
  shiftSwapStateSchema,
  swapBodySchema,
  swapDetailSchema,
  swapOptionsSchema,
  swapOverviewSchema,
  swapPreviewSchema,
  swapSchema,
} from './swapSchemas.js';
import { acceptSwap, approveSwap, cancelSwap, declineSwap, requestSwap } from './swapService.js';
import {
  getShiftSwapState,
  getSwapDetail,
  getSwapOverview,
  listOwnSwaps,
  previewSwap,
} from './swapViewService.js';

const SWAP_ACTIONS = [
  { name: 'accept', runAction: acceptSwap, summary: 'Accept a swap that was offered to the caller' },
  {
    name: 'approve',
    runAction: approveSwap,
    summary: 'Approve and complete a swap',
    permissions: ['rota.edit'],
  },
  { name: 'decline', runAction: declineSwap, summary: 'Decline a swap as its colleague or approver' },
  { name: 'cancel', runAction: cancelSwap, summary: 'Withdraw from a pending swap' },
];

export function registerSwapRoutes(router, context) {
  router.get(
    '/shifts/:id/swap-state',
    defineOperation({
      operationId: 'getShiftSwapState',
      summary: 'Get whether the caller can offer or claim a shift, and their pending swaps of it',
      params: idParamsSchema,
      responses: { 200: shiftSwapStateSchema },
    }),
    async (req, res) => {
      res.json(await getShiftSwapState(context, req.actor, req.input.params.id));
    },
  );

  router.get(
    '/shifts/:id/swap-options',
    defineOperation({
      operationId: 'getSwapOptions',
      summary: "List the shifts and colleagues that the caller's shift can be swapped with",
      params: idParamsSchema,
      responses: { 200: swapOptionsSchema },
    }),
    async (req, res) => {
      res.json(await getSwapOptions(context, req.actor, req.input.params.id));
    },
  );

  router.get(
    '/swap-overview',
    defineOperation({
      operationId: 'getSwapOverview',
      summary: "Get the caller's pending swaps and the open shifts that they can claim",
      responses: { 200: swapOverviewSchema },
    }),
    async (req, res) => {
      res.json(await getSwapOverview(context, req.actor));
    },
  );

  router.get(
    '/swaps',
    defineOperation({
      operationId: 'listSwaps',
      summary: "List the caller's swaps, newest first",
      query: z.object({ cursor: cursorSchema }),
      responses: { 200: createPageSchema(swapSchema) },
    }),
    async (req, res) => {
      res.json(await listOwnSwaps(context, req.actor, req.input.query.cursor));
    },
  );

  router.post(
    '/swaps/preview',
    defineOperation({
      operationId: 'previewSwap',
      summary: 'Get the warnings of a swap without requesting it',
      body: swapBodySchema,
      responses: { 200: swapPreviewSchema },
    }),
    async (req, res) => {
      res.json(await previewSwap(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/swaps',
    defineOperation({
      operationId: 'requestSwap',
      summary: 'Offer a shift to a colleague, or take an open shift',
      body: swapBodySchema,
      responses: { 201: swapDetailSchema },
    }),
    async (req, res) => {
      const swapId = await requestSwap(context, req.actor, req.input.body);
      res.status(201).json(await getSwapDetail(context, req.actor, swapId));
    },
  );

  router.get(
    '/swaps/:id',
    defineOperation({
      operationId: 'getSwap',
      summary: 'Get a swap with the warnings that the caller may see',
      params: idParamsSchema,
      responses: { 200: swapDetailSchema },
    }),
    async (req, res) => {
      res.json(await getSwapDetail(context, req.actor, req.input.params.id));
    },
  );

  for (const { name, runAction, ...definition } of SWAP_ACTIONS) {
    router.post(
      `/swaps/:id/${name}`,
      defineOperation({
        ...definition,
        operationId: `${name}Swap`,
        params: idParamsSchema,
        responses: { 200: swapDetailSchema },
      }),
      async (req, res) => {
        await runAction(context, req.actor, req.input.params.id);
        res.json(await getSwapDetail(context, req.actor, req.input.params.id));
      },
    );
  }
}
