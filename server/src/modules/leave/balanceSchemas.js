import { z } from 'zod';
import {
  createTypedNumberSchema,
  dateSchema,
  idSchema,
  lineSchema,
  weekdaySchema,
} from '../../lib/schemas.js';

const yearDateSchema = dateSchema.meta({ description: 'Any date in the leave year.' });

export const leaveYearQuerySchema = z.object({ date: yearDateSchema.optional() });

export const teamBalancesQuerySchema = leaveYearQuerySchema.extend({ branchId: idSchema.optional() });

export const adjustmentBodySchema = z
  .object({
    date: yearDateSchema,
    days: createTypedNumberSchema({ min: -366, max: 366 }).refine(
      (days) => days !== 0,
      'Enter a number other than 0.',
    ),
    reason: lineSchema.min(1, 'Give a reason.'),
  })
  .meta({ id: 'LeaveAdjustmentBody' });

const leaveYearSchema = z.object({ startDate: dateSchema, endDate: dateSchema }).meta({ id: 'LeaveYear' });

const balanceFields = {
  membershipId: idSchema,
  memberName: z.string(),
  leaveYear: leaveYearSchema,
  contractDays: z.number().nullable().meta({ description: 'Null when the member has no contract.' }),
  allowanceDays: z.number().nullable().meta({ description: '`contractDays` plus adjustments.' }),
  approvedDays: z.number(),
  pendingDays: z.number(),
  remainingDays: z.number().nullable(),
};

export const leaveBalanceSchema = z
  .object({
    ...balanceFields,
    canManage: z.boolean().meta({ description: 'The caller can record leave and adjust the allowance.' }),
    workingWeekdays: z.array(weekdaySchema),
    worksBankHolidays: z.boolean(),
    adjustments: z.array(
      z.object({ id: idSchema, days: z.number(), reason: z.string(), authorName: z.string() }),
    ),
    suggestedAdjustment: z
      .object({ startDate: dateSchema, allowanceDays: z.number(), days: z.number(), reason: z.string() })
      .nullable()
      .meta({ description: 'The part-year figure of a member whose first contract starts during the year.' }),
    leaveYears: z.array(leaveYearSchema).meta({ description: 'The years to offer, latest first.' }),
  })
  .meta({ id: 'LeaveBalance' });

export const teamBalancesSchema = z
  .object({ leaveYear: leaveYearSchema, balances: z.array(z.object(balanceFields)) })
  .meta({ id: 'TeamLeaveBalances' });
