import { createPeriodLock } from '../factories/payroll.js';
import { createContract, createMember } from '../factories/teams.js';
import { createTimeEntry } from '../factories/timeEntries.js';
import {
  MANAGER_LIST_STATUSES,
  OWN_ORGANISATION_STATUSES,
  PROTECTED_RECORD_STATUSES,
} from '../support/expectedStatuses.js';

const payPeriod = { type: 'weekly', weekCount: 2, anchorDate: '2027-01-04' };
const periodQuery = { date: '2027-01-12' };
const rangeQuery = { fromDate: '2027-01-01', toDate: '2027-01-31' };

async function createPaidMember(team) {
  const member = await createMember(team, { name: 'Priya Nair' });
  await createContract(team, member, { hourlyRate: 12.75 });
  await createTimeEntry(team, { membershipId: member.id, flags: ['outsideRadius'] });
  return member;
}

const defineListCase = (query) => ({
  ...MANAGER_LIST_STATUSES,
  buildRequest: async (team) => ({ query, privateValues: [(await createPaidMember(team)).name] }),
});

const defineMemberCase = (query, overrides) => ({
  ...PROTECTED_RECORD_STATUSES,
  async buildRequest(team) {
    const { id, name } = await createPaidMember(team);
    return { params: { id }, query, privateValues: [name] };
  },
  ...overrides,
});

export default {
  getPayRules: { ...OWN_ORGANISATION_STATUSES, buildRequest: () => ({}) },
  updatePayRules: {
    ...OWN_ORGANISATION_STATUSES,
    buildRequest: () => ({
      body: { weeklyThresholdHours: 40, dailyThresholdHours: 10, overtimeMultiplier: 1.5, payPeriod },
    }),
  },
  previewPayPeriods: { ...OWN_ORGANISATION_STATUSES, buildRequest: () => ({ body: { payPeriod } }) },
  listTeamTimesheets: defineListCase(periodQuery),
  getTimesheet: defineMemberCase(periodQuery),
  exportTimesheet: defineMemberCase({ ...periodQuery, format: 'csv' }),
  getPayrollSummary: defineListCase(periodQuery),
  listPayrollChecks: defineListCase(periodQuery),
  exportPayroll: defineListCase({ ...periodQuery, format: 'csv' }),
  lockPayPeriod: {
    ...OWN_ORGANISATION_STATUSES,
    otherOrganisation: 201,
    buildRequest: () => ({ body: { startDate: '2026-12-01', endDate: '2026-12-31' } }),
  },
  unlockPayPeriod: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: async (team) => ({ params: { id: (await createPeriodLock(team)).lockId } }),
  },
  getHoursReport: defineListCase(rangeQuery),
  exportHoursReport: defineListCase({ ...rangeQuery, format: 'html' }),
  getPlannedCost: {
    ...PROTECTED_RECORD_STATUSES,
    buildRequest: (team) => ({ query: { branchId: team.branch.id, weekStart: '2027-01-11' } }),
  },
  getMemberStatistics: defineMemberCase(undefined, { permissions: ['staff.view'] }),
};
