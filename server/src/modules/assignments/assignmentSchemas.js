import { z } from 'zod';

export const assignmentIssueSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'AssignmentIssue' });
