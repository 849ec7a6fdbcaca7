import { buildContractBody } from '../factories/members.js';
import { createContract } from '../factories/teams.js';
import { PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const body = buildContractBody({ hourlyRate: 13.5 });

const buildContractParams = async (team) => ({ id: (await createContract(team, team.staff)).id });

export default {
  getContractHistory: {
    ...PROTECTED_RECORD_STATUSES,
    permissions: ['staff.view'],
    buildRequest: (team) => ({ params: { id: team.staff.id } }),
  },
  createContract: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ params: { id: team.staff.id }, body }),
  },
  updateContract: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: await buildContractParams(team), body }),
  },
  deleteContract: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: await buildContractParams(team) }),
  },
};
