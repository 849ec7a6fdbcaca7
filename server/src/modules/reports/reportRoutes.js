import { z } from 'zod';
import { idParamsSchema, idSchema, weekStartSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { EXPORT_RESPONSE, sendExport } from '../exports/sendExport.js';
import { getHoursReport } from './hoursReportService.js';
import { getPlannedCost } from './plannedCostService.js';
import { buildReportDocument } from './reportDocument.js';
import {
  hoursReportSchema,
  memberStatisticsSchema,
  plannedCostSchema,
  reportExportQuerySchema,
  reportQuerySchema,
} from './reportSchemas.js';
import { getMemberStatistics } from './statisticsService.js';

export function registerReportRoutes(router, context) {
  router.get(
    '/reports/hours',
    defineOperation({
      operationId: 'getHoursReport',
      summary: 'Get planned and worked hours, overtime, cost and absence by week, branch and person',
      permissions: ['reports.view'],
      query: reportQuerySchema,
      responses: { 200: hoursReportSchema },
    }),
    async (req, res) => {
      res.json(await getHoursReport(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/reports/hours/export',
    defineOperation({
      operationId: 'exportHoursReport',
      summary: 'Export the hours report by person',
      permissions: ['reports.view'],
      query: reportExportQuerySchema,
      responses: { 200: EXPORT_RESPONSE },
    }),
    async (req, res) => {
      sendExport(req, res, buildReportDocument(await getHoursReport(context, req.actor, req.input.query)));
    },
  );

  router.get(
    '/reports/planned-cost',
    defineOperation({
      operationId: 'getPlannedCost',
      summary: "Get the cost of the assigned shifts in a branch's week",
      permissions: ['reports.view'],
      query: z.object({ branchId: idSchema, weekStart: weekStartSchema }),
      responses: { 200: plannedCostSchema },
    }),
    async (req, res) => {
      res.json(await getPlannedCost(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/members/:id/statistics',
    defineOperation({
      operationId: 'getMemberStatistics',
      summary:
        "Get hours, sick days and lateness for the last 12 months: one's own, or another's with staff.view",
      params: idParamsSchema,
      responses: { 200: memberStatisticsSchema },
    }),
    async (req, res) => {
      res.json(await getMemberStatistics(context, req.actor, req.input.params.id));
    },
  );
}
