import { createLeaveRequest } from '../factories/absences.js';
import { createContract } from '../factories/teams.js';
import {
  MANAGER_LIST_STATUSES,
  OWN_DATA_STATUSES,
  PROTECTED_RECORD_STATUSES,
} from '../support/expectedStatuses.js';

const range = { startDate: '2027-02-15', endDate: '2027-02-19', halfStart: false, halfEnd: false };
const leaveBody = { ...range, type: 'annual', note: 'Family wedding' };
const guardedStatuses = { ...PROTECTED_RECORD_STATUSES, permissions: ['leave.approve'] };

function createMemberCase(request) {
  return {
    ...guardedStatuses,
    async buildRequest(team) {
      await createContract(team, team.staff);
      return { params: { id: team.staff.id }, ...request };
    },
  };
}

function createRequestCase(status, body) {
  return {
    ...guardedStatuses,
    buildRequest: async (team) => ({
      params: { id: (await createLeaveRequest(team, { ...range, status })).id },
      body,
    }),
  };
}

const proposalCase = {
  ...guardedStatuses,
  async buildRequest(team) {
    const { id } = await createLeaveRequest(team, { status: 'pending' });
    await team.manager.client.post(`/leave/${id}/decide`, { decision: 'propose', ...range });
    return { caller: team.staff, params: { id } };
  },
};

export default {
  listBankHolidays: { ...OWN_DATA_STATUSES, buildRequest: () => ({}) },
  getAbsenceCalendar: {
    ...OWN_DATA_STATUSES,
    permissions: ['leave.approve'],
    async buildRequest(team) {
      await createLeaveRequest(team, { status: 'pending' });
      return { query: { date: '2027-01-12' }, privateValues: [team.staff.id] };
    },
  },
  listLeaveBalances: {
    ...MANAGER_LIST_STATUSES,
    buildRequest: (team) => ({ query: { date: '2027-01-12' }, privateValues: [team.staff.id] }),
  },
  getLeaveBalance: createMemberCase({ query: { date: '2027-01-12' } }),
  adjustLeaveAllowance: createMemberCase({ body: { date: '2027-01-12', days: 2, reason: 'Carry-over' } }),
  listLeaveRequests: createMemberCase({ query: { date: '2027-01-12' } }),
  recordLeave: createMemberCase({ body: leaveBody }),
  requestLeave: {
    otherOrganisation: 201,
    otherBranch: 201,
    withoutPermission: 201,
    buildRequest: () => ({ body: leaveBody }),
  },
  previewLeave: {
    ...guardedStatuses,
    buildRequest: (team) => ({ body: { ...range, type: 'annual', membershipId: team.staff.id } }),
  },
  getLeaveRequest: createRequestCase('pending'),
  decideLeave: createRequestCase('pending', {
    decision: 'propose',
    ...range,
    endDate: '2027-02-17',
    reason: 'Stocktake',
  }),
  acceptLeaveProposal: proposalCase,
  rejectLeaveProposal: proposalCase,
  cancelLeave: createRequestCase('approved'),
  shortenLeave: createRequestCase('approved', { ...range, endDate: '2027-02-17' }),
};
