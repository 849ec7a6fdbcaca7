import { z } from 'zod';

export const feedParamsSchema = z.object({
  token: z.base64url("That calendar link isn't complete.").max(64),
});

export const calendarFeedSchema = z
  .object({
    path: z
      .string()
      .nullable()
      .meta({ description: 'Relative to the API address. Null when there is no feed.' }),
  })
  .meta({ id: 'CalendarFeed' });
