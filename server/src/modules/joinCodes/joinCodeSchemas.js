import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema, timeSchema } from '../../lib/schemas.js';
import { normalizeCode } from '../../lib/secretTokens.js';

const LIFETIME_MESSAGE = 'Choose from 1 to 365 days.';

export const typedCodeSchema = createTextSchema(40).overwrite(normalizeCode).min(1, 'Enter the code.');

export const joinBodySchema = z.object({ code: typedCodeSchema }).meta({ id: 'JoinBody' });

export const joinCodeBodySchema = z
  .object({
    branchId: idSchema,
    roleId: idSchema,
    autoApprove: z.boolean(),
    lifetimeDays: z
      .int(LIFETIME_MESSAGE)
      .min(1, LIFETIME_MESSAGE)
      .max(365, LIFETIME_MESSAGE)
      .nullable()
      .meta({ description: 'Null for a code that never expires.' }),
  })
  .meta({ id: 'JoinCodeBody' });

export const joinCodeSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    status: z.enum(['active', 'expired', 'suspended']),
    branchName: z.string().nullable().meta({ description: 'Null for a personal code.' }),
    roleName: z.string(),
    autoApprove: z.boolean(),
    expiresAt: instantSchema.nullable(),
    localExpiry: z.object({ date: dateSchema, time: timeSchema }).nullable(),
  })
  .meta({ id: 'JoinCode' });
