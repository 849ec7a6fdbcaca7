import { useMutation, useQuery } from '@tanstack/react-query';
import {
  applyPattern,
  deletePattern,
  fetchPattern,
  fetchPatterns,
  savePattern,
  saveWeekAsPattern,
} from '../api/patternRequests';

const patternKeys = {
  getList: (branchId) => ['patterns', 'list', branchId],
  getDetail: (patternId) => ['patterns', 'detail', patternId],
};
const meta = { topics: ['patterns'] };

export const usePatternsQuery = (branchId) =>
  useQuery({ queryKey: patternKeys.getList(branchId), queryFn: () => fetchPatterns(branchId), meta });

/** Not cached, because the editor takes its values from the first data that it receives. */
export const usePatternQuery = (patternId) =>
  useQuery({
    queryKey: patternKeys.getDetail(patternId),
    queryFn: () => fetchPattern(patternId),
    gcTime: 0,
    meta: { topics: ['patterns', 'members'] },
  });

export const useSavePatternMutation = () => useMutation({ mutationFn: savePattern, meta });

export const useSaveWeekAsPatternMutation = () => useMutation({ mutationFn: saveWeekAsPattern, meta });

export const useDeletePatternMutation = () => useMutation({ mutationFn: deletePattern, meta });

export const useApplyPatternMutation = () =>
  useMutation({ mutationFn: applyPattern, meta: { topics: ['rota'] } });
