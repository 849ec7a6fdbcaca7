import { createPageSchema } from '../../db/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { registerBalanceRoutes } from './balanceRoutes.js';
import { answerProposal, cancelLeave, decideLeave, shortenLeave } from './decisionService.js';
import { getLeaveDetail } from './detailService.js';
import {
  decisionBodySchema,
  leaveBodySchema,
  leaveDetailSchema,
  leaveListQuerySchema,
  leavePreviewSchema,
  leaveRangeBodySchema,
  leaveRequestSchema,
  previewBodySchema,
} from './leaveSchemas.js';
import { listLeaveRequests, previewLeave, recordLeave, requestLeave } from './requestService.js';

export function registerLeaveRoutes(router, context) {
  registerBalanceRoutes(router, context);

  router.get(
    '/members/:id/leave',
    defineOperation({
      operationId: 'listLeaveRequests',
      summary: "List a member's requests in a leave year",
      params: idParamsSchema,
      query: leaveListQuerySchema,
      responses: { 200: createPageSchema(leaveRequestSchema) },
    }),
    async (req, res) => {
      res.json(await listLeaveRequests(context, req.actor, req.input.params.id, req.input.query));
    },
  );

  router.post(
    '/members/:id/leave',
    defineOperation({
      operationId: 'recordLeave',
      summary: 'Record approved leave for a member',
      permissions: ['leave.approve'],
      params: idParamsSchema,
      body: leaveBodySchema,
      responses: { 201: leaveRequestSchema },
    }),
    async (req, res) => {
      res.status(201).json(await recordLeave(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.post(
    '/leave',
    defineOperation({
      operationId: 'requestLeave',
      summary: 'Request leave',
      body: leaveBodySchema,
      responses: { 201: leaveRequestSchema },
    }),
    async (req, res) => {
      res.status(201).json(await requestLeave(context, req.actor, req.input.body));
    },
  );

  router.post(
    '/leave/preview',
    defineOperation({
      operationId: 'previewLeave',
      summary: 'Count the days of a date range without saving it',
      body: previewBodySchema,
      responses: { 200: leavePreviewSchema },
    }),
    async (req, res) => {
      res.json(await previewLeave(context, req.actor, req.input.body));
    },
  );

  router.get(
    '/leave/:id',
    defineOperation({
      operationId: 'getLeaveRequest',
      summary: 'Get a request with its charges and the impact of approving it',
      params: idParamsSchema,
      responses: { 200: leaveDetailSchema },
    }),
    async (req, res) => {
      res.json(await getLeaveDetail(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/leave/:id/decide',
    defineOperation({
      operationId: 'decideLeave',
      summary: 'Approve or decline a pending request, or propose other dates',
      permissions: ['leave.approve'],
      params: idParamsSchema,
      body: decisionBodySchema,
      responses: { 200: leaveRequestSchema },
    }),
    async (req, res) => {
      res.json(await decideLeave(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.post(
    '/leave/:id/accept',
    defineOperation({
      operationId: 'acceptLeaveProposal',
      summary: 'Accept the proposed dates, which approves the request',
      params: idParamsSchema,
      responses: { 200: leaveRequestSchema },
    }),
    async (req, res) => {
      res.json(await answerProposal(context, req.actor, req.input.params.id, { isAccepted: true }));
    },
  );

  router.post(
    '/leave/:id/reject',
    defineOperation({
      operationId: 'rejectLeaveProposal',
      summary: 'Reject the proposed dates, which declines the request',
      params: idParamsSchema,
      responses: { 200: leaveRequestSchema },
    }),
    async (req, res) => {
      res.json(await answerProposal(context, req.actor, req.input.params.id, { isAccepted: false }));
    },
  );

  router.post(
    '/leave/:id/cancel',
    defineOperation({
      operationId: 'cancelLeave',
      summary: 'Cancel a request',
      params: idParamsSchema,
      responses: { 200: leaveRequestSchema },
    }),
    async (req, res) => {
      res.json(await cancelLeave(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/leave/:id/shorten',
    defineOperation({
      operationId: 'shortenLeave',
      summary: 'Reduce approved leave to a part of its dates',
      permissions: ['leave.approve'],
      params: idParamsSchema,
      body: leaveRangeBodySchema,
      responses: { 200: leaveRequestSchema },
    }),
    async (req, res) => {
      res.json(await shortenLeave(context, req.actor, req.input.params.id, req.input.body));
    },
  );
}
