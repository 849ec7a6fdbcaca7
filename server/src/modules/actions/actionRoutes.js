import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { actionItemSchema } from './actionSchemas.js';
import { listActions } from './actionService.js';

export function registerActionRoutes(router, context) {
  router.get(
    '/actions',
    defineOperation({
      operationId: 'listActions',
      summary: 'List the gaps and approvals that the caller can act on, most urgent first',
      query: z.object({ branchId: idSchema.optional() }),
      responses: { 200: z.array(actionItemSchema) },
    }),
    async (req, res) => {
      res.json(await listActions(context, req.actor, req.input.query.branchId));
    },
  );
}
