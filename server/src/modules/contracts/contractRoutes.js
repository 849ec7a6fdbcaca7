import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { MANAGE_STAFF_PERMISSIONS } from '../members/memberAccess.js';
import { contractBodySchema, contractHistorySchema } from './contractSchemas.js';
import { createContract, deleteContract, getContractHistory, updateContract } from './contractService.js';

export function registerContractRoutes(router, context) {
  router.get(
    '/members/:id/contracts',
    defineOperation({
      operationId: 'getContractHistory',
      summary: "List the versions of a member's contract",
      params: idParamsSchema,
      responses: { 200: contractHistorySchema },
    }),
    async (req, res) => {
      res.json(await getContractHistory(context, req.actor, req.input.params.id));
    },
  );

  router.post(
    '/members/:id/contracts',
    defineOperation({
      operationId: 'createContract',
      summary: "Add a version to a member's contract",
      permissions: MANAGE_STAFF_PERMISSIONS,
      params: idParamsSchema,
      body: contractBodySchema,
      responses: { 201: contractHistorySchema },
    }),
    async (req, res) => {
      res.status(201).json(await createContract(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.put(
    '/contracts/:id',
    defineOperation({
      operationId: 'updateContract',
      summary: 'Correct a contract version',
      permissions: MANAGE_STAFF_PERMISSIONS,
      params: idParamsSchema,
      body: contractBodySchema,
      responses: { 200: contractHistorySchema },
    }),
    async (req, res) => {
      res.json(await updateContract(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.delete(
    '/contracts/:id',
    defineOperation({
      operationId: 'deleteContract',
      summary: 'Delete a contract version',
      permissions: MANAGE_STAFF_PERMISSIONS,
      params: idParamsSchema,
      responses: { 200: contractHistorySchema },
    }),
    async (req, res) => {
      res.json(await deleteContract(context, req.actor, req.input.params.id));
    },
  );
}
