import { idParamsSchema } from '../../lib/schemas.js';
import { defineOperation } from '../../middleware/defineOperation.js';
import { idempotencyHeadersSchema, runIdempotentWrite } from '../idempotency/idempotencyKeys.js';
import { getTask, listTasks } from './taskLookup.js';
import {
  checklistItemBodySchema,
  checklistItemParamsSchema,
  taskBodySchema,
  taskPageSchema,
  taskQuerySchema,
  taskSchema,
  taskStatusBodySchema,
} from './taskSchemas.js';
import { createTask, deleteTask, setChecklistItemDone, setTaskStatus, updateTask } from './taskService.js';

export function registerTaskRoutes(router, context) {
  router.get(
    '/tasks',
    defineOperation({
      operationId: 'listTasks',
      summary: "List the caller's own tasks and those of their branches, newest first",
      query: taskQuerySchema,
      responses: { 200: taskPageSchema },
    }),
    async (req, res) => {
      res.json(await listTasks(context, req.actor, req.input.query));
    },
  );

  router.post(
    '/tasks',
    defineOperation({
      operationId: 'createTask',
      summary: 'Create a task; one for another member needs rota.edit',
      headers: idempotencyHeadersSchema,
      body: taskBodySchema,
      responses: { 201: taskSchema },
    }),
    async (req, res) => {
      const result = await runIdempotentWrite(context, req, (tx) =>
        createTask(tx, req.actor, req.input.body),
      );
      res.status(201).json(result);
    },
  );

  router.get(
    '/tasks/:id',
    defineOperation({
      operationId: 'getTask',
      summary: 'Get a task',
      params: idParamsSchema,
      responses: { 200: taskSchema },
    }),
    async (req, res) => {
      res.json(await getTask(context, req.actor, req.input.params.id));
    },
  );

  router.put(
    '/tasks/:id',
    defineOperation({
      operationId: 'updateTask',
      summary: "Replace a task's title, branch, owner, deadline and checklist text",
      params: idParamsSchema,
      body: taskBodySchema,
      responses: { 200: taskSchema },
    }),
    async (req, res) => {
      res.json(await updateTask(context, req.actor, req.input.params.id, req.input.body));
    },
  );

  router.put(
    '/tasks/:id/status',
    defineOperation({
      operationId: 'setTaskStatus',
      summary: 'Complete or reopen a task',
      params: idParamsSchema,
      body: taskStatusBodySchema,
      responses: { 200: taskSchema },
    }),
    async (req, res) => {
      res.json(await setTaskStatus(context, req.actor, req.input.params.id, req.input.body.status));
    },
  );

  router.put(
    '/tasks/:id/checklist/:itemId',
    defineOperation({
      operationId: 'setTaskItemDone',
      summary: 'Tick or untick one checklist item',
      params: checklistItemParamsSchema,
      body: checklistItemBodySchema,
      responses: { 200: taskSchema },
    }),
    async (req, res) => {
      const { id: taskId, itemId } = req.input.params;
      res.json(await setChecklistItemDone(context, req.actor, { taskId, itemId, done: req.input.body.done }));
    },
  );

  router.delete(
    '/tasks/:id',
    defineOperation({
      operationId: 'deleteTask',
      summary: 'Delete a task',
      params: idParamsSchema,
      responses: { 204: null },
    }),
    async (req, res) => {
      await deleteTask(context, req.actor, req.input.params.id);
      res.status(204).end();
    },
  );
}
