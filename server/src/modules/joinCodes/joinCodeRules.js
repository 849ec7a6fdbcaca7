import { canGrantRole } from '../roles/roleRules.js';

const NO_ACCESS = { permissions: [], isOwner: false };

function canCreatorGrantRole({ creator, creatorRole, role }) {
  const grantor = { permissions: creatorRole.permissions, isOwner: creatorRole.preset === 'owner' };
  return canGrantRole(creator.status === 'active' ? grantor : NO_ACCESS, role);
}

/** Only an active membership that never had a login can be linked to one. */
export const isLinkable = (member) => member.status === 'active' && member.linkedAt === null;

function hasValidTarget({ branch, member, creator, role }) {
  if (branch) return branch.archivedAt === null;
  return isLinkable(member) && member.roleId === role.id && creator.status === 'active';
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
  return hasValidTarget(joinCode) && canCreatorGrantRole(joinCode) ? 'active' : 'suspended';
}
