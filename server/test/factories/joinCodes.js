export function buildJoinCodeBody(team, overrides) {
  return {
    branchId: team.branch.id,
    roleId: team.roles.staff.id,
    autoApprove: true,
    lifetimeDays: 7,
    ...overrides,
  };
}

/** Creates a shared code for Staff at `team.branch` that approves automatically, and returns the response body. */
export async function createJoinCode(team, { creator = team.owner, ...overrides } = {}) {
  const response = await creator.client.post('/join-codes', buildJoinCodeBody(team, overrides));
  return response.body;
}

export const redeemJoinCode = (caller, { code }) => caller.client.post('/join-codes/redeem', { code });
