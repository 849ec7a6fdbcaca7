import { z } from 'zod';
import { weekdaySchema } from '../../lib/schemas.js';

export const assignmentIssueSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'AssignmentIssue' });

/** The weekdays of a recurring window, parsed to ascending order without duplicates. */
export const weekdaysSchema = z
  .array(weekdaySchema)
  .min(1, 'Choose at least one day.')
  .max(7)
  .overwrite((weekdays) => [...new Set(weekdays)].sort());
