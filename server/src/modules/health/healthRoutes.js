import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../lib/errors.js';
import { defineOperation } from '../../middleware/defineOperation.js';

export function registerHealthRoutes(router, context) {
  router.get(
    '/health',
    defineOperation({
      operationId: 'getHealth',
      summary: 'Check that the process can query the database; 503 when it cannot',
      access: 'public',
      responses: { 200: z.object({ status: z.literal('ok') }) },
    }),
    async (_req, res) => {
      try {
        await context.db.execute(sql`select 1`);
      } catch {
        throw new ApiError(503, 'database_unavailable', 'The database query failed');
      }
      res.json({ status: 'ok' });
    },
  );
}
