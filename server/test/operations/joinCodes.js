import { buildJoinCodeBody, createJoinCode } from '../factories/joinCodes.js';
import { createMember } from '../factories/teams.js';
import { createSignedInUser } from '../factories/users.js';
import { OWN_ORGANISATION_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

async function buildPersonalCodeRequest(team) {
  const member = await createMember(team, { userId: null, linkedAt: null });
  return { caller: team.manager, params: { id: member.id } };
}

export default {
  listJoinCodes: {
    ...OWN_ORGANISATION_STATUSES,
    buildRequest: async (team) => ({ privateValues: [(await createJoinCode(team)).code] }),
  },
  createJoinCode: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ body: buildJoinCodeBody(team) }),
  },
  revokeJoinCode: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: { id: (await createJoinCode(team)).id } }),
  },
  joinOrganisation: {
    buildRequest: async (team) => ({
      caller: await createSignedInUser(team.server),
      body: { code: (await createJoinCode(team)).code },
    }),
  },
  issuePersonalCode: { ...PROTECTED_RECORD_STATUSES, buildRequest: buildPersonalCodeRequest },
  revokePersonalCode: { ...PROTECTED_RECORD_STATUSES, buildRequest: buildPersonalCodeRequest },
};
