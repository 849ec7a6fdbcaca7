import { z } from 'zod';
import { dateSchema, emailSchema, instantSchema, timeSchema } from '../../lib/schemas.js';
import { newPasswordSchema } from '../auth/authSchemas.js';
import { typedCodeSchema } from '../joinCodes/joinCodeSchemas.js';

export const resetPasswordBodySchema = z
  .object({ email: emailSchema, code: typedCodeSchema, password: newPasswordSchema })
  .meta({ id: 'ResetPasswordBody' });

export const resetCodeSchema = z
  .object({
    code: z.string(),
    email: z.string().meta({ description: 'The address to enter with the code.' }),
    expiresAt: instantSchema,
    localExpiry: z.object({ date: dateSchema, time: timeSchema }),
  })
  .meta({ id: 'ResetCode' });
