import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { authSessions, refreshTokens } from '../../db/schema/auth.js';
import { memberships } from '../../db/schema/memberships.js';
import { runTransaction } from '../../db/transaction.js';
import { generateToken, hashToken } from '../../lib/secretTokens.js';
import { addMinutes } from '../../lib/timeZones.js';
import { disconnectAuthSessions } from '../liveUpdates/broadcasts.js';
import { signAccessToken } from './accessTokens.js';
import { createUnauthenticatedError } from './resolveAuthSession.js';

const IDLE_TIMEOUT_MINUTES = 90 * 24 * 60;

const calculateExpiry = (context) => addMinutes(context.getCurrentTime(), IDLE_TIMEOUT_MINUTES);

/** The `where` condition for the auth session that `refreshToken` belongs to. */
function ownsRefreshToken({ db }, refreshToken) {
  const tokenSessionId = db
    .select({ id: refreshTokens.authSessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
  return inArray(authSessions.id, tokenSessionId);
}

async function issueTokens(tx, authSessionId, predecessorHash) {
  const refreshToken = generateToken();
  await tx.db
    .insert(refreshTokens)
    .values({ tokenHash: hashToken(refreshToken), authSessionId, predecessorHash });
  return { accessToken: await signAccessToken(tx, authSessionId), refreshToken };
}

async function findLastSelectedMembershipId(context, userId) {
  const [membership] = await context.db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'removed')))
    .orderBy(sql`${memberships.selectedAt} desc nulls last`)
    .limit(1);
  return membership?.id ?? null;
}

export function createAuthSession(context, userId) {
  return runTransaction(context, async (tx) => {
    const membershipId = await findLastSelectedMembershipId(tx, userId);
    const [authSession] = await tx.db
      .insert(authSessions)
      .values({ userId, membershipId, expiresAt: calculateExpiry(tx) })
      .returning();
    return { authSession, tokens: await issueTokens(tx, authSession.id, null) };
  });
}

/**
 * Exchanges `refreshToken` for new tokens. It stays valid until one of its successors is used, so a lost
 * response does not sign the user out.
 */
export function rotateTokens(context, refreshToken) {
  return runTransaction(context, async (tx) => {
    const tokenHash = hashToken(refreshToken);
    const [authSession] = await tx.db
      .select()
      .from(authSessions)
      .where(ownsRefreshToken(tx, refreshToken))
      .for('no key update');
    // A concurrent rotation can revoke the token while this one waits for the row lock.
    const isRevoked = (await tx.db.$count(refreshTokens, eq(refreshTokens.tokenHash, tokenHash))) === 0;
    if (!authSession || isRevoked || authSession.expiresAt <= tx.getCurrentTime())
      throw createUnauthenticatedError();

    await tx.db
      .update(authSessions)
      .set({ expiresAt: calculateExpiry(tx) })
      .where(eq(authSessions.id, authSession.id));
    await tx.db
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.authSessionId, authSession.id),
          ne(refreshTokens.tokenHash, tokenHash),
          sql`${refreshTokens.predecessorHash} is distinct from ${tokenHash}`,
        ),
      );
    return issueTokens(tx, authSession.id, tokenHash);
  });
}

/** Deletes the auth sessions that match the SQL `condition`, with their tokens, and disconnects their sockets. */
export async function revokeAuthSessions(context, condition) {
  const revokedSessions = await context.db
    .delete(authSessions)
    .where(condition)
    .returning({ id: authSessions.id });
  disconnectAuthSessions(
    context,
    revokedSessions.map(({ id }) => id),
  );
}

export function revokeAuthSessionByToken(context, refreshToken) {
  return revokeAuthSessions(context, ownsRefreshToken(context, refreshToken));
}

/** Makes `membershipId`, which must belong to the session's user, the membership that requests act as. */
export async function setActiveMembership(tx, authSession, membershipId) {
  await tx.db
    .update(memberships)
    .set({ selectedAt: tx.getCurrentTime() })
    .where(eq(memberships.id, membershipId));
  await tx.db.update(authSessions).set({ membershipId }).where(eq(authSessions.id, authSession.id));
  disconnectAuthSessions(tx, [authSession.id]);
  return { ...authSession, membershipId };
}
