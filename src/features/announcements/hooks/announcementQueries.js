import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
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

const omitItem = (items, announcementId) => items.filter(({ id }) => id !== announcementId);

/** Replaces the items of each cached page with `updateItems(items, pageIndex)`. */
function updateFeed(queryClient, updateItems) {
  const updatePage = (page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) });
  queryClient.setQueryData(
    announcementKeys.feed,
    (feed) => feed && { ...feed, pages: feed.pages.map(updatePage) },
  );
}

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

  // A socket event can have refetched the new announcement before the response arrives.
  function prependAnnouncement(announcement) {
    updateFeed(queryClient, (items, pageIndex) =>
      pageIndex === 0 ? [announcement, ...omitItem(items, announcement.id)] : items,
    );
  }

  return useMutation({ mutationFn: postAnnouncement, meta, onSuccess: prependAnnouncement });
}

export function useDeleteAnnouncementMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteAnnouncement,
    meta,
    onSuccess: (_data, announcementId) => updateFeed(queryClient, (items) => omitItem(items, announcementId)),
  });
}
