import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['HoursReport']>} */
export async function fetchHoursReport(params) {
  const { data } = await httpClient.get('/reports/hours', { params });
  return data;
}

/** @returns {Promise<Schemas['PlannedCost']>} */
export async function fetchPlannedCost(params) {
  const { data } = await httpClient.get('/reports/planned-cost', { params });
  return data;
}

/** @returns {Promise<Schemas['MemberStatistics']>} */
export async function fetchMemberStatistics(membershipId) {
  const { data } = await httpClient.get(`/members/${membershipId}/statistics`);
  return data;
}

export function getReportExportSource({ fromDate, toDate }, branch) {
  return {
    path: '/reports/hours/export',
    params: { fromDate, toDate, branchId: branch?.id },
    name: `Hours ${fromDate} to ${toDate} ${branch?.name ?? ''}`,
  };
}
