import { buildPatternBody, createPattern } from '../factories/patterns.js';
import { createDraftShift } from '../factories/shifts.js';
import { PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const defineStoredPatternCase = (buildBody) => ({
  ...PROTECTED_RECORD_STATUSES,
  buildRequest: async (team) => ({ params: { id: (await createPattern(team)).id }, body: buildBody?.(team) }),
});

export default {
  listPatterns: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({
      query: { branchId: team.branch.id },
      privateValues: [(await createPattern(team)).id],
    }),
  },
  createPattern: { ...PROTECTED_RECORD_STATUSES, buildRequest: (team) => ({ body: buildPatternBody(team) }) },
  saveWeekAsPattern: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({
      params: { id: (await createDraftShift(team)).rotaWeekId },
      body: { name: 'Standard week' },
    }),
  },
  getPattern: defineStoredPatternCase(),
  updatePattern: defineStoredPatternCase(buildPatternBody),
  deletePattern: defineStoredPatternCase(),
  applyPattern: defineStoredPatternCase(() => ({ weekStart: '2027-01-18', weekCount: 2 })),
};
