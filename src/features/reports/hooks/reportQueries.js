import { useQuery } from '@tanstack/react-query';
import { PAY_TOPICS } from '../../payRules';
import { useHasPermission } from '../../session';
import { fetchHoursReport, fetchMemberStatistics, fetchPlannedCost } from '../api/reportRequests';

const reportKeys = {
  getHours: (filter) => ['reports', 'hours', filter],
  getPlannedCost: (week) => ['reports', 'plannedCost', week],
  getStatistics: (membershipId) => ['reports', 'statistics', membershipId],
};

/** @param {{ fromDate: string, toDate: string, branchId: string | null }} filter */
export function buildHoursReportOptions(filter) {
  return {
    queryKey: reportKeys.getHours(filter),
    queryFn: () => fetchHoursReport(filter),
    meta: { topics: [...PAY_TOPICS, 'absences', 'rota'] },
  };
}

export const useHoursReportQuery = (filter) => useQuery(buildHoursReportOptions(filter));

/** @param {{ branchId: string, weekStart: string }} week */
export function usePlannedCostQuery(week) {
  return useQuery({
    queryKey: reportKeys.getPlannedCost(week),
    queryFn: () => fetchPlannedCost(week),
    enabled: useHasPermission('reports.view'),
    meta: { topics: ['rota', 'members', 'organisation'] },
  });
}

export function useMemberStatisticsQuery(membershipId) {
  return useQuery({
    queryKey: reportKeys.getStatistics(membershipId),
    queryFn: () => fetchMemberStatistics(membershipId),
    meta: { topics: [...PAY_TOPICS, 'absences'] },
  });
}
