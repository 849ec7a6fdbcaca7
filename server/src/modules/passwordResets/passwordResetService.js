import { and, eq, gt } from 'drizzle-orm';
import { resetCodes } from '../../db/schema/passwordResets.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { limitFailedAttempts } from '../../lib/attemptLimits.js';
import { ApiError } from '../../lib/errors.js';
import { replacePassword } from '../account/passwordService.js';
import { lockUser } from '../account/userMemberships.js';
import { createSignInResult } from '../auth/authService.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { isResetStillPermitted } from './resetCodeService.js';

// One error covers every cause, so that it does not reveal whether the email has an account.
function createUnknownCodeError() {
  const message = 'Code not recognised. Check your email address too, or ask for a new code.';
  return new ApiError(404, 'code_not_recognised', message, { code: message });
}

async function verifyResetCode(context, email, code) {
  const [row] = await context.db
    .select({ resetCode: resetCodes })
    .from(resetCodes)
    .innerJoin(users, eq(users.id, resetCodes.userId))
    .where(and(eq(users.email, email), gt(resetCodes.expiresAt, context.getCurrentTime())));
  if (!row || !(await verifyPassword(row.resetCode.codeHash, code))) throw createUnknownCodeError();
  return row.resetCode;
}

async function redeemResetCode(context, { email, code, password }) {
  const resetCode = await verifyResetCode(context, email, code);
  const { userId, codeHash } = resetCode;
  const passwordHash = await hashPassword(password);

  return runTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    // A concurrent request can use or replace the code while this one waits for the lock.
    const isUnused =
      (await tx.db.$count(
        resetCodes,
        and(eq(resetCodes.userId, userId), eq(resetCodes.codeHash, codeHash)),
      )) > 0;
    if (!isUnused || !(await isResetStillPermitted(tx, resetCode))) throw createUnknownCodeError();

    await replacePassword(tx, userId, passwordHash);
    return createSignInResult(tx, userId);
  });
}

/** Sets a new password with a reset code, signs every device out, and signs this one in. */
export function resetPassword(context, values, address) {
  return limitFailedAttempts(context, { action: 'reset-password', account: values.email, address }, () =>
    redeemResetCode(context, values),
  );
}
