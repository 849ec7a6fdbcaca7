import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { EXPORT_RESPONSE, exportFormatSchema, sendExport } from '../exports/sendExport.js';
import { periodQuerySchema } from '../payRules/payRuleSchemas.js';
import { listTeamTimesheets } from './teamTimesheetService.js';
import { buildTimesheetDocument } from './timesheetDocument.js';
import { teamTimesheetsSchema, timesheetSchema } from './timesheetSchemas.js';
import { getTimesheet } from './timesheetService.js';

export function registerTimesheetRoutes(router, context) {
  router.get(
    '/timesheets',
    defineOperation({
      operationId: 'listTeamTimesheets',
      summary: "List each member's hours and waiting entries for a pay period",
      permissions: ['time.approve'],
      query: periodQuerySchema,
      responses: { 200: teamTimesheetsSchema },
    }),
    async (req, res) => {
      res.json(await listTeamTimesheets(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/timesheets/:id',
    defineOperation({
      operationId: 'getTimesheet',
      summary: "Get a membership's timesheet: one's own, or another's with time.approve or reports.view",
      params: idParamsSchema,
      query: periodQuerySchema,
      responses: { 200: timesheetSchema },
    }),
    async (req, res) => {
      res.json(await getTimesheet(context, req.actor, req.input.params.id, req.input.query));
    },
  );

  router.get(
    '/timesheets/:id/export',
    defineOperation({
      operationId: 'exportTimesheet',
      summary: "Export a membership's timesheet",
      params: idParamsSchema,
      query: periodQuerySchema.extend({ format: exportFormatSchema }),
      responses: { 200: EXPORT_RESPONSE },
    }),
    async (req, res) => {
      const timesheet = await getTimesheet(context, req.actor, req.input.params.id, req.input.query);
      sendExport(req, res, buildTimesheetDocument(timesheet));
    },
  );
}
