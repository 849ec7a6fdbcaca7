import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Timesheet']>} */
export async function fetchTimesheet({ membershipId, ...params }) {
  const { data } = await httpClient.get(`/timesheets/${membershipId}`, { params });
  return data;
}

/** @returns {Promise<Schemas['TeamTimesheets']>} */
export async function fetchTeamTimesheets(params) {
  const { data } = await httpClient.get('/timesheets', { params });
  return data;
}

export function getTimesheetExportSource({ member, period }, branchId) {
  return {
    path: `/timesheets/${member.id}/export`,
    params: { date: period.startDate, branchId },
    name: `Timesheet ${period.startDate} ${member.name}`,
  };
}
