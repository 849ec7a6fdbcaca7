import { useMutation, useQuery } from '@tanstack/react-query';
import { archiveBranch, fetchBranches, restoreBranch, saveBranch, saveMinCover } from '../api/branchRequests';

const branchKeys = { list: ['branches'] };
const meta = { topics: ['organisation'] };

export const useBranchesQuery = () => useQuery({ queryKey: branchKeys.list, queryFn: fetchBranches, meta });

export const useSaveBranchMutation = () => useMutation({ mutationFn: saveBranch, meta });

export const useSaveMinCoverMutation = () => useMutation({ mutationFn: saveMinCover, meta });

export const useArchiveBranchMutation = () => useMutation({ mutationFn: archiveBranch, meta });

export const useRestoreBranchMutation = () => useMutation({ mutationFn: restoreBranch, meta });
