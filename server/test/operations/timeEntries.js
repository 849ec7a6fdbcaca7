import { createPublishedShift } from '../factories/shifts.js';
import { createTimeEntry, TYPED_TIMES } from '../factories/timeEntries.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const times = { ...TYPED_TIMES, breaks: [{ startTime: '13:00', endTime: '13:30' }] };
const reason = 'Phone was flat';

const defineEntryCase = (body) => ({
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: async (team) => ({ params: { id: (await createTimeEntry(team)).id }, body }),
});

export default {
  getTimeEntryDefaults: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({
      query: { membershipId: team.staff.id, shiftId: (await createPublishedShift(team)).id },
    }),
  },
  previewTimeEntry: { ...OWN_DATA_STATUSES, buildRequest: () => ({ body: times }) },
  approveTimeEntries: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({ body: { ids: [(await createTimeEntry(team)).id] } }),
  },
  createTimeEntry: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({
      body: { ...times, reason, membershipId: team.staff.id, branchId: team.branch.id },
    }),
  },
  getTimeEntry: defineEntryCase(),
  correctTimeEntry: defineEntryCase({ ...times, reason, version: 1 }),
  voidTimeEntry: defineEntryCase({ reason }),
};
