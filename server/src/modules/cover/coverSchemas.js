import { z } from 'zod';
import {
  createTypedNumberSchema,
  dateSchema,
  idSchema,
  instantSchema,
  lineSchema,
  timeSchema,
  weekdaySchema,
} from '../../lib/schemas.js';
import { weekdaysSchema } from '../assignments/assignmentSchemas.js';
import { createShiftBodySchema, shiftSchema } from '../shifts/shiftSchemas.js';

export const coverRuleBodySchema = z
  .object({
    weekdays: weekdaysSchema,
    startTime: timeSchema,
    endTime: timeSchema.meta({ description: 'A time up to `startTime` is on the next day.' }),
    label: lineSchema.default('').meta({ description: 'Empty for any role.' }),
    minCount: createTypedNumberSchema({ min: 1, max: 500, isInteger: true }),
  })
  .meta({ id: 'CoverRuleBody' });

export const coverRuleSchema = z
  .object({
    id: idSchema,
    branchId: idSchema,
    weekdays: z.array(weekdaySchema),
    startTime: timeSchema,
    endTime: timeSchema,
    label: z.string(),
    minCount: z.int(),
  })
  .meta({ id: 'CoverRule' });

export const shortfallSchema = z
  .object({
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    start: instantSchema,
    end: instantSchema,
    label: z.string(),
    assignedCount: z.int(),
    requiredCount: z.int(),
    message: z.string(),
  })
  .meta({ id: 'Shortfall' });

const coverShiftSchema = shiftSchema
  .pick({ date: true, startTime: true, endTime: true, breakMin: true, label: true })
  .extend({ branchId: idSchema })
  .meta({ id: 'CoverShift' });

export const gapSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    shiftId: idSchema.nullable().meta({ description: 'Null when `shift` is a suggestion for a new shift.' }),
    shift: coverShiftSchema,
  })
  .meta({ id: 'Gap' });

const createTargetSchema = (additionalShape) =>
  z
    .object({
      shiftId: idSchema.optional(),
      newShift: createShiftBodySchema.omit({ membershipId: true }).optional(),
      ...additionalShape,
    })
    .refine(({ shiftId, newShift }) => Boolean(shiftId) !== Boolean(newShift), {
      path: ['shiftId'],
      error: 'Choose either a shift or the times of a new one.',
    });

export const coverTargetSchema = createTargetSchema().meta({ id: 'CoverTarget' });

export const assignCoverBodySchema = createTargetSchema({ membershipId: idSchema }).meta({
  id: 'AssignCoverBody',
});

const candidateSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    otherBranchName: z.string().nullable().meta({ description: "Null for a member of the shift's branch." }),
    reason: z.string(),
    hasWarning: z.boolean(),
    isOffered: z.boolean(),
  })
  .meta({ id: 'CoverCandidate' });

export const coverSearchSchema = z
  .object({
    shiftId: idSchema.nullable().meta({ description: 'Null for a new shift.' }),
    shift: coverShiftSchema,
    branchName: z.string(),
    assigneeName: z.string().nullable(),
    status: z.enum(['needed', 'covered', 'ended']),
    candidates: z.array(candidateSchema),
    hasStarted: z.boolean(),
    pendingClaim: z
      .object({ swapId: idSchema, memberName: z.string() })
      .nullable()
      .meta({ description: "A claim that awaits a manager's approval." }),
    canOffer: z.boolean(),
    recipientCount: z.int().meta({ description: 'The candidates whom an offer would notify.' }),
  })
  .meta({ id: 'CoverSearch' });
