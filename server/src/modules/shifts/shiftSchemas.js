import { z } from 'zod';
import {
  createTypedNumberSchema,
  dateSchema,
  idSchema,
  instantSchema,
  lineSchema,
  noteSchema,
  timeSchema,
} from '../../lib/schemas.js';
import { assignmentIssueSchema } from '../assignments/assignmentSchemas.js';

export const shiftValuesSchema = z.object({
  membershipId: idSchema.nullable().default(null).meta({ description: 'Null for an open shift.' }),
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema.meta({ description: 'A time before `startTime` is on the next day.' }),
  breakMin: createTypedNumberSchema({ min: 0, max: 960, isInteger: true }).default(0),
  label: lineSchema.default(''),
  note: noteSchema.default(''),
});

export const createShiftBodySchema = shiftValuesSchema
  .extend({ branchId: idSchema })
  .meta({ id: 'CreateShiftBody' });

export const updateShiftBodySchema = shiftValuesSchema
  .extend({ version: z.int() })
  .meta({ id: 'UpdateShiftBody' });

export const previewShiftBodySchema = shiftValuesSchema
  .extend({ branchId: idSchema, id: idSchema.optional().meta({ description: 'The shift being edited.' }) })
  .meta({ id: 'PreviewShiftBody' });

export const shiftSchema = z
  .object({
    id: idSchema,
    membershipId: idSchema.nullable(),
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    start: instantSchema,
    end: instantSchema,
    breakMin: z.int(),
    minutes: z.int().meta({ description: 'Elapsed time less the break.' }),
    label: z.string(),
    note: z.string(),
  })
  .meta({ id: 'Shift' });

export const shiftNoticeSchema = z
  .object({ date: dateSchema, startTime: timeSchema, endTime: timeSchema, reason: z.string() })
  .meta({ id: 'ShiftNotice' });

export const shiftPreviewSchema = z
  .object({
    minutes: z.int(),
    blocker: assignmentIssueSchema.nullable(),
    warnings: z.array(assignmentIssueSchema),
  })
  .meta({ id: 'ShiftPreview' });

export const shiftSuggestionsSchema = z
  .object({
    times: z.array(z.object({ startTime: timeSchema, endTime: timeSchema, breakMin: z.int() })),
    labels: z.array(z.string()),
  })
  .meta({ id: 'ShiftSuggestions' });
