import { z } from 'zod';
import { createPageSchema, cursorSchema } from '../../db/pagination.js';
import { taskStatusEnum } from '../../db/schema/tasks.js';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeSchema,
} from '../../lib/schemas.js';

const MAX_CHECKLIST_LENGTH = 50;

const statusSchema = z.enum(taskStatusEnum.enumValues);

export const taskQuerySchema = z.object({
  status: statusSchema.default('open'),
  branchId: idSchema.optional(),
  ownerId: idSchema.optional(),
  cursor: cursorSchema,
});

export const taskBodySchema = z
  .object({
    title: nameSchema,
    branchId: idSchema,
    ownerId: idSchema,
    deadlineDate: dateSchema,
    deadlineTime: timeSchema,
    checklist: z
      .array(z.object({ id: idSchema.optional(), text: nameSchema }))
      .max(MAX_CHECKLIST_LENGTH, `Use ${MAX_CHECKLIST_LENGTH} checklist items or fewer.`)
      .default([])
      .meta({ description: 'An item with the `id` of a stored item keeps its `done` value.' }),
  })
  .meta({ id: 'TaskBody' });

export const taskStatusBodySchema = z.object({ status: statusSchema });

export const checklistItemParamsSchema = idParamsSchema.extend({ itemId: idSchema });

export const checklistItemBodySchema = z.object({ done: z.boolean() });

export const taskSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    status: statusSchema,
    branchId: idSchema,
    branchName: z.string(),
    ownerId: idSchema,
    ownerName: z.string(),
    hasOwnerLeft: z.boolean(),
    authorName: z.string(),
    deadline: instantSchema,
    deadlineDate: dateSchema,
    deadlineTime: timeSchema,
    checklist: z.array(z.object({ id: idSchema, text: z.string(), done: z.boolean() })),
    completion: z.object({ memberName: z.string(), date: dateSchema, time: timeSchema }).nullable(),
    canEdit: z.boolean(),
  })
  .meta({ id: 'Task' });

export const taskPageSchema = createPageSchema(taskSchema).meta({ id: 'TaskPage' });
