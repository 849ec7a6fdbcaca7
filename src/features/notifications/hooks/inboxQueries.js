import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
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

export const useMarkNotificationReadMutation = () => useMutation({ mutationFn: markNotificationRead, meta });

export const useMarkInboxReadMutation = () => useMutation({ mutationFn: markInboxRead, meta });
