import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { removeListItem } from '../../../api/listCache';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import { createPersistedQueryOptions } from '../../../api/queryPersistence';
import { deleteTask, fetchOpenTasks, fetchTask, fetchTaskPage, saveTask } from '../api/taskRequests';
import { setCachedTask, taskKeys } from '../lib/taskCache';

const queryMeta = { topics: ['tasks', 'members', 'organisation'] };
const meta = { topics: ['tasks'] };

const openTasksQueryOptions = {
  ...createPersistedQueryOptions(queryMeta.topics),
  queryKey: taskKeys.open,
  queryFn: fetchOpenTasks,
};

export const useOpenTasksQuery = () => useQuery(openTasksQueryOptions);

/** Keeps the open tasks in the offline cache, also when their screen has not been opened. */
export function useTasksPrefetch() {
  useQuery({ ...openTasksQueryOptions, notifyOnChangeProps: [] });
}

export function useDoneTasksQuery(filters) {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: taskKeys.getDone(filters),
    queryFn: ({ pageParam }) => fetchTaskPage({ ...filters, status: 'done', cursor: pageParam }),
    meta: queryMeta,
  });
}

/** Starts from the cached list, so an open task appears immediately and offline. */
export function useTaskQuery(taskId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: taskKeys.getDetail(taskId),
    queryFn: () => fetchTask(taskId),
    initialData: () => queryClient.getQueryData(taskKeys.open)?.find(({ id }) => id === taskId),
    initialDataUpdatedAt: 0,
    meta: queryMeta,
  });
}

export function useSaveTaskMutation() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: saveTask, meta, onSuccess: (task) => setCachedTask(queryClient, task) });
}

export function useDeleteTaskMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteTask,
    meta,
    onSuccess: (_data, taskId) => removeListItem(queryClient, taskKeys.open, taskId),
  });
}
