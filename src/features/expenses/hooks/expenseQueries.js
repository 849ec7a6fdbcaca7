import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { prependPagedItem, removePagedItem, replacePagedItem } from '../../../api/pagedCache';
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
  getList: (filters) => [...expenseKeys.lists, filters],
  getTotals: (scope) => ['expenses', 'totals', scope],
  getDetail: (expenseId) => ['expenses', 'detail', expenseId],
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
    queryKey: expenseKeys.getList(filters),
    queryFn: ({ pageParam }) => fetchExpensePage({ ...filters, cursor: pageParam }),
    meta,
  });
}

export const useExpenseTotalsQuery = (scope) =>
  useQuery({ queryKey: expenseKeys.getTotals(scope), queryFn: () => fetchExpenseTotals(scope), meta });

export function useExpenseQuery(expenseId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: expenseKeys.getDetail(expenseId),
    queryFn: () => fetchExpense(expenseId),
    placeholderData: () => findListedExpense(queryClient, expenseId),
    meta,
  });
}

export function useSubmitExpenseMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: submitExpense,
    meta,
    onSuccess: (expense) =>
      prependPagedItem(queryClient, expenseKeys.getList({ scope: 'own', status: null }), expense),
  });
}

/** @param {Function} mutationFn Resolves to the decided expense. */
function useDecisionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess(expense) {
      queryClient.setQueryData(expenseKeys.getDetail(expense.id), expense);
      replacePagedItem(queryClient, expenseKeys.lists, expense);
    },
  });
}

export const useApproveExpenseMutation = () => useDecisionMutation(approveExpense);

export const useRejectExpenseMutation = () => useDecisionMutation(rejectExpense);

export function useWithdrawExpenseMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: withdrawExpense,
    meta,
    onSuccess: (_data, expenseId) => removePagedItem(queryClient, expenseKeys.lists, expenseId),
  });
}
