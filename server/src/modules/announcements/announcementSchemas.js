import { z } from 'zod';
import { createPageSchema, cursorSchema } from '../../db/pagination.js';
import { createTextSchema, dateSchema, idSchema, instantSchema, timeSchema } from '../../lib/schemas.js';

export const announcementQuerySchema = z.object({ cursor: cursorSchema });

export const announcementBodySchema = z
  .object({
    branchId: idSchema.nullable().meta({ description: 'Null for the whole organisation.' }),
    body: createTextSchema(5000).min(1, 'Write your message.'),
  })
  .meta({ id: 'AnnouncementBody' });

export const announcementIdsBodySchema = z.object({ ids: z.array(idSchema).max(100) });

export const announcementSchema = z
  .object({
    id: idSchema,
    body: z.string(),
    authorName: z.string(),
    branchName: z.string().nullable(),
    createdAt: instantSchema,
    date: dateSchema,
    time: timeSchema,
    isUnread: z.boolean(),
    receiptCounts: z
      .object({ readCount: z.int(), recipientCount: z.int() })
      .nullable()
      .meta({ description: "The recipients at the caller's branches. Null without `rota.edit`." }),
    canDelete: z.boolean(),
  })
  .meta({ id: 'Announcement' });

export const announcementPageSchema = createPageSchema(announcementSchema).meta({ id: 'AnnouncementPage' });

export const readReceiptSchema = z
  .object({
    membershipId: idSchema,
    name: z.string(),
    readAt: instantSchema.nullable(),
    date: dateSchema.nullable(),
    time: timeSchema.nullable(),
  })
  .meta({ id: 'ReadReceipt' });
