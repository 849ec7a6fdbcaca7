import { z } from 'zod';
import { dateSchema, idSchema, timeSchema } from '../../lib/schemas.js';
import { shiftSchema } from '../shifts/shiftSchemas.js';

const colleaguesSchema = z.array(
  z.object({
    shiftId: idSchema,
    name: z.string(),
    label: z.string(),
    startTime: timeSchema,
    endTime: timeSchema,
  }),
);

const publishedShiftShape = {
  ...shiftSchema.shape,
  branchId: idSchema,
  branchName: z.string(),
  previousTimes: z.object({ date: dateSchema, startTime: timeSchema, endTime: timeSchema }).nullable(),
};

export const shiftDetailSchema = z
  .object({ ...publishedShiftShape, memberName: z.string().nullable(), colleagues: colleaguesSchema })
  .meta({ id: 'ShiftDetail' });

const ownShiftSchema = z
  .object({
    ...publishedShiftShape,
    colleagues: colleaguesSchema
      .nullable()
      .meta({ description: 'Null once the shift has ended, and after the next seven days.' }),
    workedMinutes: z.int().nullable(),
    isAway: z.boolean(),
  })
  .meta({ id: 'OwnShift' });

export const myWeekSchema = z
  .object({
    shifts: z.array(ownShiftSchema).meta({ description: 'From last Sunday, for six weeks, in time order.' }),
    remainingLeaveDays: z.number().nullable(),
    tasksDueToday: z.array(
      z.object({ id: idSchema, title: z.string(), deadlineTime: timeSchema, isOverdue: z.boolean() }),
    ),
    announcements: z.object({
      unreadCount: z.int(),
      latest: z.object({ id: idSchema, authorName: z.string(), body: z.string() }).nullable(),
    }),
    setupProgress: z
      .object({ hasStaff: z.boolean(), hasCover: z.boolean(), hasPublishedWeek: z.boolean() })
      .nullable(),
  })
  .meta({ id: 'MyWeek' });
