import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { EXPORT_RESPONSE, exportFormatSchema, sendExport } from '../exports/sendExport.js';
import { payPeriodSchema, periodQuerySchema } from '../payRules/payRuleSchemas.js';
import { listPayrollChecks } from './checkService.js';
import { lockPeriod, unlockPeriod } from './lockService.js';
import { buildPayrollDocument } from './payrollDocument.js';
import { lockBodySchema, payrollChecksSchema, payrollSummarySchema } from './payrollSchemas.js';
import { getPayrollSummary } from './payrollService.js';

export function registerPayrollRoutes(router, context) {
  router.get(
    '/payroll',
    defineOperation({
      operationId: 'getPayrollSummary',
      summary: "Get each person's hours, pay, absence and expenses for a pay period",
      permissions: ['reports.view'],
      query: periodQuerySchema,
      responses: { 200: payrollSummarySchema },
    }),
    async (req, res) => {
      res.json(await getPayrollSummary(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/payroll/checks',
    defineOperation({
      operationId: 'listPayrollChecks',
      summary: 'List the records that can still change the pay of a period',
      permissions: ['reports.view'],
      query: periodQuerySchema,
      responses: { 200: payrollChecksSchema },
    }),
    async (req, res) => {
      res.json(await listPayrollChecks(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/payroll/export',
    defineOperation({
      operationId: 'exportPayroll',
      summary: 'Export the payroll summary',
      permissions: ['reports.view'],
      query: periodQuerySchema.extend({ format: exportFormatSchema }),
      responses: { 200: EXPORT_RESPONSE },
    }),
    async (req, res) => {
      const summary = await getPayrollSummary(context, req.actor, req.input.query);
      sendExport(req, res, buildPayrollDocument(summary));
    },
  );

  router.post(
    '/payroll/locks',
    defineOperation({
      operationId: 'lockPayPeriod',
      summary: 'Lock an ended pay period for all branches, and store its figures',
      permissions: ['org.admin', 'reports.view'],
      body: lockBodySchema,
      responses: { 201: payPeriodSchema },
    }),
    async (req, res) => {
      res.status(201).json(await lockPeriod(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/payroll/locks/:id/unlock',
    defineOperation({
      operationId: 'unlockPayPeriod',
      summary: 'Unlock a pay period, recording who did it and when',
      permissions: ['org.admin', 'reports.view'],
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await unlockPeriod(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );
}
