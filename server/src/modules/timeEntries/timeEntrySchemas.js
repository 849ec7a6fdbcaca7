import { z } from 'zod';
import {
  timeEntryChangeKindEnum,
  timeEntryFlagEnum,
  timeEntryStatusEnum,
} from '../../db/schema/timeEntries.js';
import { dateSchema, idSchema, instantSchema, noteSchema, timeSchema } from '../../lib/schemas.js';

export const MAX_BREAK_COUNT = 20;
export const MAX_APPROVAL_COUNT = 1000;

export const typedTimesSchema = z
  .object({
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema.meta({
      description: 'A time before `startTime` is on the next day, in a break too.',
    }),
    breaks: z
      .array(z.object({ startTime: timeSchema, endTime: timeSchema }))
      .max(MAX_BREAK_COUNT, `An entry can have ${MAX_BREAK_COUNT} breaks at most.`)
      .default([]),
  })
  .meta({ id: 'TypedTimes' });

export const createEntryBodySchema = typedTimesSchema
  .extend({ membershipId: idSchema, branchId: idSchema, reason: noteSchema.default('') })
  .meta({ id: 'CreateTimeEntryBody' });

export const correctEntryBodySchema = typedTimesSchema
  .extend({ version: z.int(), reason: noteSchema.default('') })
  .meta({ id: 'CorrectTimeEntryBody' });

export const reasonBodySchema = z.object({ reason: noteSchema.min(1, 'Give a reason.') });

export const approveEntriesBodySchema = z.object({
  ids: z
    .array(idSchema)
    .min(1, 'Choose an entry to approve.')
    .max(
      MAX_APPROVAL_COUNT,
      `Approve ${MAX_APPROVAL_COUNT.toLocaleString('en-GB')} entries or fewer at once.`,
    ),
});

export const entryTimesSchema = z
  .object({
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema.nullable(),
    clockIn: instantSchema,
    clockOut: instantSchema.nullable(),
    breaks: z.array(
      z.object({
        start: instantSchema,
        end: instantSchema.nullable(),
        startTime: timeSchema,
        endTime: timeSchema.nullable(),
      }),
    ),
    breakMinutes: z.int(),
    workedMinutes: z.int(),
  })
  .meta({ id: 'EntryTimes' });

export const timeEntrySummarySchema = entryTimesSchema
  .extend({
    id: idSchema,
    membershipId: idSchema,
    branchId: idSchema,
    shiftId: idSchema.nullable(),
    workedMinutes: z.int().meta({ description: '0 while the entry is open, overlapping or voided.' }),
    lateMinutes: z.int(),
    status: z.enum(timeEntryStatusEnum.enumValues),
    offline: z.boolean(),
    isManual: z.boolean(),
    flagged: z.boolean(),
    flags: z.array(z.object({ code: z.enum(timeEntryFlagEnum.enumValues), title: z.string() })),
    flagReason: z.string().nullable(),
    distanceM: z.int().nullable(),
    needsReview: z.boolean(),
    isVoided: z.boolean(),
    isLocked: z.boolean(),
    originalTimes: entryTimesSchema.nullable(),
    version: z.int(),
    canApprove: z.boolean(),
  })
  .meta({ id: 'TimeEntrySummary' });

const entryChangeSchema = z.object({
  id: z.int(),
  kind: z.enum(timeEntryChangeKindEnum.enumValues),
  authorName: z.string(),
  createdAt: instantSchema,
  date: dateSchema,
  time: timeSchema,
  previousTimes: entryTimesSchema.nullable(),
  newTimes: entryTimesSchema.nullable(),
  reason: z.string(),
});

export const timeEntrySchema = timeEntrySummarySchema
  .extend({
    memberName: z.string(),
    branchName: z.string(),
    shift: z.object({ start: instantSchema, startTime: timeSchema, endTime: timeSchema }).nullable(),
    overlappingEntry: timeEntrySummarySchema.nullable(),
    pendingAmendmentId: idSchema.nullable(),
    history: z.array(entryChangeSchema),
    canCorrect: z.boolean(),
    canRequestAmendment: z.boolean(),
  })
  .meta({ id: 'TimeEntry' });

export const entryDefaultsQuerySchema = z.object({
  membershipId: idSchema
    .optional()
    .meta({ description: "Default: the shift's assignee, or else the caller." }),
  shiftId: idSchema.optional(),
});

export const entryDefaultsSchema = z
  .object({
    membershipId: idSchema,
    memberName: z.string(),
    branches: z.array(z.object({ id: idSchema, name: z.string() })),
    shiftTimes: entryTimesSchema.nullable(),
    canAdd: z.boolean().meta({ description: 'False when the caller has to request the entry instead.' }),
  })
  .meta({ id: 'TimeEntryDefaults' });
