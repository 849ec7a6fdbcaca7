import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createPersistedQueryOptions } from '../../../api/queryPersistence';
import { fetchMyWeek, fetchShiftDetail } from '../api/myWeekRequests';

const myWeekKeys = { week: ['myWeek'], shift: (shiftId) => ['myWeek', 'shift', shiftId] };

const MY_WEEK_TOPICS = ['rota', 'time', 'absences', 'tasks', 'announcements', 'members', 'organisation'];

// Tasks become due and overdue without any change event.
const REFETCH_INTERVAL_MS = 15 * 60 * 1000;

export function useMyWeekQuery() {
  return useQuery({
    ...createPersistedQueryOptions(MY_WEEK_TOPICS),
    queryKey: myWeekKeys.week,
    queryFn: fetchMyWeek,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** The member's own shift starts from My Week's copy, so it opens immediately and offline. */
export function useShiftDetailQuery(shiftId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: myWeekKeys.shift(shiftId),
    queryFn: () => fetchShiftDetail(shiftId),
    initialData: () => queryClient.getQueryData(myWeekKeys.week)?.shifts.find(({ id }) => id === shiftId),
    initialDataUpdatedAt: 0,
    meta: { topics: ['rota', 'members'] },
  });
}
