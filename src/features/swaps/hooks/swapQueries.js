import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import {
  fetchShiftSwapState,
  fetchSwap,
  fetchSwapOptions,
  fetchSwapOverview,
  fetchSwaps,
  previewSwap,
  requestSwap,
  sendSwapAction,
} from '../api/swapRequests';

const swapKeys = {
  overview: ['swaps', 'overview'],
  list: ['swaps', 'list'],
  detail: (swapId) => ['swaps', 'detail', swapId],
  shiftState: (shiftId) => ['swaps', 'shiftState', shiftId],
  options: (shiftId) => ['swaps', 'options', shiftId],
  preview: (terms) => ['swaps', 'preview', terms],
};
const meta = { topics: ['swaps', 'rota', 'absences', 'members'] };

export const useSwapOverviewQuery = () =>
  useQuery({ queryKey: swapKeys.overview, queryFn: fetchSwapOverview, meta });

export function useSwapsQuery() {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: swapKeys.list,
    queryFn: ({ pageParam }) => fetchSwaps(pageParam),
    meta,
  });
}

export function useSwapQuery(swapId) {
  return useQuery({
    queryKey: swapKeys.detail(swapId),
    queryFn: () => fetchSwap(swapId),
    meta: { topics: [...meta.topics, 'cover', 'availability'] },
  });
}

export function useShiftSwapStateQuery(shiftId) {
  return useQuery({
    queryKey: swapKeys.shiftState(shiftId),
    queryFn: () => fetchShiftSwapState(shiftId),
    meta,
  });
}

export function useSwapOptionsQuery(shiftId) {
  return useQuery({ queryKey: swapKeys.options(shiftId), queryFn: () => fetchSwapOptions(shiftId), meta });
}

/** Fetched once for each confirmation. It has no topics, because a refetch after sending would be refused as a duplicate. */
export function useSwapPreviewQuery(terms) {
  return useQuery({ queryKey: swapKeys.preview(terms), queryFn: () => previewSwap(terms), gcTime: 0 });
}

function useSwapMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (swap) => queryClient.setQueryData(swapKeys.detail(swap.id), swap),
    meta: { topics: ['swaps', 'rota'] },
  });
}

export const useRequestSwapMutation = () => useSwapMutation(requestSwap);

export const useAcceptSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'accept'));

export const useApproveSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'approve'));

export const useDeclineSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'decline'));

export const useCancelSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'cancel'));
