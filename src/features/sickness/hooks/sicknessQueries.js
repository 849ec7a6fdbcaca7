import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { prependPagedItem, removePagedItem, replacePagedItem } from '../../../api/pagedCache';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import {
  addFitNote,
  closeEpisode,
  deleteEpisode,
  deleteFitNote,
  fetchEpisode,
  fetchEpisodes,
  reportSickness,
  restoreEpisodeLeave,
  saveEpisodeDates,
  saveEpisodeNotes,
} from '../api/sicknessRequests';

const sicknessKeys = {
  lists: ['sickness', 'list'],
  getList: (filter) => ['sickness', 'list', filter],
  getDetail: (episodeId) => ['sickness', 'detail', episodeId],
};
const listMeta = { topics: ['absences', 'members', 'organisation'] };
const detailMeta = { topics: [...listMeta.topics, 'rota'] };
const mutationMeta = { topics: ['absences'] };

/** @param {{ membershipId: string } | { branchId: string | null }} filter */
export function useEpisodesQuery(filter) {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: sicknessKeys.getList(filter),
    queryFn: ({ pageParam }) => fetchEpisodes({ ...filter, cursor: pageParam }),
    meta: listMeta,
  });
}

export function useEpisodeQuery(episodeId) {
  return useQuery({
    queryKey: sicknessKeys.getDetail(episodeId),
    queryFn: () => fetchEpisode(episodeId),
    meta: detailMeta,
  });
}

function useEpisodeMutation(mutationFn) {
  const queryClient = useQueryClient();

  function updateCaches(episode) {
    // An entry created by `setQueryData` has no `meta.topics`, so only an existing one is replaced.
    queryClient.setQueryData(sicknessKeys.getDetail(episode.id), (cachedEpisode) => cachedEpisode && episode);
    replacePagedItem(queryClient, sicknessKeys.lists, episode);
    prependPagedItem(queryClient, sicknessKeys.getList({ membershipId: episode.membershipId }), episode);
  }

  return useMutation({ mutationFn, onSuccess: updateCaches, meta: mutationMeta });
}

export const useReportSicknessMutation = () => useEpisodeMutation(reportSickness);
export const useSaveEpisodeDatesMutation = () => useEpisodeMutation(saveEpisodeDates);
export const useSaveEpisodeNotesMutation = () => useEpisodeMutation(saveEpisodeNotes);
export const useCloseEpisodeMutation = () => useEpisodeMutation(closeEpisode);
export const useRestoreLeaveMutation = () => useEpisodeMutation(restoreEpisodeLeave);
export const useAddFitNoteMutation = () => useEpisodeMutation(addFitNote);
export const useDeleteFitNoteMutation = () => useEpisodeMutation(deleteFitNote);

export function useDeleteEpisodeMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteEpisode,
    onSuccess: (_data, episodeId) => removePagedItem(queryClient, sicknessKeys.lists, episodeId),
    meta: mutationMeta,
  });
}
