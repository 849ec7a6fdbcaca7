import { z } from 'zod';
import { defineOperation } from '../../middleware/defineOperation.js';
import {
  payPeriodPreviewBodySchema,
  payPeriodSchema,
  payRulesBodySchema,
  payRulesSchema,
} from './payRuleSchemas.js';
import { getPayRules, previewPayPeriods, updatePayRules } from './payRuleService.js';

export function registerPayRuleRoutes(router, context) {
  router.get(
    '/pay-rules',
    defineOperation({
      operationId: 'getPayRules',
      summary: 'Get the overtime rules and the pay period',
      permissions: ['org.admin'],
      responses: { 200: payRulesSchema },
    }),
    (req, res) => {
      res.json(getPayRules(req.actor.organisation));
    },
  );

  router.put(
    '/pay-rules',
    defineOperation({
      operationId: 'updatePayRules',
      summary: 'Replace the overtime rules and the pay period, for every period that is not locked',
      permissions: ['org.admin'],
      body: payRulesBodySchema,
      responses: { 200: payRulesSchema },
    }),
    async (req, res) => {
      res.json(await updatePayRules(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/pay-rules/preview',
    defineOperation({
      operationId: 'previewPayPeriods',
      summary: 'List the previous, current and next periods of an unsaved pay period rule',
      permissions: ['org.admin'],
      body: payPeriodPreviewBodySchema,
      responses: { 200: z.array(payPeriodSchema) },
    }),
    async (req, res) => {
      res.json(await previewPayPeriods(context, req.actor, req.input.body.payPeriod));
    },
  );
}
