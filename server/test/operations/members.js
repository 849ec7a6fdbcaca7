import { buildMemberDetailsBody } from '../factories/members.js';
import { createMember } from '../factories/teams.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const buildStatusCase = (overrides) => ({
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: async (team) => ({ params: { id: (await createMember(team, overrides)).id } }),
});

const nameListCase = {
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: (team) => ({ body: { names: 'Leah Brooks\nMarcus Bell', branchIds: [team.branch.id] } }),
};

export default {
  listMembers: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({
      privateValues: [team.staff.email, (await createMember(team, { status: 'pending' })).id],
      branchValues: [team.staff.id],
    }),
  },
  previewMemberNames: nameListCase,
  addMembers: nameListCase,
  getMember: { ...PROTECTED_RECORD_STATUSES, buildRequest: (team) => ({ params: { id: team.staff.id } }) },
  updateMemberDetails: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ params: { id: team.staff.id }, body: buildMemberDetailsBody() }),
  },
  updateMemberAccess: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({
      params: { id: team.staff.id },
      body: { roleId: team.roles.manager.id, branchIds: [team.branch.id] },
    }),
  },
  admitMember: buildStatusCase({ status: 'pending' }),
  declineMember: buildStatusCase({ status: 'pending' }),
  removeMember: buildStatusCase({ status: 'active' }),
  reinstateMember: buildStatusCase({ status: 'removed', removedAt: new Date('2026-12-01') }),
};
