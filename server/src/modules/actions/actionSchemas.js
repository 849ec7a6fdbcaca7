import { z } from 'zod';
import { dateSchema } from '../../lib/schemas.js';
import { ACTION_KINDS, URGENCY_LEVELS } from './actionOrder.js';

export const actionItemSchema = z
  .object({
    kind: z.enum(ACTION_KINDS),
    id: z.string().meta({ description: 'Unique within the kind. For a request or entry, its id.' }),
    urgency: z.enum(URGENCY_LEVELS),
    title: z.string(),
    detail: z.string(),
    memberName: z.string().nullable(),
    date: dateSchema,
    path: z.string().meta({ description: "The app's deep link to the item." }),
    canApprove: z.boolean().meta({ description: 'Whether it can be approved without opening it.' }),
    days: z.number().optional().meta({ description: 'Leave only.' }),
    summary: z.string().optional().meta({ description: 'Leave only: the effect of approving.' }),
  })
  .meta({ id: 'ActionItem' });
