import { useMutation, useQuery } from '@tanstack/react-query';
import { PAY_TOPICS } from '../../payRules';
import { fetchPayroll, fetchPayrollChecks, lockPeriod, unlockPeriod } from '../api/payrollRequests';

const payrollKeys = {
  getSummary: (filter) => ['payroll', 'summary', filter],
  getChecks: (filter) => ['payroll', 'checks', filter],
};
const mutationMeta = { topics: ['payroll'] };

/** @param {{ date?: string, branchId: string | null }} filter */
export function usePayrollQuery(filter) {
  return useQuery({
    queryKey: payrollKeys.getSummary(filter),
    queryFn: () => fetchPayroll(filter),
    meta: { topics: [...PAY_TOPICS, 'absences', 'expenses'] },
  });
}

export function usePayrollChecksQuery(filter) {
  return useQuery({
    queryKey: payrollKeys.getChecks(filter),
    queryFn: () => fetchPayrollChecks(filter),
    meta: { topics: [...PAY_TOPICS, 'absences', 'rota'] },
  });
}

export const useLockPeriodMutation = () => useMutation({ mutationFn: lockPeriod, meta: mutationMeta });

export const useUnlockPeriodMutation = () => useMutation({ mutationFn: unlockPeriod, meta: mutationMeta });
