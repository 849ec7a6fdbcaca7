import { lte } from 'drizzle-orm';
import { authSessions, rateLimits } from '../../db/schema/auth.js';
import { resetCodes } from '../../db/schema/passwordResets.js';
import { revokeAuthSessions } from './authSessionService.js';

/** Deletes the expired auth sessions with their refresh tokens, reset codes and failed attempt counters. */
export async function deleteExpiredCredentials(context) {
  const currentTime = context.getCurrentTime();
  await revokeAuthSessions(context, lte(authSessions.expiresAt, currentTime));
  await context.db.delete(resetCodes).where(lte(resetCodes.expiresAt, currentTime));
  await context.db.delete(rateLimits).where(lte(rateLimits.expire, currentTime.getTime()));
}
