import { amendments } from '../../src/db/schema/amendments.js';
import { timeEntries } from '../../src/db/schema/timeEntries.js';
import { toInstant } from '../../src/lib/timeZones.js';
import { countWorkedMinutes } from '../../src/modules/timeEntries/entryTimes.js';
import { buildPlannedTimes } from '../../src/modules/timeEntries/shiftMatching.js';
import { resolveShiftInstants } from '../../src/modules/shifts/shiftTimes.js';
import { insertRow } from './rows.js';

/** Monday 11 January 2027, the day before the default test time. */
export const TYPED_TIMES = { date: '2027-01-11', startTime: '09:00', endTime: '17:00' };

function buildValues(team, overrides) {
  return {
    orgId: team.organisation.id,
    membershipId: team.staff.id,
    branchId: team.branch.id,
    breakMin: 0,
    ...TYPED_TIMES,
    ...overrides,
  };
}

function buildTimes(values, timezone) {
  if (values.endTime === null) {
    return { clockIn: toInstant(values.date, values.startTime, timezone), clockOut: null, breaks: [] };
  }
  return buildPlannedTimes({ ...values, ...resolveShiftInstants(values, timezone) });
}

/**
 * Inserts a closed entry for `team.staff` at `TYPED_TIMES`. `overrides` holds columns, or `startTime`,
 * `endTime` (null for an open entry) and `breakMin`.
 */
export function createTimeEntry(team, overrides) {
  const values = buildValues(team, overrides);
  const times = buildTimes(values, team.organisation.timezone);
  return insertRow(team.server, timeEntries, {
    ...times,
    workedMinutes: countWorkedMinutes(times),
    status: times.clockOut ? 'closed' : 'open',
    approvedAt: values.status === 'approved' ? team.server.context.getCurrentTime() : null,
    ...values,
  });
}

/** Inserts a pending amendment for `team.staff`; without `timeEntryId` it requests a missing entry. */
export function createAmendment(team, overrides) {
  const values = buildValues(team, overrides);
  const { clockIn, clockOut, breaks } = buildTimes(values, team.organisation.timezone);
  return insertRow(team.server, amendments, {
    proposedIn: clockIn,
    proposedOut: clockOut,
    proposedBreaks: breaks,
    reason: 'Stayed for the delivery',
    createdAt: team.server.context.getCurrentTime(),
    ...values,
  });
}
