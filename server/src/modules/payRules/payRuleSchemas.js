import { z } from 'zod';
import { createTypedNumberSchema, dateSchema, idSchema } from '../../lib/schemas.js';

const payPeriodRuleSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('monthly'),
      startDay: z
        .int('Choose a day from 1 to 31.')
        .min(1)
        .max(31)
        .meta({ description: 'A shorter month starts on its last day.' }),
    }),
    z.object({
      type: z.literal('weekly'),
      weekCount: z.literal([1, 2, 4], 'Choose 1, 2 or 4 weeks.'),
      anchorDate: dateSchema.meta({ description: 'The first day of any one period.' }),
    }),
  ],
  'Choose how often you pay.',
);

const convertBlankToNull = (input) => (typeof input === 'string' && input.trim() === '' ? null : input);

const createThresholdSchema = (max) =>
  z.preprocess(convertBlankToNull, createTypedNumberSchema({ min: 0, max }).nullable());

export const payRulesBodySchema = z
  .object({
    weeklyThresholdHours: createThresholdSchema(168),
    dailyThresholdHours: createThresholdSchema(24),
    overtimeMultiplier: createTypedNumberSchema({ min: 1, max: 10 }),
    payPeriod: payPeriodRuleSchema,
  })
  .meta({ id: 'PayRulesBody' });

export const payRulesSchema = z
  .object({
    weeklyThresholdHours: z
      .number()
      .nullable()
      .meta({ description: "Null uses each contract's hours; 0 means none." }),
    dailyThresholdHours: z.number().nullable(),
    overtimeMultiplier: z.number(),
    payPeriod: payPeriodRuleSchema,
  })
  .meta({ id: 'PayRules' });

export const payPeriodPreviewBodySchema = z.object({ payPeriod: payPeriodRuleSchema });

export const payPeriodSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema, hasEnded: z.boolean(), lockId: idSchema.nullable() })
  .meta({ id: 'PayPeriod' });

export const branchFilterSchema = idSchema
  .optional()
  .meta({ description: "Default: all the caller's branches." });

export const periodQuerySchema = z.object({
  date: dateSchema.optional().meta({ description: 'Any date in the pay period. Default: today.' }),
  branchId: branchFilterSchema,
});

export const hourTotalsSchema = z.object({
  workedMinutes: z.int(),
  overtimeMinutes: z.int().meta({ description: 'Part of `workedMinutes`.' }),
  bankHolidayMinutes: z.int().meta({ description: 'Part of `workedMinutes`, regular or overtime.' }),
});

export const paySchema = z.object({
  payPence: z.int().nullable().meta({ description: 'Null when no worked minute has a rate.' }),
  unpricedMinutes: z.int().meta({ description: 'The minutes with no rate, which `payPence` leaves out.' }),
});

export const payTotalsSchema = hourTotalsSchema.extend(paySchema.shape);
