import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { idempotencyHeadersSchema, runIdempotentWrite } from '../idempotency/idempotencyKeys.js';
import {
  adjustmentBodySchema,
  leaveBalanceSchema,
  leaveYearQuerySchema,
  teamBalancesQuerySchema,
  teamBalancesSchema,
} from './balanceSchemas.js';
import { adjustAllowance, getLeaveBalance, listTeamBalances } from './balanceService.js';

export function registerBalanceRoutes(router, context) {
  router.get(
    '/leave-balances',
    defineOperation({
      operationId: 'listLeaveBalances',
      summary: "List the balances of the active members of the caller's branches",
      permissions: ['leave.approve'],
      query: teamBalancesQuerySchema,
      responses: { 200: teamBalancesSchema },
    }),
    async (req, res) => {
      res.json(await listTeamBalances(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/members/:id/leave-balance',
    defineOperation({
      operationId: 'getLeaveBalance',
      summary: "Get a member's balance with its arithmetic",
      params: idParamsSchema,
      query: leaveYearQuerySchema,
      responses: { 200: leaveBalanceSchema },
    }),
    async (req, res) => {
      res.json(await getLeaveBalance(context, req.actor, req.input.params.id, req.input.query));
    },
  );

  router.post(
    '/members/:id/leave-adjustments',
    defineOperation({
      operationId: 'adjustLeaveAllowance',
      summary: "Add days to a year's allowance, or subtract them",
      permissions: ['leave.approve'],
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: adjustmentBodySchema,
      responses: { 201: leaveBalanceSchema },
    }),
    async (req, res) => {
      const result = await runIdempotentWrite(context, req, (tx) =>
        adjustAllowance(tx, req.actor, req.input.params.id, req.input.body),
      );
      res.status(201).json(result);
    },
  );
}
