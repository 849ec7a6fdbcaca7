import { patterns } from '../../src/db/schema/patterns.js';
import { insertRow } from './rows.js';

/** An open item on the Monday of the first week, 09:00 to 17:00. */
export function buildPatternItem(overrides) {
  return {
    weekIndex: 0,
    weekday: 1,
    start: '09:00',
    end: '17:00',
    breakMin: 0,
    label: '',
    membershipId: null,
    ...overrides,
  };
}

export function buildPatternBody(team, overrides) {
  return {
    branchId: team.branch.id,
    name: 'Standard week',
    weekCount: 1,
    anchorWeekStart: '2027-01-11',
    items: [buildPatternItem({ membershipId: team.staff.id })],
    ...overrides,
  };
}

export function createPattern(team, overrides) {
  return insertRow(team.server, patterns, {
    ...buildPatternBody(team, overrides),
    orgId: team.organisation.id,
  });
}
