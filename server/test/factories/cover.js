import { unavailablePeriods } from '../../src/db/schema/availability.js';
import { coverRules } from '../../src/db/schema/cover.js';
import { insertRow } from './rows.js';

/** One pharmacist on Wednesdays, 09:00 to 17:00. */
export function buildCoverRuleBody(overrides) {
  return {
    weekdays: [3],
    startTime: '09:00',
    endTime: '17:00',
    label: 'Pharmacist',
    minCount: 1,
    ...overrides,
  };
}

export function createCoverRule(team, overrides) {
  return insertRow(team.server, coverRules, {
    orgId: team.organisation.id,
    branchId: team.branch.id,
    ...buildCoverRuleBody(overrides),
  });
}

/** `team.staff` cannot work on Wednesdays. */
export function createUnavailablePeriod(team, overrides) {
  return insertRow(team.server, unavailablePeriods, {
    membershipId: team.staff.id,
    weekdays: [3],
    startTime: '00:00',
    endTime: '00:00',
    ...overrides,
  });
}
