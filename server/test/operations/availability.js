import { createUnavailablePeriod } from '../factories/cover.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const body = {
  startDate: '2027-01-20',
  endDate: '2027-01-21',
  startTime: '17:00',
  endTime: '21:00',
  note: 'Evening class',
};

// A period is visible only to its member.
const defineOwnPeriodCase = (request) => ({
  otherOrganisation: 404,
  otherBranch: 404,
  withoutPermission: 404,
  buildRequest: async (team) => ({
    caller: team.staff,
    params: { id: (await createUnavailablePeriod(team)).id },
    ...request,
  }),
});

export default {
  listUnavailablePeriods: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({
      caller: team.staff,
      privateValues: [(await createUnavailablePeriod(team)).id],
    }),
  },
  createUnavailablePeriod: {
    otherOrganisation: 201,
    otherBranch: 201,
    withoutPermission: 201,
    buildRequest: () => ({ body }),
  },
  updateUnavailablePeriod: defineOwnPeriodCase({ body }),
  deleteUnavailablePeriod: defineOwnPeriodCase(),
  listBranchUnavailability: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ params: { id: team.branch.id }, query: { weekStart: '2027-01-11' } }),
  },
};
