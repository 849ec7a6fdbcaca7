import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { removeListItem, saveListItem } from '../../../api/listCache';
import { deleteCoverRule, fetchCoverRules, saveCoverRule } from '../api/coverRequests';
import { coverKeys } from '../lib/coverKeys';

const meta = { topics: ['cover'] };

export function useCoverRulesQuery(branchId) {
  return useQuery({ queryKey: coverKeys.getRules(branchId), queryFn: () => fetchCoverRules(branchId), meta });
}

export function useSaveCoverRuleMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveCoverRule,
    onSuccess: (rule) => saveListItem(queryClient, coverKeys.getRules(rule.branchId), rule),
    meta,
  });
}

export function useDeleteCoverRuleMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteCoverRule,
    onSuccess: (_data, rule) => removeListItem(queryClient, coverKeys.getRules(rule.branchId), rule.id),
    meta,
  });
}
