import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { myWeekSchema, shiftDetailSchema } from './myWeekSchemas.js';
import { getMyWeek, getShiftDetail } from './myWeekService.js';

export function registerMyWeekRoutes(router, context) {
  router.get(
    '/me/week',
    defineOperation({
      operationId: 'getMyWeek',
      summary: "Get the caller's published shifts, leave balance, due tasks and unread announcements",
      responses: { 200: myWeekSchema },
    }),
    async (req, res) => {
      res.json(await getMyWeek(context, req.actor));
    },
  );

  router.get(
    '/shifts/:id',
    defineOperation({
      operationId: 'getShiftDetail',
      summary: 'Get a published shift, with the colleagues who work at the same time',
      params: idParamsSchema,
      responses: { 200: shiftDetailSchema },
    }),
    async (req, res) => {
      res.json(await getShiftDetail(context, req.actor, req.input.params.id));
    },
  );
}
