import { createPublishedShift } from '../factories/shifts.js';
import { createMember } from '../factories/teams.js';
import { OWN_DATA_STATUSES } from '../support/expectedStatuses.js';

export default {
  listActions: {
    ...OWN_DATA_STATUSES,
    async buildRequest(team) {
      const openShift = await createPublishedShift(team, { membershipId: null });
      const pendingMember = await createMember(team, { status: 'pending' });
      return { privateValues: [openShift.id, pendingMember.id] };
    },
  },
};
