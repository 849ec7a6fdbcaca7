import { useQuery } from '@tanstack/react-query';
import { copyLastWeek, discardDraft, fetchDraftDiff, publishRotaWeek } from '../api/rotaRequests';
import { ROTA_TOPICS, rotaKeys } from '../lib/rotaKeys';
import { useRotaMutation } from './useRotaMutation';

/** The diff is not cached, so a review never shows an earlier draft. */
export function useDraftDiffQuery(rotaWeekId) {
  return useQuery({
    queryKey: rotaKeys.getDiff(rotaWeekId),
    queryFn: () => fetchDraftDiff(rotaWeekId),
    gcTime: 0,
    meta: { topics: ROTA_TOPICS },
  });
}

export const usePublishRotaMutation = () => useRotaMutation(publishRotaWeek);

export const useDiscardDraftMutation = () => useRotaMutation(discardDraft);

export const useCopyLastWeekMutation = () => useRotaMutation(copyLastWeek);
