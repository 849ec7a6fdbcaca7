import { z } from 'zod';
import { createDateRangeCheck, dateSchema, idSchema } from '../../lib/schemas.js';
import { exportFormatSchema } from '../exports/sendExport.js';
import { absenceDaysSchema } from '../payroll/payrollSchemas.js';
import { branchFilterSchema, paySchema, payTotalsSchema } from '../payRules/payRuleSchemas.js';

export const reportQuerySchema = z
  .object({ fromDate: dateSchema, toDate: dateSchema, branchId: branchFilterSchema })
  .superRefine(createDateRangeCheck('fromDate', 'toDate'));

export const reportExportQuerySchema = reportQuerySchema.safeExtend({ format: exportFormatSchema });

const reportFiguresSchema = payTotalsSchema.extend({
  plannedMinutes: z.int().meta({ description: 'From the assigned, published shifts that have finished.' }),
  ...absenceDaysSchema.shape,
});

const namedFiguresSchema = reportFiguresSchema
  .extend({ id: idSchema, name: z.string() })
  .meta({ id: 'ReportRow' });

export const hoursReportSchema = z
  .object({
    fromDate: dateSchema,
    toDate: dateSchema,
    currency: z.string(),
    totals: reportFiguresSchema,
    weeks: z
      .array(reportFiguresSchema.extend({ weekStart: dateSchema }))
      .meta({ description: 'Each week counts only its days within the range.' }),
    branches: z.array(namedFiguresSchema),
    members: z.array(namedFiguresSchema),
  })
  .meta({ id: 'HoursReport' });

export const plannedCostSchema = paySchema
  .extend({ currency: z.string(), plannedMinutes: z.int() })
  .meta({ id: 'PlannedCost' });

export const memberStatisticsSchema = z
  .object({
    fromDate: dateSchema,
    toDate: dateSchema,
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    sickDays: z.int(),
    sicknessEpisodeCount: z.int(),
    lateCount: z.int(),
    lateMinutes: z.int(),
  })
  .meta({ id: 'MemberStatistics' });
