import { useQuery, useQueryClient } from '@tanstack/react-query';
import { PAY_TOPICS } from '../../payRules';
import { fetchTeamTimesheets, fetchTimesheet } from '../api/timesheetRequests';

const timesheetKeys = {
  allMembers: ['timesheets', 'member'],
  getMember: (filter) => ['timesheets', 'member', filter],
  getTeam: (filter) => ['timesheets', 'team', filter],
};
const meta = { topics: PAY_TOPICS };

/** @param {{ membershipId: string, date?: string, branchId?: string }} filter */
export const useTimesheetQuery = (filter) =>
  useQuery({ queryKey: timesheetKeys.getMember(filter), queryFn: () => fetchTimesheet(filter), meta });

/** @param {{ date?: string, branchId: string | null }} filter */
export const useTeamTimesheetsQuery = (filter) =>
  useQuery({ queryKey: timesheetKeys.getTeam(filter), queryFn: () => fetchTeamTimesheets(filter), meta });

/** Returns a function that marks entries as approved in the cached timesheets, ahead of the refetch. */
export function useMarkEntriesApproved() {
  const queryClient = useQueryClient();
  return function markEntriesApproved(entryIds) {
    const markEntry = (entry) =>
      entryIds.includes(entry.id) ? { ...entry, status: 'approved', canApprove: false } : entry;
    queryClient.setQueriesData(
      { queryKey: timesheetKeys.allMembers },
      (timesheet) => timesheet && { ...timesheet, entries: timesheet.entries.map(markEntry) },
    );
  };
}
