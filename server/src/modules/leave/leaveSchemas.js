import { z } from 'zod';
import { cursorSchema } from '../../db/pagination.js';
import { leaveStatusEnum, leaveTypeEnum } from '../../db/schema/leave.js';
import { createDateRangeCheck, dateSchema, idSchema, noteSchema } from '../../lib/schemas.js';
import { memberShiftSchema } from '../absences/absenceSchemas.js';
import { leaveYearQuerySchema } from './balanceSchemas.js';

const typeSchema = z.enum(leaveTypeEnum.enumValues, 'Choose a type of leave.');

function checkHalfDays({ startDate, endDate, halfStart, halfEnd }, context) {
  if (startDate === endDate && halfStart && halfEnd) {
    context.addIssue({ code: 'custom', path: ['halfEnd'], message: 'Choose the morning or the afternoon.' });
  }
}

function createRangeSchema(additionalFields) {
  return z
    .object({
      startDate: dateSchema,
      endDate: dateSchema,
      halfStart: z.boolean().default(false).meta({ description: 'The first date starts at 12:00.' }),
      halfEnd: z.boolean().default(false).meta({ description: 'The last date ends at 12:00.' }),
      ...additionalFields,
    })
    .superRefine(createDateRangeCheck('startDate', 'endDate'))
    .superRefine(checkHalfDays);
}

export const leaveRangeBodySchema = createRangeSchema({}).meta({ id: 'LeaveRangeBody' });

export const leaveBodySchema = createRangeSchema({
  type: typeSchema.default('annual'),
  note: noteSchema.default(''),
}).meta({ id: 'LeaveBody' });

export const previewBodySchema = createRangeSchema({
  membershipId: idSchema,
  type: typeSchema.default('annual'),
  replacedRequestId: idSchema
    .optional()
    .meta({ description: 'The request that these dates are proposed for.' }),
}).meta({ id: 'LeavePreviewBody' });

export const decisionBodySchema = z
  .discriminatedUnion(
    'decision',
    [
      z.object({ decision: z.literal('approve') }),
      z.object({ decision: z.literal('decline'), reason: noteSchema.min(1, 'Give a reason.') }),
      createRangeSchema({ decision: z.literal('propose'), reason: noteSchema.default('') }),
    ],
    'Approve, decline or propose dates.',
  )
  .meta({ id: 'LeaveDecisionBody' });

export const leaveListQuerySchema = leaveYearQuerySchema.extend({ cursor: cursorSchema });

const requestFields = {
  id: idSchema,
  membershipId: idSchema,
  memberName: z.string(),
  type: typeSchema,
  status: z.enum(leaveStatusEnum.enumValues),
  startDate: dateSchema,
  endDate: dateSchema,
  halfStart: z.boolean(),
  halfEnd: z.boolean(),
  days: z.number(),
  proposedStart: dateSchema.nullable(),
  proposedEnd: dateSchema.nullable(),
  proposedHalfStart: z.boolean(),
  proposedHalfEnd: z.boolean(),
  proposedDays: z.number().nullable(),
  note: z.string(),
  reason: z.string(),
  canDecide: z.boolean(),
  canAnswer: z.boolean(),
  canCancel: z.boolean(),
  canShorten: z.boolean(),
};

export const leaveRequestSchema = z.object(requestFields).meta({ id: 'LeaveRequest' });

const datesSchema = z.array(
  z.object({
    date: dateSchema,
    chargedDays: z.number(),
    bankHoliday: z.string().nullable(),
    isRostered: z.boolean(),
  }),
);

const balanceEffectSchema = z.object({ message: z.string(), isOverBalance: z.boolean() });

export const leavePreviewSchema = z
  .object({
    days: z.number(),
    dates: datesSchema,
    opensPreviousNightShift: z
      .boolean()
      .meta({ description: 'A shift of the previous date runs into the leave.' }),
    balanceEffect: balanceEffectSchema,
    blocker: z.string().nullable().meta({ description: 'Why these dates would be refused.' }),
  })
  .meta({ id: 'LeavePreview' });

const impactSchema = z.object({
  balanceEffect: balanceEffectSchema,
  colleagueAbsences: z.array(
    z.object({
      membershipId: idSchema,
      name: z.string(),
      kind: z.enum(['leave', 'pending', 'sickness']),
      startDate: dateSchema,
      endDate: dateSchema.nullable(),
    }),
  ),
  openedShifts: z.array(memberShiftSchema),
  shortfalls: z.array(z.object({ date: dateSchema, message: z.string() })),
});

export const leaveDetailSchema = z
  .object({
    ...requestFields,
    deciderName: z.string().nullable(),
    dates: datesSchema.meta({ description: 'Empty once the request is declined or cancelled.' }),
    impact: impactSchema
      .nullable()
      .meta({ description: 'What approval would do. Null without `canDecide`.' }),
  })
  .meta({ id: 'LeaveDetail' });
