import { z } from 'zod';
import { payrollItemKindEnum } from '../../db/schema/payroll.js';
import { createDateRangeCheck, dateSchema, idSchema, instantSchema, timeSchema } from '../../lib/schemas.js';
import { hourTotalsSchema, payPeriodSchema, payTotalsSchema } from '../payRules/payRuleSchemas.js';

/** In the order that the checks are listed. */
export const CHECK_KINDS = [
  'missingRate',
  'openEntry',
  'flaggedEntry',
  'amendment',
  'pendingLeave',
  'leaveAfterRemoval',
  'pendingExpense',
  'missingEntry',
];

const pathSchema = z
  .string()
  .nullable()
  .meta({ description: "The app's link to it; null when the caller cannot open it." });

export const absenceDaysSchema = z.object({
  annualLeaveDays: z.number(),
  unpaidLeaveDays: z.number(),
  otherLeaveDays: z.number(),
  sickDays: z.int().nullable().meta({ description: 'Null without `staff.view`.' }),
});

const payrollTotalsSchema = payTotalsSchema.extend({
  ...absenceDaysSchema.shape,
  expenses: z.array(z.object({ currency: z.string(), amount: z.number() })),
});

const payLineSchema = hourTotalsSchema.extend({
  ratePence: z.int().nullable(),
  overtimeMultiplier: z.number(),
  payPence: z.int().nullable(),
  lateEntryDate: dateSchema
    .nullable()
    .meta({ description: 'Set for an entry that arrived after its period was locked.' }),
});

const recordSchema = z.object({
  id: idSchema,
  kind: z.enum(payrollItemKindEnum.enumValues),
  startDate: dateSchema,
  endDate: dateSchema,
  quantity: z.number().meta({ description: 'Days in this period, or the amount of an expense.' }),
  currency: z.string().nullable(),
  path: pathSchema,
});

const payrollMemberSchema = payrollTotalsSchema
  .extend({
    id: idSchema,
    name: z.string(),
    payrollNumber: z.string().nullable(),
    isLeaver: z.boolean(),
    homeBranchName: z.string().nullable().meta({
      description: 'For a member of several branches, the one that lists their absence and expenses.',
    }),
    lines: z.array(payLineSchema),
    records: z.array(recordSchema),
  })
  .meta({ id: 'PayrollMember' });

const lockEventSchema = z.object({
  action: z.enum(['locked', 'unlocked']),
  memberName: z.string(),
  occurredAt: instantSchema,
  date: dateSchema,
  time: timeSchema,
});

export const payrollSummarySchema = z
  .object({
    period: payPeriodSchema,
    currency: z.string(),
    branchNames: z.array(z.string()),
    members: z.array(payrollMemberSchema),
    totals: payrollTotalsSchema,
    lockHistory: z.array(lockEventSchema),
    canLock: z.boolean(),
    canUnlock: z.boolean(),
  })
  .meta({ id: 'PayrollSummary' });

export const payrollChecksSchema = z
  .object({
    totalCount: z.int(),
    items: z
      .array(
        z.object({
          id: idSchema,
          kind: z.enum(CHECK_KINDS),
          date: dateSchema,
          memberName: z.string(),
          path: pathSchema,
        }),
      )
      .meta({ description: 'The first 100.' }),
  })
  .meta({ id: 'PayrollChecks' });

export const lockBodySchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .superRefine(createDateRangeCheck('startDate', 'endDate'));
