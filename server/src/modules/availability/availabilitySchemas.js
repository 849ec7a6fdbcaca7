import { z } from 'zod';
import {
  createDateRangeCheck,
  dateSchema,
  idSchema,
  lineSchema,
  timeSchema,
  weekdaySchema,
} from '../../lib/schemas.js';
import { weekdaysSchema } from '../assignments/assignmentSchemas.js';

const isRecurringOrDated = ({ weekdays, startDate, endDate }) =>
  weekdays ? !startDate && !endDate : startDate && endDate;

export const unavailablePeriodBodySchema = z
  .object({
    weekdays: weekdaysSchema.nullable().default(null).meta({ description: 'Null for a one-off period.' }),
    startDate: dateSchema.nullable().default(null),
    endDate: dateSchema.nullable().default(null),
    startTime: timeSchema.default('00:00'),
    endTime: timeSchema
      .default('00:00')
      .meta({ description: 'A time up to `startTime` is on the next day.' }),
    note: lineSchema.default(''),
  })
  .refine(isRecurringOrDated, {
    path: ['weekdays'],
    error: 'Choose either days of the week, or a first and last day.',
  })
  .superRefine(createDateRangeCheck('startDate', 'endDate'))
  .meta({ id: 'UnavailablePeriodBody' });

export const unavailablePeriodSchema = z
  .object({
    id: idSchema,
    weekdays: z.array(weekdaySchema).nullable(),
    startDate: dateSchema.nullable(),
    endDate: dateSchema.nullable(),
    startTime: timeSchema,
    endTime: timeSchema,
    isAllDay: z.boolean(),
    note: z.string(),
  })
  .meta({ id: 'UnavailablePeriod' });

export const unavailableWindowSchema = z
  .object({
    membershipId: idSchema,
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    isAllDay: z.boolean(),
  })
  .meta({ id: 'UnavailableWindow' });
