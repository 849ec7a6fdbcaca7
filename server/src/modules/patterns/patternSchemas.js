import { z } from 'zod';
import {
  createTypedNumberSchema,
  dateSchema,
  idSchema,
  nameSchema,
  timeSchema,
  weekdaySchema,
  weekStartSchema,
} from '../../lib/schemas.js';
import { shiftSchema, shiftValuesSchema } from '../shifts/shiftSchemas.js';

const MAX_PATTERN_WEEK_COUNT = 8;
const MAX_APPLIED_WEEK_COUNT = 26;
const MAX_ITEM_COUNT = 3000;

const SHIFT_FIELD_MASK = { membershipId: true, breakMin: true, label: true };

const itemTimeFields = {
  weekIndex: z
    .int()
    .min(0)
    .max(MAX_PATTERN_WEEK_COUNT - 1),
  weekday: weekdaySchema,
  start: timeSchema,
  end: timeSchema.meta({ description: 'A time before `start` is on the next day.' }),
};

const itemBodySchema = shiftValuesSchema
  .pick(SHIFT_FIELD_MASK)
  .extend({ ...itemTimeFields, weekIndex: itemTimeFields.weekIndex.default(0) });

export const patternBodySchema = z
  .object({
    name: nameSchema,
    weekCount: createTypedNumberSchema({ min: 1, max: MAX_PATTERN_WEEK_COUNT, isInteger: true }).default(1),
    anchorWeekStart: weekStartSchema,
    items: z
      .array(itemBodySchema)
      .min(1, 'Add at least one shift.')
      .max(MAX_ITEM_COUNT, `A pattern can have ${MAX_ITEM_COUNT.toLocaleString('en-GB')} shifts at most.`),
  })
  .meta({ id: 'PatternBody' });

export const createPatternBodySchema = patternBodySchema
  .extend({ branchId: idSchema })
  .meta({ id: 'CreatePatternBody' });

export const saveWeekBodySchema = z.object({ name: nameSchema }).meta({ id: 'SaveWeekAsPatternBody' });

export const applyPatternBodySchema = z
  .object({
    weekStart: weekStartSchema,
    weekCount: createTypedNumberSchema({ min: 1, max: MAX_APPLIED_WEEK_COUNT, isInteger: true }).default(1),
  })
  .meta({ id: 'ApplyPatternBody' });

export const patternSummarySchema = z
  .object({
    id: idSchema,
    branchId: idSchema,
    name: z.string(),
    weekCount: z.int(),
    anchorWeekStart: dateSchema,
    itemCount: z.int(),
  })
  .meta({ id: 'PatternSummary' });

export const patternSchema = patternSummarySchema
  .omit({ itemCount: true })
  .extend({
    items: z.array(shiftSchema.pick(SHIFT_FIELD_MASK).extend(itemTimeFields)),
    members: z
      .array(z.object({ id: idSchema, name: z.string() }))
      .meta({ description: 'The members that the items name, in any status.' }),
  })
  .meta({ id: 'Pattern' });
