import { and, eq } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { authSessions } from '../../db/schema/auth.js';
import { joinCodes } from '../../db/schema/joinCodes.js';
import { memberships } from '../../db/schema/memberships.js';
import { runTransaction } from '../../db/transaction.js';
import { limitFailedAttempts } from '../../lib/attemptLimits.js';
import { ApiError, createConflictError } from '../../lib/errors.js';
import { insertUserMembership, lockUser, switchSessionMembership } from '../account/userMemberships.js';
import { broadcastToOrganisation } from '../liveUpdates/broadcasts.js';
import { listPermissionHolderIds } from '../members/memberLookup.js';
import { applyRemoval } from '../members/removalService.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { findActiveJoinCode } from './joinCodeLookup.js';

async function getActiveJoinCode(tx, code) {
  const joinCode = await findActiveJoinCode(tx, eq(joinCodes.code, code));
  if (joinCode) return joinCode;
  const message = 'Code not recognised';
  throw new ApiError(404, 'code_not_recognised', message, { code: message });
}

async function updateMembership(tx, membershipId, values) {
  const [member] = await tx.db
    .update(memberships)
    .set(values)
    .where(eq(memberships.id, membershipId))
    .returning();
  return member;
}

const createAlreadyMemberError = () =>
  createConflictError('already_member', "You've already joined this organisation.");

/**
 * Detaches the user from a membership that was never admitted, and so has no history. This happens when
 * someone who is already on the rota has entered a shared code before receiving their personal one.
 */
async function discardJoinRequest(tx, membership) {
  if (membership.status === 'active') throw createAlreadyMemberError();
  if (membership.removedAt) {
    throw createConflictError(
      'membership_exists',
      'This account has been in the team before. Ask a manager to reinstate you, or use this code with a new account.',
    );
  }
  await applyRemoval(tx, membership);
  await updateMembership(tx, membership.id, { userId: null, email: null, phone: null });
  await tx.db
    .update(authSessions)
    .set({ membershipId: null })
    .where(and(eq(authSessions.userId, membership.userId), eq(authSessions.membershipId, membership.id)));
}

async function redeemPersonalCode(tx, user, { id, code, membershipId }, existingMembership) {
  if (existingMembership) await discardJoinRequest(tx, existingMembership);
  await lockMemberships(tx, [membershipId]);
  // A concurrent request can use the code or change the member while this one waits for the lock.
  await getActiveJoinCode(tx, code);
  await tx.db.delete(joinCodes).where(eq(joinCodes.id, id));
  return updateMembership(tx, membershipId, {
    userId: user.id,
    email: user.email,
    linkedAt: tx.getCurrentTime(),
  });
}

function redeemSharedCode(tx, user, { orgId, roleId, branchId, autoApprove }, existingMembership) {
  const access = { roleId, branchIds: [branchId] };
  if (!existingMembership) {
    return insertUserMembership(tx, user, { ...access, orgId, status: autoApprove ? 'active' : 'pending' });
  }
  if (existingMembership.status !== 'removed') throw createAlreadyMemberError();
  return updateMembership(tx, existingMembership.id, {
    ...access,
    status: 'pending',
    email: user.email,
    formerBranchIds: existingMembership.branchIds,
  });
}

function buildJoinMessage(member, { branch, role }) {
  return {
    kind: 'team',
    title: member.status === 'pending' ? `${member.name} wants to join` : `${member.name} has joined`,
    body: branch ? `${role.name} at ${branch.name}.` : 'They can now see their shifts on their phone.',
    path: `/members/${member.id}`,
  };
}

/** Notifies the managers who can admit and remove `member`, which needs both flags. */
async function notifyManagers(tx, member, joinCode) {
  const listHolderIds = (permission) =>
    listPermissionHolderIds(
      tx,
      { orgId: member.orgId, membershipId: member.id },
      permission,
      member.branchIds,
    );
  const viewerIds = await listHolderIds('staff.view');
  const editorIds = await listHolderIds('rota.edit');
  const recipientIds = viewerIds.filter((id) => editorIds.includes(id));

  const message = buildJoinMessage(member, joinCode);
  await notifyMembers(
    tx,
    recipientIds.map((membershipId) => ({ ...message, membershipId })),
  );
}

function redeemJoinCode(context, authSession, code) {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, authSession.userId);
    const joinCode = await getActiveJoinCode(tx, code);
    const [existingMembership] = await tx.db
      .select()
      .from(memberships)
      .where(and(eq(memberships.userId, user.id), eq(memberships.orgId, joinCode.orgId)))
      .for('no key update');

    const redeemCode = joinCode.membershipId ? redeemPersonalCode : redeemSharedCode;
    const member = await redeemCode(tx, user, joinCode, existingMembership);
    await notifyManagers(tx, member, joinCode);
    broadcastToOrganisation(tx, member.orgId, ['members']);
    return switchSessionMembership(tx, authSession, member.id);
  });
}

/** Adds the user to the organisation of `code`, switches to it, and returns the new profile. */
export function joinOrganisation(context, authSession, code, address) {
  return limitFailedAttempts(context, { action: 'join', account: authSession.userId, address }, () =>
    redeemJoinCode(context, authSession, code),
  );
}
