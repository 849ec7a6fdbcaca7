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
  getDetail: (swapId) => ['swaps', 'detail', swapId],
  getShiftState: (shiftId) => ['swaps', 'shiftState', shiftId],
  getOptions: (shiftId) => ['swaps', 'options', shiftId],
  getPreview: (terms) => ['swaps', 'preview', terms],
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
    queryKey: swapKeys.getDetail(swapId),
    queryFn: () => fetchSwap(swapId),
    meta: { topics: [...meta.topics, 'cover', 'availability'] },
  });
}

export function useShiftSwapStateQuery(shiftId) {
  return useQuery({
    queryKey: swapKeys.getShiftState(shiftId),
    queryFn: () => fetchShiftSwapState(shiftId),
    meta,
  });
}

export function useSwapOptionsQuery(shiftId) {
  return useQuery({ queryKey: swapKeys.getOptions(shiftId), queryFn: () => fetchSwapOptions(shiftId), meta });
}

/** Fetched once for each confirmation. It has no topics, because a refetch after sending would be refused as a duplicate. */
export function useSwapPreviewQuery(terms) {
  return useQuery({ queryKey: swapKeys.getPreview(terms), queryFn: () => previewSwap(terms), gcTime: 0 });
}

function useSwapMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (swap) => queryClient.setQueryData(swapKeys.getDetail(swap.id), swap),
    meta: { topics: ['swaps', 'rota'] },
  });
}

export const useRequestSwapMutation = () => useSwapMutation(requestSwap);

export const useAcceptSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'accept'));

export const useApproveSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'approve'));

export const useDeclineSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'decline'));

export const useCancelSwapMutation = () => useSwapMutation((swapId) => sendSwapAction(swapId, 'cancel'));
