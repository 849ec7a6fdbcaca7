import { z } from 'zod';
import { createTypedNumberSchema, dateSchema, idSchema, weekdaySchema } from '../../lib/schemas.js';

export const contractBodySchema = z
  .object({
    startDate: dateSchema,
    hoursPerWeek: createTypedNumberSchema({ min: 0, max: 168 }),
    annualLeaveDays: createTypedNumberSchema({ min: 0, max: 366 }),
    hourlyRate: createTypedNumberSchema({ min: 0, max: 1000 })
      .nullish()
      .meta({ description: 'Needs `reports.view`. When omitted, the rate is kept or carried forward.' }),
    workingWeekdays: z
      .array(weekdaySchema)
      .min(1, 'Choose at least one day.')
      .max(7)
      .transform((weekdays) => [...new Set(weekdays)].sort())
      .prefault([1, 2, 3, 4, 5]),
    worksBankHolidays: z.boolean().default(false),
  })
  .meta({ id: 'ContractBody' });

const contractSchema = z
  .object({
    id: idSchema,
    startDate: dateSchema,
    status: z.enum(['past', 'current', 'future']),
    hoursPerWeek: z.number(),
    annualLeaveDays: z.number(),
    hourlyRate: z
      .number()
      .nullish()
      .meta({ description: "Omitted without `reports.view`, except on one's own contract." }),
    workingWeekdays: z.array(weekdaySchema),
    worksBankHolidays: z.boolean(),
  })
  .meta({ id: 'Contract' });

export const contractHistorySchema = z
  .object({
    versions: z.array(contractSchema).meta({ description: 'Latest start date first.' }),
    canEdit: z.boolean(),
    canEditRate: z.boolean(),
  })
  .meta({ id: 'ContractHistory' });
