import { z } from 'zod';
import { idSchema } from '../../lib/schemas.js';
import { hourTotalsSchema, payPeriodSchema, paySchema } from '../payRules/payRuleSchemas.js';
import { shiftSchema } from '../shifts/shiftSchemas.js';
import { timeEntrySummarySchema } from '../timeEntries/timeEntrySchemas.js';

const unresolvedCountsSchema = z.object({
  openEntry: z.int(),
  flaggedEntry: z.int(),
  amendment: z.int(),
  missingEntry: z.int(),
});

const timesheetEntrySchema = timeEntrySummarySchema.extend({
  dailyOvertimeMinutes: z.int(),
  weeklyOvertimeMinutes: z.int(),
  isPaidLater: z.boolean().meta({ description: 'True when it arrived after this period was locked.' }),
});

export const timesheetSchema = hourTotalsSchema
  .extend({
    member: z.object({ id: idSchema, name: z.string() }),
    period: payPeriodSchema,
    currency: z.string(),
    pay: paySchema
      .nullable()
      .meta({ description: "Null for another member's timesheet without `reports.view`." }),
    entries: z.array(timesheetEntrySchema),
    lateEntries: z
      .array(timesheetEntrySchema)
      .meta({ description: 'From earlier, locked periods, and paid in this one.' }),
    unresolvedCounts: unresolvedCountsSchema,
    unworkedShifts: z
      .array(shiftSchema.pick({ id: true, date: true, startTime: true, endTime: true }))
      .meta({ description: 'Finished published shifts that have no entry and no absence.' }),
    canAddEntry: z.boolean(),
    canRequestEntry: z.boolean(),
  })
  .meta({ id: 'Timesheet' });

export const teamTimesheetsSchema = hourTotalsSchema
  .extend({
    period: payPeriodSchema,
    members: z.array(
      hourTotalsSchema.extend({
        id: idSchema,
        name: z.string(),
        isLeaver: z.boolean(),
        unapprovedCount: z.int().meta({ description: 'Closed entries with no flag.' }),
        unresolvedCounts: unresolvedCountsSchema,
      }),
    ),
    approvableEntryIds: z
      .array(idSchema)
      .meta({ description: 'Up to 1,000 closed entries with no flag that the caller can approve.' }),
  })
  .meta({ id: 'TeamTimesheets' });
