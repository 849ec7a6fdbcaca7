import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchPayRules, previewPayPeriods, savePayRules } from '../api/payRuleRequests';

const payRuleKeys = { detail: ['payRules'], getPreview: (payPeriod) => ['payRules', 'preview', payPeriod] };
const meta = { topics: ['organisation'] };

export const usePayRulesQuery = () =>
  useQuery({ queryKey: payRuleKeys.detail, queryFn: fetchPayRules, meta });

export function usePayPeriodPreviewQuery(payPeriod) {
  return useQuery({
    queryKey: payRuleKeys.getPreview(payPeriod),
    queryFn: () => previewPayPeriods(payPeriod),
    placeholderData: keepPreviousData,
    meta: { topics: ['payroll'] },
  });
}

export function useSavePayRulesMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: savePayRules,
    onSuccess: (rules) => queryClient.setQueryData(payRuleKeys.detail, rules),
    meta,
  });
}
