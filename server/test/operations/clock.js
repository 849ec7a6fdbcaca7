import { buildClockEvent } from '../factories/clockEvents.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import { OWN_DATA_STATUSES, PROTECTED_RECORD_STATUSES } from '../support/expectedStatuses.js';

const createOpenEntry = (team, overrides) =>
  createTimeEntry(team, { date: '2027-01-12', endTime: null, ...overrides });

const defineOpenEntryCase = (entryOverrides) => ({
  otherOrganisation: 404,
  otherBranch: 404,
  withoutPermission: 404,
  async buildRequest(team) {
    const entry = await createOpenEntry(team, entryOverrides);
    return { caller: team.staff, body: buildClockEvent(team, { entryId: entry.id }) };
  },
});

export default {
  clockIn: {
    ...PROTECTED_RECORD_STATUSES,
    withoutPermission: 200,
    buildRequest: (team) => ({
      caller: team.staff,
      body: buildClockEvent(team, {
        branchId: team.branch.id,
        position: { status: 'located', lat: 53.96, lng: -1.08 },
        reason: 'Collecting a delivery',
      }),
    }),
  },
  startBreak: defineOpenEntryCase(),
  endBreak: defineOpenEntryCase({ breaks: [{ start: '2027-01-12T09:30:00.000Z', end: null }] }),
  clockOut: defineOpenEntryCase(),
  getClockState: {
    ...OWN_DATA_STATUSES,
    buildRequest: async (team) => ({ caller: team.staff, privateValues: [(await createOpenEntry(team)).id] }),
  },
  listAttendance: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({
      query: { branchId: team.branch.id },
      privateValues: [(await createOpenEntry(team)).id, team.staff.id],
    }),
  },
};
