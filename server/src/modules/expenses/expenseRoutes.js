import { createPageSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { getExpense, getExpenseTotals, listExpensePage } from './expenseLookup.js';
import {
  expenseBodySchema,
  expenseListQuerySchema,
  expenseSchema,
  expenseScopeQuerySchema,
  expenseTotalsSchema,
  rejectExpenseBodySchema,
} from './expenseSchemas.js';
import { approveExpense, rejectExpense, submitExpense, withdrawExpense } from './expenseService.js';

export function registerExpenseRoutes(router, context) {
  router.get(
    '/expenses',
    defineOperation({
      operationId: 'listExpenses',
      summary: 'List expenses, most recently submitted first',
      query: expenseListQuerySchema,
      responses: { 200: createPageSchema(expenseSchema) },
    }),
    async (req, res) => {
      res.json(await listExpensePage(context, req.actor, req.input.query));
    },
  );

  router.get(
    '/expense-totals',
    defineOperation({
      operationId: 'getExpenseTotals',
      summary: 'Count and sum the pending expenses',
      query: expenseScopeQuerySchema,
      responses: { 200: expenseTotalsSchema },
    }),
    async (req, res) => {
      res.json(await getExpenseTotals(context, req.actor, req.input.query.scope));
    },
  );

  router.post(
    '/expenses',
    defineOperation({
      operationId: 'submitExpense',
      summary: "Submit an expense in the organisation's currency",
      body: expenseBodySchema,
      responses: { 201: expenseSchema },
    }),
    async (req, res) => {
      res.status(201).json(await submitExpense(context, req.actor, req.input.body));
    },
  );

  router.get(
    '/expenses/:id',
    defineOperation({
      operationId: 'getExpense',
      summary: 'Get an expense',
      params: idParamsSchema,
      responses: { 200: expenseSchema },
    }),
    async (req, res) => {
      res.json(await getExpense(context, req.actor, req.input.params.id));
    },
  );

  router.delete(
    '/expenses/:id',
    defineOperation({
      operationId: 'withdrawExpense',
      summary: "Delete the caller's pending expense and its receipt",
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await withdrawExpense(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );

  router.post(
    '/expenses/:id/approve',
    defineOperation({
      operationId: 'approveExpense',
      summary: 'Approve a pending expense',
      permissions: ['expense.approve'],
      params: idParamsSchema,
      responses: { 200: expenseSchema },
    }),
    async (req, res) => {
      res.json(await approveExpense(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/expenses/:id/reject',
    defineOperation({
      operationId: 'rejectExpense',
      summary: 'Reject a pending expense with a reason',
      permissions: ['expense.approve'],
      params: idParamsSchema,
      body: rejectExpenseBodySchema,
      responses: { 200: expenseSchema },
    }),
    async (req, res) => {
      res.json(await rejectExpense(context, req.actor, req.input.params.id, req.input.body.reason));
    },
  );
}
