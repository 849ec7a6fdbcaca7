import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  noteSchema,
  timeSchema,
} from '../../lib/schemas.js';
import { branchSchema } from '../branches/branchSchemas.js';
import { shiftSchema } from '../shifts/shiftSchemas.js';
import { timeEntrySummarySchema } from '../timeEntries/timeEntrySchemas.js';
import { ATTENDANCE_STATUSES } from './attendance.js';

const MAX_LATER_EVENT_COUNT = 200;

export const clockEventBodySchema = z
  .object({
    eventId: idSchema.meta({ description: 'Generated on the phone. A resend keeps it.' }),
    entryId: idSchema.meta({ description: 'Generated on the phone at clock-in.' }),
    membershipId: idSchema
      .optional()
      .meta({ description: "The owner of the phone's queue. If it is not the caller, nothing is recorded." }),
    occurredAt: instantInputSchema.meta({ description: "The phone's time at the tap." }),
    sentAt: instantInputSchema.meta({ description: "The phone's time at this upload." }),
    offline: z.boolean().default(false),
  })
  .meta({ id: 'ClockEventBody' });

export const clockOutBodySchema = clockEventBodySchema
  .extend({
    finishedAt: z
      .object({ date: dateSchema, time: timeSchema })
      .optional()
      .meta({ description: 'The local time given for a forgotten clock-out.' }),
  })
  .meta({ id: 'ClockOutBody' });

const laterEventSchema = clockOutBodySchema
  .pick({ eventId: true, occurredAt: true, finishedAt: true })
  .extend({ type: z.enum(['breakStart', 'breakEnd', 'clockOut']) });

const positionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('located'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
  }),
  z.object({ status: z.enum(['denied', 'unavailable']) }),
]);

export const clockInBodySchema = clockEventBodySchema
  .extend({
    branchId: idSchema
      .optional()
      .meta({ description: "Default: the shift's branch, or the member's only one." }),
    position: positionSchema.default({ status: 'unavailable' }),
    reason: noteSchema.default('').meta({ description: 'Explains a failed location check.' }),
    laterEvents: z.array(laterEventSchema).max(MAX_LATER_EVENT_COUNT).optional().meta({
      description:
        "The entry's other queued events. Applied here only if another entry is open and the last is a clock-out.",
    }),
  })
  .meta({ id: 'ClockInBody' });

export const clockStateSchema = z
  .object({
    entries: z
      .array(timeEntrySummarySchema)
      .meta({ description: 'The open entry and those of the last 24 h.' }),
    shifts: z.array(
      shiftSchema.extend({
        branchId: idSchema,
        matchFrom: instantSchema.meta({
          description: 'A clock-in matches the last shift whose range from here to `end` contains it.',
        }),
      }),
    ),
    branches: z.array(branchSchema).meta({ description: 'The branches of `entries` and `shifts`.' }),
  })
  .meta({ id: 'ClockState' });

export const attendanceSchema = z
  .object({
    membershipId: idSchema,
    name: z.string(),
    branchId: idSchema,
    status: z.enum(ATTENDANCE_STATUSES),
    since: instantSchema.meta({ description: 'When `status` began, or for `due` when the shift starts.' }),
    sinceDate: dateSchema,
    sinceTime: timeSchema,
    lateMinutes: z.int(),
    shift: z.object({ id: idSchema, startTime: timeSchema, endTime: timeSchema }).nullable(),
    entryId: idSchema.nullable().meta({ description: 'Null too when the caller cannot open the entry.' }),
  })
  .meta({ id: 'Attendance' });
