import { z } from 'zod';
import { emailSchema, nameSchema } from '../../lib/schemas.js';
import { profileSchema } from '../profile/profileSchemas.js';

const passwordTextSchema = z.string('Enter a password.').max(200, 'Use 200 characters or fewer.');

export const passwordSchema = passwordTextSchema.min(1, 'Enter your password.');
export const newPasswordSchema = passwordTextSchema.min(8, 'Use at least 8 characters.');

export const signUpBodySchema = z
  .object({ name: nameSchema, email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpBody' });

export const signInBodySchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'SignInBody' });

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });

export const signInResultSchema = tokensSchema
  .extend({ profile: profileSchema })
  .meta({ id: 'SignInResult' });
