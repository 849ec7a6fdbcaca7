import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchCalendarFeed, issueCalendarFeed, revokeCalendarFeed } from '../api/calendarFeedRequests';

const calendarFeedKeys = { feed: ['calendarFeed'] };

export const useCalendarFeedQuery = () =>
  useQuery({ queryKey: calendarFeedKeys.feed, queryFn: fetchCalendarFeed });

export function useIssueCalendarFeedMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: issueCalendarFeed,
    onSuccess: (feed) => queryClient.setQueryData(calendarFeedKeys.feed, feed),
  });
}

export function useRevokeCalendarFeedMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: revokeCalendarFeed,
    onSuccess: () => queryClient.setQueryData(calendarFeedKeys.feed, { path: null }),
  });
}
