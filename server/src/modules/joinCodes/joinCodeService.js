import { and, eq, inArray, isNull } from 'drizzle-orm';
import { lockMemberships } from '../../db/locks.js';
import { isAfterCursor, selectPage } from '../../db/pagination.js';
import { joinCodes } from '../../db/schema/joinCodes.js';
import { runTransaction } from '../../db/transaction.js';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { generateCode } from '../../lib/secretTokens.js';
import { addMinutes, toLocalDateTime } from '../../lib/timeZones.js';
import { broadcastToManagers } from '../liveUpdates/broadcasts.js';
import { canIssuePersonalCode, isLinkable, requireManageableMember } from '../members/memberAccess.js';
import { requireAssignableBranches } from '../members/memberBranches.js';
import { getMemberWithRole } from '../members/memberLookup.js';
import { getRole } from '../roles/roleLookup.js';
import { requireGrantableRole } from '../roles/roleRules.js';
import { listRoles } from '../roles/roleService.js';
import { findActiveJoinCode, selectJoinCodes } from './joinCodeLookup.js';
import { getJoinCodeStatus } from './joinCodeRules.js';

const MINUTES_PER_DAY = 24 * 60;
const PERSONAL_CODE_LIFETIME_DAYS = 7;

function describeJoinCode(context, actor, joinCode) {
  const { id, code, branch, role, autoApprove, expiresAt } = joinCode;
  return {
    id,
    code,
    autoApprove,
    expiresAt,
    status: getJoinCodeStatus(joinCode, context.getCurrentTime()),
    branchName: branch?.name ?? null,
    roleName: role.name,
    localExpiry: expiresAt && toLocalDateTime(expiresAt, actor.organisation.timezone),
  };
}

/** The `where` condition for the shared codes whose role `actor` can grant. Anyone who reads a code can use it. */
async function buildManagedCodeCondition(context, actor) {
  const grantableRoleIds = (await listRoles(context, actor))
    .filter((role) => role.canGrant)
    .map((role) => role.id);
  return and(
    eq(joinCodes.orgId, actor.orgId),
    isNull(joinCodes.membershipId),
    inArray(joinCodes.roleId, grantableRoleIds),
  );
}

async function insertJoinCode(tx, actor, { lifetimeDays, ...values }) {
  const code = generateCode();
  const createdAt = tx.getCurrentTime();
  await tx.db.insert(joinCodes).values({
    ...values,
    code,
    createdAt,
    orgId: actor.orgId,
    creatorId: actor.membershipId,
    expiresAt: lifetimeDays && addMinutes(createdAt, lifetimeDays * MINUTES_PER_DAY),
  });
  const [joinCode] = await selectJoinCodes(tx, eq(joinCodes.code, code));
  return describeJoinCode(tx, actor, joinCode);
}

async function getManageableMember(context, actor, membershipId) {
  const member = await getMemberWithRole(context, actor.orgId, membershipId);
  requireManageableMember(actor, member);
  return member;
}

function deletePersonalCode(context, member) {
  return context.db.delete(joinCodes).where(eq(joinCodes.membershipId, member.id));
}

export async function listJoinCodes(context, actor, cursor) {
  const condition = and(await buildManagedCodeCondition(context, actor), isAfterCursor(joinCodes, cursor));
  const page = await selectPage(selectJoinCodes(context, condition), joinCodes);
  return { ...page, items: page.items.map((joinCode) => describeJoinCode(context, actor, joinCode)) };
}

export function createJoinCode(context, actor, values) {
  return runTransaction(context, async (tx) => {
    await requireAssignableBranches(tx, actor, [values.branchId]);
    requireGrantableRole(actor, await getRole(tx, actor, values.roleId));

    broadcastToManagers(tx, actor.orgId, ['joinCodes']);
    return insertJoinCode(tx, actor, values);
  });
}

export async function revokeJoinCode(context, actor, joinCodeId) {
  const { rowCount } = await context.db
    .delete(joinCodes)
    .where(and(eq(joinCodes.id, joinCodeId), await buildManagedCodeCondition(context, actor)));
  if (rowCount === 0) throw createNotFoundError('join code');
  broadcastToManagers(context, actor.orgId, ['joinCodes']);
}

/** Returns the member's existing code while it is active, because it may already have been sent to them. */
export function issuePersonalCode(context, actor, membershipId) {
  return runTransaction(context, async (tx) => {
    await lockMemberships(tx, [membershipId]);
    const member = await getManageableMember(tx, actor, membershipId);
    if (!canIssuePersonalCode(actor, member)) {
      throw createForbiddenError(
        "The code would show pay or a branch that you can't see. Ask an Owner to invite them.",
      );
    }
    if (!isLinkable(member)) {
      throw createConflictError(
        'member_not_linkable',
        'A personal code is only for current staff who have never had an account.',
      );
    }
    const activeCode = await findActiveJoinCode(tx, eq(joinCodes.membershipId, member.id));
    if (activeCode) return describeJoinCode(tx, actor, activeCode);

    await deletePersonalCode(tx, member);
    return insertJoinCode(tx, actor, {
      membershipId: member.id,
      roleId: member.roleId,
      autoApprove: true,
      lifetimeDays: PERSONAL_CODE_LIFETIME_DAYS,
    });
  });
}

export async function revokePersonalCode(context, actor, membershipId) {
  await deletePersonalCode(context, await getManageableMember(context, actor, membershipId));
}
