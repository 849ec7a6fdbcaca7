import { z } from 'zod';
import { devicePlatformEnum, notificationKindEnum } from '../../db/schema/notifications.js';
import { dateSchema, idSchema, instantSchema, timeSchema } from '../../lib/schemas.js';

const kindSchema = z.enum(notificationKindEnum.enumValues);

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    title: z.string(),
    body: z.string(),
    path: z.string().meta({ description: "The app's deep link to the item." }),
    createdAt: instantSchema,
    date: dateSchema,
    time: timeSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'Notification' });

const preferenceFields = {
  mutedKinds: z
    .array(kindSchema)
    .max(notificationKindEnum.enumValues.length)
    .meta({ description: 'These kinds reach the inbox without a push.' }),
  reminderMinutes: z
    .int()
    .min(5)
    .max(24 * 60)
    .nullable()
    .meta({ description: 'Minutes before the start of a shift. Null for no reminder.' }),
};

export const preferencesBodySchema = z.object(preferenceFields).meta({ id: 'NotificationPreferencesBody' });

export const preferencesSchema = z.object(preferenceFields).meta({ id: 'NotificationPreferences' });

export const deviceBodySchema = z
  .object({
    pushToken: z
      .string()
      .max(1024)
      .regex(/^[!-~]+$/, 'pushToken must be printable ASCII.'),
    platform: z.enum(devicePlatformEnum.enumValues),
  })
  .meta({ id: 'DeviceBody' });

export const shiftReminderSchema = z
  .object({ remindAt: instantSchema, title: z.string(), body: z.string(), path: z.string() })
  .meta({ id: 'ShiftReminder' });
