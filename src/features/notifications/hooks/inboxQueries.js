import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { updatePagedItems } from '../../../api/pagedCache';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import {
  fetchInboxPage,
  fetchUnreadCount,
  markInboxRead,
  markNotificationRead,
} from '../api/notificationRequests';
import { notificationKeys } from '../lib/notificationKeys';

const meta = { topics: ['notifications'] };

export function useInboxQuery() {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: notificationKeys.inbox,
    queryFn: ({ pageParam }) => fetchInboxPage(pageParam),
    meta,
  });
}

export const useUnreadCountQuery = () =>
  useQuery({ queryKey: notificationKeys.unreadCount, queryFn: fetchUnreadCount, meta });

/** The refetch after the mutation reverts this update when the request has failed. */
function markCachedItemsRead(queryClient, isMatch) {
  updatePagedItems(queryClient, notificationKeys.inbox, (item) =>
    isMatch(item) ? { ...item, isRead: true } : item,
  );
}

export function useMarkNotificationReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationRead,
    meta,
    onMutate: (notificationId) => markCachedItemsRead(queryClient, ({ id }) => id === notificationId),
  });
}

export function useMarkInboxReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markInboxRead,
    meta,
    onMutate() {
      markCachedItemsRead(queryClient, ({ isRead }) => !isRead);
      queryClient.setQueryData(notificationKeys.unreadCount, 0);
    },
  });
}
