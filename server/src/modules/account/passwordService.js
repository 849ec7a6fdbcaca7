import { and, eq, ne } from 'drizzle-orm';
import { authSessions } from '../../db/schema/auth.js';
import { resetCodes } from '../../db/schema/passwordResets.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { limitFailedAttempts } from '../../lib/attemptLimits.js';
import { createValidationError } from '../../lib/errors.js';
import { revokeAuthSessions } from '../auth/authSessionService.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';

/** A wrong password is a field error, because the app answers a 401 by refreshing its tokens. */
export function requireCurrentPassword(context, { userId }, currentPassword, address) {
  return limitFailedAttempts(context, { action: 'confirm-password', account: userId, address }, async () => {
    const [user] = await context.db.select().from(users).where(eq(users.id, userId));
    if (!user || !(await verifyPassword(user.passwordHash, currentPassword))) {
      throw createValidationError({ currentPassword: "That password isn't right." });
    }
  });
}

/** Stores `passwordHash`, and revokes the user's reset code and every session except `retainedSessionId`. */
export async function replacePassword(tx, userId, passwordHash, retainedSessionId) {
  await tx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await tx.db.delete(resetCodes).where(eq(resetCodes.userId, userId));
  await revokeAuthSessions(
    tx,
    and(eq(authSessions.userId, userId), retainedSessionId && ne(authSessions.id, retainedSessionId)),
  );
}

export async function changePassword(context, authSession, { currentPassword, newPassword }, address) {
  await requireCurrentPassword(context, authSession, currentPassword, address);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, (tx) =>
    replacePassword(tx, authSession.userId, passwordHash, authSession.id),
  );
}
