import { z } from 'zod';
import { defineOperation } from '../../middleware/defineOperation.js';
import { registerAdmissionRoutes } from './admissionRoutes.js';
import { listMembers } from './directoryService.js';
import { memberSummarySchema } from './memberSchemas.js';

export function registerMemberRoutes(router, context) {
  router.get(
    '/members',
    defineOperation({
      operationId: 'listMembers',
      summary: "List the members of the caller's branches",
      responses: { 200: z.array(memberSummarySchema) },
    }),
    async (req, res) => {
      res.json(await listMembers(context, req.actor));
    },
  );

  registerAdmissionRoutes(router, context);
}
