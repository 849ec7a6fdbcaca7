import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useHasPermission } from '../../session';
import { assignCover, fetchGaps, fetchShortfalls, offerCover, searchCover } from '../api/coverRequests';
import { coverKeys } from '../lib/coverKeys';
import { toCoverTarget } from '../lib/coverTarget';

const GAP_TOPICS = ['cover', 'rota', 'absences', 'members', 'organisation'];

/** `data` is undefined for a member who lacks `rota.edit`. */
export function useShortfallsQuery({ branchId, weekStart }) {
  return useQuery({
    queryKey: coverKeys.getShortfalls(branchId, weekStart),
    queryFn: () => fetchShortfalls({ branchId, weekStart }),
    enabled: useHasPermission('rota.edit') && Boolean(branchId),
    meta: { topics: GAP_TOPICS },
  });
}

export function useGapsQuery({ branchId, date, isEnabled }) {
  return useQuery({
    queryKey: coverKeys.getGaps(branchId, date),
    queryFn: () => fetchGaps({ branchId, date }),
    enabled: isEnabled,
    meta: { topics: GAP_TOPICS },
  });
}

export function useCoverSearchQuery(target) {
  return useQuery({
    queryKey: coverKeys.getSearch(target),
    queryFn: () => searchCover(target),
    enabled: Boolean(target),
    meta: { topics: [...GAP_TOPICS, 'availability', 'swaps'] },
  });
}

function useCoverMutation(mutationFn, topics) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (search) => queryClient.setQueryData(coverKeys.getSearch(toCoverTarget(search)), search),
    meta: { topics },
  });
}

export const useAssignCoverMutation = () => useCoverMutation(assignCover, ['rota']);

export const useOfferCoverMutation = () => useCoverMutation(offerCover, ['rota']);

/** Runs a search from a form, which then receives the field errors. */
export const useSearchCoverMutation = () => useCoverMutation(searchCover, []);
