import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchActions } from '../api/actionRequests';

const actionKeys = { all: ['actions'], getList: (branchId) => ['actions', branchId] };

const meta = {
  topics: ['rota', 'cover', 'absences', 'time', 'swaps', 'expenses', 'members', 'organisation'],
};

const buildListOptions = (branchId) => ({
  queryKey: actionKeys.getList(branchId),
  queryFn: () => fetchActions(branchId),
  meta,
});

/** @param {string | null} branchId Null for all branches. */
export const useActionsQuery = (branchId) => useQuery(buildListOptions(branchId));

export function useActionCountQuery({ enabled }) {
  return useQuery({ ...buildListOptions(null), enabled, select: (items) => items.length });
}

/** Returns a function that removes a decided item from the cached lists, ahead of their refetch. */
export function useRemoveCachedAction() {
  const queryClient = useQueryClient();
  return ({ kind, id }) =>
    queryClient.setQueriesData({ queryKey: actionKeys.all }, (items) =>
      items?.filter((item) => item.kind !== kind || item.id !== id),
    );
}
