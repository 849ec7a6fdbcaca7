import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { prependPagedItem, removePagedItem } from '../../../api/pagedCache';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import {
  deleteAnnouncement,
  fetchAnnouncementPage,
  fetchReadReceipts,
  markAnnouncementsRead,
  postAnnouncement,
} from '../api/announcementRequests';

const announcementKeys = {
  feed: ['announcements', 'feed'],
  getReceipts: (announcementId) => ['announcements', 'receipts', announcementId],
};
const queryMeta = { topics: ['announcements', 'members', 'organisation'] };
const meta = { topics: ['announcements'] };

export function useAnnouncementsQuery() {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: announcementKeys.feed,
    queryFn: ({ pageParam }) => fetchAnnouncementPage(pageParam),
    meta: queryMeta,
  });
}

export function useReadReceiptsQuery(announcementId) {
  return useQuery({
    queryKey: announcementKeys.getReceipts(announcementId),
    queryFn: () => fetchReadReceipts(announcementId),
    meta: queryMeta,
  });
}

export const useMarkAnnouncementsReadMutation = () =>
  useMutation({ mutationFn: markAnnouncementsRead, meta });

export function usePostAnnouncementMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postAnnouncement,
    meta,
    onSuccess: (announcement) => prependPagedItem(queryClient, announcementKeys.feed, announcement),
  });
}

export function useDeleteAnnouncementMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteAnnouncement,
    meta,
    onSuccess: (_data, announcementId) => removePagedItem(queryClient, announcementKeys.feed, announcementId),
  });
}
