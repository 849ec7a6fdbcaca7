import { createPublishedShift } from '../factories/shifts.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

export default {
  getMyWeek: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({
      caller: team.staff,
      privateValues: [(await createPublishedShift(team)).id],
    }),
  },
  getShiftDetail: {
    ...PROTECTED_RECORD_STATUSES,
    withoutPermission: 200,
    buildRequest: async (team) => ({ params: { id: (await createPublishedShift(team)).id } }),
  },
};
