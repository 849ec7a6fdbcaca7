import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from '../../lib/schemas.js';
import { newPasswordSchema, passwordSchema } from '../auth/authSchemas.js';
import { phoneSchema } from '../members/memberSchemas.js';

export const accountBodySchema = z
  .object({
    name: nameSchema,
    email: emailSchema,
    phone: phoneSchema,
    currentPassword: passwordSchema.optional().meta({ description: 'Required when `email` changes.' }),
  })
  .meta({ id: 'AccountBody' });

export const passwordChangeBodySchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChangeBody' });

export const accountDeletionBodySchema = z
  .object({ currentPassword: passwordSchema })
  .meta({ id: 'AccountDeletionBody' });

export const activeMembershipBodySchema = z.object({ membershipId: idSchema });
