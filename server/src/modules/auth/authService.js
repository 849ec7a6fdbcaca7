import { eq } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/constraints.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { limitFailedAttempts } from '../../lib/attemptLimits.js';
import { ApiError, createConflictError } from '../../lib/errors.js';
import { generateToken } from '../../lib/secretTokens.js';
import { getProfile } from '../profile/profileService.js';
import { createAuthSession } from './authSessionService.js';
import { hashPassword, verifyPassword } from './passwords.js';

// Verified for an unknown email, so that the response time does not reveal whether an account exists.
const UNKNOWN_USER_HASH = await hashPassword(generateToken());

function createEmailTakenError() {
  const message = 'That email already has an account. Sign in instead.';
  return createConflictError('email_taken', message, { email: message });
}

export async function createSignInResult(context, userId) {
  const { authSession, tokens } = await createAuthSession(context, userId);
  return { ...tokens, profile: await getProfile(context, authSession) };
}

async function verifyCredentials(context, { email, password }) {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? UNKNOWN_USER_HASH, password);
  if (!user || !isPasswordCorrect)
    throw new ApiError(401, 'invalid_credentials', "That email or password isn't right.");
  return user;
}

export async function signUpUser(context, { name, email, password }) {
  const passwordHash = await hashPassword(password);
  return runTransaction(context, async (tx) => {
    const [user] = await mapConstraintErrors(
      tx.db.insert(users).values({ name, email, passwordHash, createdAt: tx.getCurrentTime() }).returning(),
      { users_email_unique: createEmailTakenError },
    );
    return createSignInResult(tx, user.id);
  });
}

export async function signInUser(context, credentials, address) {
  const user = await limitFailedAttempts(
    context,
    { action: 'sign-in', account: credentials.email, address },
    () => verifyCredentials(context, credentials),
  );
  return createSignInResult(context, user.id);
}
