import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { removeListItem, saveListItem } from '../../../api/listCache';
import { useHasPermission } from '../../session';
import {
  deleteUnavailablePeriod,
  fetchBranchUnavailability,
  fetchUnavailablePeriods,
  saveUnavailablePeriod,
} from '../api/availabilityRequests';

const availabilityKeys = {
  periods: ['availability', 'periods'],
  getBranchWeek: (branchId, weekStart) => ['availability', 'branchWeek', branchId, weekStart],
};
const meta = { topics: ['availability'] };

export const useUnavailablePeriodsQuery = () =>
  useQuery({ queryKey: availabilityKeys.periods, queryFn: fetchUnavailablePeriods, meta });

/** `data` is undefined for a member who lacks `rota.edit`. */
export function useBranchUnavailabilityQuery({ branchId, weekStart }) {
  return useQuery({
    queryKey: availabilityKeys.getBranchWeek(branchId, weekStart),
    queryFn: () => fetchBranchUnavailability({ branchId, weekStart }),
    enabled: useHasPermission('rota.edit') && Boolean(branchId),
    meta: { topics: ['availability', 'members'] },
  });
}

export function useSaveUnavailablePeriodMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveUnavailablePeriod,
    onSuccess: (period) => saveListItem(queryClient, availabilityKeys.periods, period),
    meta,
  });
}

export function useDeleteUnavailablePeriodMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteUnavailablePeriod,
    onSuccess: (_data, periodId) => removeListItem(queryClient, availabilityKeys.periods, periodId),
    meta,
  });
}
