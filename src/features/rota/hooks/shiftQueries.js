import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { deleteShift, fetchShiftPreview, fetchShiftSuggestions, saveShift } from '../api/shiftRequests';
import { ROTA_TOPICS, rotaKeys } from '../lib/rotaKeys';
import { useRotaMutation } from './useRotaMutation';

export function useShiftSuggestionsQuery(branchId) {
  return useQuery({
    queryKey: rotaKeys.getShiftSuggestions(branchId),
    queryFn: () => fetchShiftSuggestions(branchId),
    meta: { topics: ['rota'] },
  });
}

/** Lists the role labels of the branch's recent shifts and of `members`. */
export function useRoleLabels(branchId, members) {
  const recentLabels = useShiftSuggestionsQuery(branchId).data?.labels ?? [];
  return [...new Set([...recentLabels, ...members.map(({ roleLabel }) => roleLabel)])].filter(Boolean);
}

export function useShiftPreviewQuery(shift, { isEnabled = true } = {}) {
  return useQuery({
    queryKey: rotaKeys.getShiftPreview(shift),
    queryFn: () => fetchShiftPreview(shift),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { topics: [...ROTA_TOPICS, 'availability'] },
  });
}

export const useSaveShiftMutation = () => useRotaMutation(saveShift);

export const useDeleteShiftMutation = () => useRotaMutation(deleteShift);
