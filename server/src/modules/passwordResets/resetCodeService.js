// Issues reset codes, and checks that an Owner's code is still permitted.
import { eq, getTableColumns } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { roles } from '../../db/schema/organisations.js';
import { resetCodes } from '../../db/schema/passwordResets.js';
import { users } from '../../db/schema/users.js';
import { createConflictError, createForbiddenError } from '../../lib/errors.js';
import { generateCode } from '../../lib/secretTokens.js';
import { addMinutes, toLocalDateTime } from '../../lib/timeZones.js';
import { hashPassword } from '../auth/passwords.js';
import { getMember } from '../members/memberLookup.js';
import { findResetRefusal } from './resetRules.js';

const RESET_CODE_LIFETIME_MINUTES = 60;

function selectMemberships(context, condition) {
  return context.db
    .select({ ...getTableColumns(memberships), rolePreset: roles.preset })
    .from(memberships)
    .innerJoin(roles, eq(roles.id, memberships.roleId))
    .where(condition);
}

async function findOwnerResetRefusal(context, orgId, userId) {
  return findResetRefusal(await selectMemberships(context, eq(memberships.userId, userId)), orgId);
}

/** Replaces the user's earlier code. */
async function storeResetCode(context, userId, issuerId) {
  const code = generateCode();
  const expiresAt = addMinutes(context.getCurrentTime(), RESET_CODE_LIFETIME_MINUTES);
  const values = { userId, issuerId, expiresAt, codeHash: await hashPassword(code) };
  await context.db
    .insert(resetCodes)
    .values(values)
    .onConflictDoUpdate({ target: resetCodes.userId, set: values });
  return { code, expiresAt };
}

export async function issueMemberResetCode(context, actor, membershipId) {
  const member = await getMember(context, actor, membershipId);
  if (!actor.isOwner) throw createForbiddenError('Only an Owner can reset a password.');
  const refusal = await findOwnerResetRefusal(context, actor.orgId, member.userId);
  if (refusal) throw createConflictError('reset_not_allowed', refusal);

  const [{ email }] = await context.db.select().from(users).where(eq(users.id, member.userId));
  const { code, expiresAt } = await storeResetCode(context, member.userId, actor.membershipId);
  return { code, email, expiresAt, localExpiry: toLocalDateTime(expiresAt, actor.organisation.timezone) };
}

/** Issues a code for any account, without conditions. Returns null when `email` has no account. */
export async function issueOperatorResetCode(context, email) {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  return user ? storeResetCode(context, user.id, null) : null;
}

/** Whether the issuer of `resetCode` could still issue it now. */
export async function isResetStillPermitted(context, { userId, issuerId }) {
  if (issuerId === null) return true;
  const [issuer] = await selectMemberships(context, eq(memberships.id, issuerId));
  if (issuer.status !== 'active' || issuer.rolePreset !== 'owner') return false;
  return (await findOwnerResetRefusal(context, issuer.orgId, userId)) === null;
}
