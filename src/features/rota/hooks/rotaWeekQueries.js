import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { createPersistedQueryOptions } from '../../../api/queryPersistence';
import { addDays, getWeekStart } from '../../../lib/dates';
import { useHasPermission, useProfile, useToday } from '../../session';
import { fetchRotaWeek } from '../api/rotaRequests';
import { ROTA_TOPICS, rotaKeys } from '../lib/rotaKeys';

// Android cannot read a stored value over 2 MB. A week of 50 staff is about 110 kB, and 6 weeks are stored.
const MAX_PERSISTED_BRANCH_COUNT = 3;

/** Lists the `{ branchId, weekStart }` pairs that are stored on the phone: this week and the next. */
function usePersistedWeeks() {
  const { branches } = useProfile();
  const currentWeekStart = getWeekStart(useToday());
  return useMemo(() => {
    const weekStarts = [currentWeekStart, addDays(currentWeekStart, 7)];
    return branches
      .slice(0, MAX_PERSISTED_BRANCH_COUNT)
      .flatMap(({ id }) => weekStarts.map((weekStart) => ({ branchId: id, weekStart })));
  }, [branches, currentWeekStart]);
}

const includesWeek = (weeks, { branchId, weekStart }) =>
  weeks.some((week) => week.branchId === branchId && week.weekStart === weekStart);

function buildQueryOptions(week, persistedWeeks) {
  return {
    queryKey: rotaKeys.getWeek(week),
    queryFn: () => fetchRotaWeek(week),
    ...(includesWeek(persistedWeeks, week)
      ? createPersistedQueryOptions(ROTA_TOPICS)
      : { meta: { topics: ROTA_TOPICS } }),
  };
}

/** @param {{ branchId: string, weekStart: string }} week */
export const useRotaWeekQuery = (week) => useQuery(buildQueryOptions(week, usePersistedWeeks()));

/** Returns the cached published copy that contains `shiftId`, or undefined. */
export function findCachedRotaWeek(queryClient, shiftId) {
  return queryClient
    .getQueriesData({ queryKey: rotaKeys.weeks })
    .map(([, rotaWeek]) => rotaWeek)
    .find((rotaWeek) => rotaWeek && !rotaWeek.canEdit && rotaWeek.shifts.some(({ id }) => id === shiftId));
}

/** Keeps the persisted weeks current while the rota is not on screen, and evicts those that have passed. */
export function useOfflineRota() {
  const queryClient = useQueryClient();
  const persistedWeeks = usePersistedWeeks();
  // Every draft edit refetches an editor's observed weeks, so an editor observes one branch.
  const observedWeeks = useHasPermission('rota.edit')
    ? persistedWeeks.filter(({ branchId }) => branchId === persistedWeeks[0].branchId)
    : persistedWeeks;

  useQueries({
    queries: observedWeeks.map((week) => ({
      ...buildQueryOptions(week, persistedWeeks),
      notifyOnChangeProps: [],
    })),
  });

  useEffect(() => {
    queryClient.removeQueries({
      queryKey: rotaKeys.weeks,
      type: 'inactive',
      predicate: ({ queryKey }) => !includesWeek(persistedWeeks, queryKey.at(-1)),
    });
  }, [queryClient, persistedWeeks]);
}
