import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, timeSchema } from '../../lib/schemas.js';
import { assignmentIssueSchema } from '../assignments/assignmentSchemas.js';
import { shiftNoticeSchema, shiftSchema } from '../shifts/shiftSchemas.js';

const publicationStateSchema = z.enum(['draft', 'published']);
const noticesSchema = z.array(shiftNoticeSchema);

const rotaDaySchema = z
  .object({
    date: dateSchema,
    bankHoliday: z.string().nullable(),
    assignedCount: z.int(),
    requiredCount: z.int(),
    unfilledCount: z.int().meta({ description: 'Open shifts, and shifts whose assignee is away.' }),
    isGap: z.boolean(),
  })
  .meta({ id: 'RotaDay' });

const rotaMemberSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    roleLabel: z.string().meta({ description: "The default label of the member's new shifts." }),
    isAssignable: z.boolean().meta({ description: 'Whether the caller can give the member a shift.' }),
    hours: z
      .object({ plannedMinutes: z.int(), thresholdMinutes: z.int().nullable(), overtimeMinutes: z.int() })
      .nullable()
      .meta({ description: "Across all branches. Null in a colleague's row of the published copy." }),
    absences: z.array(
      z.object({
        date: dateSchema,
        kind: z.enum(['leave', 'sickness', 'away']),
        part: z.enum(['day', 'morning', 'afternoon']),
      }),
    ),
    otherBranchShifts: z.array(
      z.object({
        id: idSchema,
        date: dateSchema,
        startTime: timeSchema,
        endTime: timeSchema,
        branchName: z.string(),
      }),
    ),
  })
  .meta({ id: 'RotaMember' });

const rotaShiftSchema = shiftSchema
  .extend({
    state: publicationStateSchema,
    version: z.int().nullable().meta({ description: 'Null in the published copy.' }),
    canReassign: z
      .boolean()
      .meta({ description: 'Whether the caller can delete the shift or change its assignee or date.' }),
    isAssigneeAway: z.boolean(),
  })
  .meta({ id: 'RotaShift' });

export const rotaWeekSchema = z
  .object({
    id: idSchema.nullable().meta({ description: 'Never null when `canEdit` is true.' }),
    branchId: idSchema,
    weekStart: dateSchema,
    status: publicationStateSchema,
    publishedAt: instantSchema.nullable(),
    canEdit: z.boolean(),
    days: z.array(rotaDaySchema),
    members: z.array(rotaMemberSchema),
    shifts: z.array(rotaShiftSchema),
    draft: z.object({ changeCount: z.int(), notifiedCount: z.int() }),
  })
  .meta({ id: 'RotaWeek' });

export const draftDiffSchema = z
  .object({
    changes: z.array(
      z.object({
        before: shiftSchema.nullable(),
        after: shiftSchema.nullable(),
        isBlockedByTimeEntry: z.boolean(),
      }),
    ),
    members: z.array(z.object({ id: idSchema, name: z.string(), isNotified: z.boolean() })),
  })
  .meta({ id: 'DraftDiff' });

export const fillResultSchema = z
  .object({ addedCount: z.int(), openedShifts: noticesSchema, skippedShifts: noticesSchema })
  .meta({ id: 'FillResult' });

export const rotaChangeSchema = z.object({ rotaWeek: rotaWeekSchema }).meta({ id: 'RotaChange' });

export const savedShiftSchema = rotaChangeSchema
  .extend({ shiftId: idSchema, warnings: z.array(assignmentIssueSchema) })
  .meta({ id: 'SavedShift' });

export const copyResultSchema = rotaChangeSchema.extend(fillResultSchema.shape).meta({ id: 'CopyResult' });

export const discardResultSchema = rotaChangeSchema
  .extend({ openedShifts: noticesSchema })
  .meta({ id: 'DiscardResult' });

export const publishResultSchema = rotaChangeSchema
  .extend({ notifiedCount: z.int(), droppedChanges: noticesSchema, openedShifts: noticesSchema })
  .meta({ id: 'PublishResult' });
