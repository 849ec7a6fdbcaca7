import { z } from 'zod';
import { amendmentStatusEnum } from '../../db/schema/amendments.js';
import { createDateRangeCheck, dateSchema, idSchema, instantSchema } from '../../lib/schemas.js';
import { entryTimesSchema, reasonBodySchema, typedTimesSchema } from '../timeEntries/timeEntrySchemas.js';

export const amendmentBodySchema = typedTimesSchema
  .extend({
    ...reasonBodySchema.shape,
    timeEntryId: idSchema.optional().meta({ description: 'Left out to request a missing entry.' }),
    branchId: idSchema.optional().meta({ description: 'The branch of a missing entry.' }),
  })
  .refine(({ timeEntryId, branchId }) => timeEntryId || branchId, {
    path: ['branchId'],
    error: 'Choose a branch.',
  })
  .meta({ id: 'AmendmentBody' });

export const pendingAmendmentsQuerySchema = z
  .object({ membershipId: idSchema, fromDate: dateSchema, toDate: dateSchema })
  .superRefine(createDateRangeCheck('fromDate', 'toDate'));

export const amendmentSchema = z
  .object({
    id: idSchema,
    membershipId: idSchema,
    memberName: z.string(),
    branchName: z.string(),
    timeEntryId: idSchema.nullable(),
    proposedTimes: entryTimesSchema,
    previousTimes: entryTimesSchema.nullable().meta({ description: 'Null for a missing entry.' }),
    reason: z.string(),
    status: z.enum(amendmentStatusEnum.enumValues),
    createdAt: instantSchema,
    createdDate: dateSchema,
    deciderName: z.string().nullable(),
    decidedAt: instantSchema.nullable(),
    decidedDate: dateSchema.nullable(),
    rejectionReason: z.string(),
    canDecide: z.boolean(),
    canWithdraw: z.boolean(),
  })
  .meta({ id: 'Amendment' });
