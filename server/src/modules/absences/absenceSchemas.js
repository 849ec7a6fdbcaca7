import { z } from 'zod';
import { dateSchema, idSchema, timeSchema } from '../../lib/schemas.js';

export const bankHolidaySchema = z
  .object({ date: dateSchema, title: z.string() })
  .meta({ id: 'BankHoliday' });

export const memberShiftSchema = z.object({
  id: idSchema,
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  label: z.string(),
  branchName: z.string(),
});

export const calendarQuerySchema = z.object({
  branchId: idSchema.optional(),
  date: dateSchema.meta({ description: 'Any date in the month.' }),
});

export const calendarDaySchema = z
  .object({
    date: dateSchema,
    bankHoliday: z.string().nullable(),
    absences: z.array(
      z.object({
        membershipId: idSchema,
        name: z.string(),
        kind: z.enum(['leave', 'pending', 'sickness', 'away']),
        part: z.enum(['day', 'morning', 'afternoon']),
      }),
    ),
  })
  .meta({ id: 'AbsenceCalendarDay' });
