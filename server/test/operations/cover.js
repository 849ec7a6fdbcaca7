import { buildCoverRuleBody, createCoverRule } from '../factories/cover.js';
import { buildShiftBody, createPublishedShift } from '../factories/shifts.js';
import { PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const defineCase = (buildRequest) => ({ ...PROTECTED_RECORD_STATUSES, buildRequest });

const defineBranchCase = (request) => defineCase((team) => ({ params: { id: team.branch.id }, ...request }));

const defineRuleCase = (request) =>
  defineCase(async (team) => ({ params: { id: (await createCoverRule(team)).id }, ...request }));

export default {
  listCoverRules: defineBranchCase(),
  createCoverRule: defineBranchCase({ body: buildCoverRuleBody() }),
  updateCoverRule: defineRuleCase({ body: buildCoverRuleBody({ minCount: 2 }) }),
  deleteCoverRule: defineRuleCase(),
  listShortfalls: defineBranchCase({ query: { weekStart: '2027-01-11' } }),
  listGaps: defineBranchCase({ query: { date: '2027-01-13' } }),
  searchCover: defineCase((team) => ({ body: { newShift: buildShiftBody(team) } })),
  assignCover: defineCase((team) => ({
    body: { newShift: buildShiftBody(team), membershipId: team.staff.id },
  })),
  offerCover: defineCase(async (team) => ({
    body: { shiftId: (await createPublishedShift(team, { membershipId: null })).id },
  })),
};
