import { createMember } from '../factories/teams.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const buildStatusCase = (status) => ({
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: async (team) => ({ params: { id: (await createMember(team, { status })).id } }),
});

export default {
  listMembers: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({
      privateValues: [team.staff.email, (await createMember(team, { status: 'pending' })).id],
      branchValues: [team.staff.id],
    }),
  },
  admitMember: buildStatusCase('pending'),
  declineMember: buildStatusCase('pending'),
  removeMember: buildStatusCase('active'),
  reinstateMember: buildStatusCase('removed'),
};
