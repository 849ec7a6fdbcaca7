import { z } from 'zod';
import { cursorSchema } from '../../db/pagination.js';
import { createDateRangeCheck, dateSchema, idParamsSchema, idSchema, noteSchema } from '../../lib/schemas.js';
import { memberShiftSchema } from '../absences/absenceSchemas.js';
import { fileSchema } from '../files/fileSchemas.js';

const dateFields = {
  startDate: dateSchema,
  endDate: dateSchema.nullable().meta({ description: 'The last sick day, or null when it is not known.' }),
};
const checkDateRange = createDateRangeCheck('startDate', 'endDate');

export const datesBodySchema = z
  .object(dateFields)
  .superRefine(checkDateRange)
  .meta({ id: 'SicknessDatesBody' });

export const reportBodySchema = z
  .object({ ...dateFields, notes: noteSchema.default('') })
  .superRefine(checkDateRange)
  .meta({ id: 'SicknessReportBody' });

export const notesBodySchema = z.object({ notes: noteSchema });
export const closeBodySchema = z.object({ returnDate: dateSchema });
export const fitNoteBodySchema = z.object({ fileId: idSchema });
export const fitNoteParamsSchema = idParamsSchema.extend({ fileId: idSchema });
export const memberListQuerySchema = z.object({ cursor: cursorSchema });
export const teamListQuerySchema = memberListQuerySchema.extend({ branchId: idSchema.optional() });

const episodeFields = {
  id: idSchema,
  membershipId: idSchema,
  memberName: z.string(),
  ...dateFields,
  status: z
    .enum(['open', 'ended', 'closed'])
    .meta({ description: '`ended`: past its last day, and not closed.' }),
  days: z.int().meta({ description: 'Working days; up to today when there is no end date.' }),
  isFitNoteDue: z.boolean(),
};

export const episodeSchema = z.object(episodeFields).meta({ id: 'SicknessEpisode' });

export const episodeDetailSchema = z
  .object({
    ...episodeFields,
    notes: z.string(),
    returnDate: dateSchema.nullable(),
    fitNoteDate: dateSchema.nullable().meta({ description: 'The eighth day, if the episode reaches it.' }),
    fitNotes: z.array(fileSchema),
    uncoveredShifts: z.array(memberShiftSchema.extend({ canFindCover: z.boolean() })),
    restorableLeaveDays: z.number().meta({ description: 'Annual leave that is charged on the sick days.' }),
    canManage: z.boolean().meta({ description: 'The caller can edit the notes and delete fit notes.' }),
    canClose: z.boolean(),
    canChangeDates: z.boolean(),
    canDelete: z.boolean(),
    canRestoreLeave: z.boolean(),
  })
  .meta({ id: 'SicknessDetail' });
