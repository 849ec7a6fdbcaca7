import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import {
  approveExpense,
  fetchExpense,
  fetchExpensePage,
  fetchExpenseTotals,
  rejectExpense,
  submitExpense,
  withdrawExpense,
} from '../api/expenseRequests';

const expenseKeys = {
  lists: ['expenses', 'list'],
  list: (filters) => [...expenseKeys.lists, filters],
  totals: (scope) => ['expenses', 'totals', scope],
  detail: (expenseId) => ['expenses', 'detail', expenseId],
};
const meta = { topics: ['expenses'] };

function findListedExpense(queryClient, expenseId) {
  return queryClient
    .getQueriesData({ queryKey: expenseKeys.lists })
    .flatMap(([, data]) => (data ? PAGED_QUERY_OPTIONS.select(data) : []))
    .find(({ id }) => id === expenseId);
}

export function useExpensesQuery(filters) {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: expenseKeys.list(filters),
    queryFn: ({ pageParam }) => fetchExpensePage({ ...filters, cursor: pageParam }),
    meta,
  });
}

export const useExpenseTotalsQuery = (scope) =>
  useQuery({ queryKey: expenseKeys.totals(scope), queryFn: () => fetchExpenseTotals(scope), meta });

export function useExpenseQuery(expenseId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: expenseKeys.detail(expenseId),
    queryFn: () => fetchExpense(expenseId),
    placeholderData: () => findListedExpense(queryClient, expenseId),
    meta,
  });
}

/** @param {Function} mutationFn Resolves to the changed expense. */
function useExpenseMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (expense) => queryClient.setQueryData(expenseKeys.detail(expense.id), expense),
  });
}

export const useSubmitExpenseMutation = () => useExpenseMutation(submitExpense);

export const useApproveExpenseMutation = () => useExpenseMutation(approveExpense);

export const useRejectExpenseMutation = () => useExpenseMutation(rejectExpense);

export const useWithdrawExpenseMutation = () => useMutation({ mutationFn: withdrawExpense, meta });
