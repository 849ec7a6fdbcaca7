import { randomUUID } from 'node:crypto';
import { PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

export default {
  issueResetCode: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ params: { id: team.staff.id } }),
  },
  resetPassword: {
    async buildRequest(team) {
      const {
        body: { email, code },
      } = await team.owner.client.post(`/members/${team.staff.id}/reset-code`);
      return { body: { email, code, password: randomUUID() } };
    },
  },
};
