import { and, eq, inArray, or } from 'drizzle-orm';
import { memberships } from '../../db/schema/memberships.js';
import { roles } from '../../db/schema/organisations.js';
import { createConflictError } from '../../lib/errors.js';
import { isOwnerRole } from './memberAccess.js';
import { getMemberWithRole } from './memberLookup.js';

export const canSignIn = ({ status, userId }) => status === 'active' && userId !== null;

/**
 * Locks a member together with every Owner, so that two concurrent requests cannot each remove or demote
 * one of the last two. Returns the member with its `role` and `isLastOwner`.
 */
export async function lockMemberAndOwners(tx, orgId, membershipId) {
  const ownerRoleIds = tx.db
    .select({ id: roles.id })
    .from(roles)
    .where(and(eq(roles.orgId, orgId), eq(roles.preset, 'owner')));
  const lockedRows = await tx.db
    .select({ id: memberships.id, status: memberships.status, userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.orgId, orgId),
        or(eq(memberships.id, membershipId), inArray(memberships.roleId, ownerRoleIds)),
      ),
    )
    .orderBy(memberships.id)
    .for('no key update');

  const member = await getMemberWithRole(tx, orgId, membershipId);
  const hasOtherOwner = lockedRows.some((row) => row.id !== member.id && canSignIn(row));
  return { ...member, isLastOwner: isOwnerRole(member.role) && member.status === 'active' && !hasOtherOwner };
}

export function requireOtherOwner(member) {
  if (member.isLastOwner) {
    throw createConflictError(
      'last_owner',
      'An organisation needs an Owner. Make someone else an Owner first.',
    );
  }
}
