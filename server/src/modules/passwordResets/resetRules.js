const OPERATOR_ADVICE = 'Ask whoever runs your Rotaloom server for a reset code.';

/**
 * A reset code lets its issuer sign in as the user, so an Owner may issue one only for an account that reaches
 * nothing beyond that Owner's rights. A removed membership elsewhere counts, because it can be reinstated.
 *
 * @param {{ orgId: string, status: string, rolePreset: string | null }[]} userMemberships In any status.
 * @param {string} orgId The Owner's organisation.
 * @returns {string | null} The reason, as text for the Owner, or null when the reset is allowed.
 */
export function findResetRefusal(userMemberships, orgId) {
  const member = userMemberships.find((membership) => membership.orgId === orgId);
  if (!member) return "This person doesn't have an account.";
  if (member.status !== 'active') return "This person isn't an active member of your team.";
  if (member.rolePreset === 'owner') return `This person is an Owner. ${OPERATOR_ADVICE}`;
  if (userMemberships.length > 1) return `This account is also used outside your team. ${OPERATOR_ADVICE}`;
  return null;
}
