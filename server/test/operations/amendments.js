import { createAmendment, createTimeEntry, TYPED_TIMES } from '../factories/timeEntries.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const defineAmendmentCase = (buildOverrides) => ({
  ...PROTECTED_RECORD_STATUSES,
  async buildRequest(team) {
    const { id, reason } = await createAmendment(team);
    return { params: { id }, privateValues: [reason], ...buildOverrides?.(team) };
  },
});

export default {
  listPendingAmendments: {
    ...OWN_DATA_STATUSES,
    otherOrganisation: 404,
    async buildRequest(team) {
      const { id, reason, date } = await createAmendment(team);
      return {
        query: { membershipId: team.staff.id, fromDate: date, toDate: date },
        privateValues: [id, reason],
      };
    },
  },
  requestAmendment: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({
      caller: team.staff,
      body: {
        ...TYPED_TIMES,
        breaks: [{ startTime: '13:00', endTime: '13:30' }],
        timeEntryId: (await createTimeEntry(team)).id,
        reason: 'Forgot my break',
      },
    }),
  },
  getAmendment: defineAmendmentCase(),
  withdrawAmendment: defineAmendmentCase((team) => ({ caller: team.staff })),
  approveAmendment: defineAmendmentCase(),
  rejectAmendment: defineAmendmentCase(() => ({ body: { reason: 'You were not in that day' } })),
};
