import { createRole } from '../factories/teams.js';
import { OWN_ORGANISATION_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const body = { name: 'Supervisor', permissions: ['rota.edit'] };

export default {
  listRoles: {
    ...OWN_ORGANISATION_STATUSES,
    buildRequest: async (team) => ({ privateValues: [(await createRole(team)).name] }),
  },
  createRole: { ...OWN_ORGANISATION_STATUSES, otherOrganisation: 201, buildRequest: () => ({ body }) },
  updateRole: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: { id: (await createRole(team)).id }, body }),
  },
  deleteRole: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: { id: (await createRole(team)).id } }),
  },
};
