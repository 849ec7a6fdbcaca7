import { canIssuePersonalCode, isLinkable, isOwnerRole } from '../members/memberAccess.js';
import { canGrantRole } from '../roles/roleRules.js';

function buildGrantor({ creator, creatorRole }) {
  const isActive = creator.status === 'active';
  return {
    branchIds: creator.branchIds,
    permissions: isActive ? creatorRole.permissions : [],
    isOwner: isActive && isOwnerRole(creatorRole),
  };
}

function isStillPermitted(joinCode) {
  const { branch, member, role } = joinCode;
  const grantor = buildGrantor(joinCode);
  if (branch) return branch.archivedAt === null && canGrantRole(grantor, role);
  return (
    isLinkable(member) && member.roleId === role.id && canIssuePersonalCode(grantor, { ...member, role })
  );
}

/**
 * A code is suspended while the conditions of its creation no longer hold. A removed or demoted creator
 * therefore cannot regain access through it, and a shared code for a role without flags outlives its creator.
 *
 * @param {object} joinCode A row of `selectJoinCodes`.
 * @returns {'active' | 'expired' | 'suspended'}
 */
export function getJoinCodeStatus(joinCode, currentTime) {
  if (joinCode.expiresAt && joinCode.expiresAt <= currentTime) return 'expired';
  return isStillPermitted(joinCode) ? 'active' : 'suspended';
}
