import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createPersistedQueryOptions } from '../../../api/queryPersistence';
import { findCachedRotaWeek } from '../../rota';
import { useProfile } from '../../session';
import { fetchMyWeek, fetchShiftDetail } from '../api/myWeekRequests';
import { buildCachedShiftDetail } from '../lib/cachedShiftDetail';

const myWeekKeys = { week: ['myWeek'], getShift: (shiftId) => ['myWeek', 'shift', shiftId] };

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

/** The initial data comes from My Week or the team rota, so a shift opens immediately and offline. */
export function useShiftDetailQuery(shiftId) {
  const queryClient = useQueryClient();
  const { branches } = useProfile();
  return useQuery({
    queryKey: myWeekKeys.getShift(shiftId),
    queryFn: () => fetchShiftDetail(shiftId),
    initialData: () =>
      buildCachedShiftDetail(shiftId, {
        myWeek: queryClient.getQueryData(myWeekKeys.week),
        rotaWeek: findCachedRotaWeek(queryClient, shiftId),
        branches,
      }),
    initialDataUpdatedAt: 0,
    meta: { topics: ['rota', 'members', 'absences'] },
  });
}
