import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { deleteContract, fetchContractHistory, saveContract } from '../api/contractRequests';

const contractKeys = { getHistory: (membershipId) => ['contracts', membershipId] };
const meta = { topics: ['members'] };

export function useContractHistoryQuery(membershipId) {
  return useQuery({
    queryKey: contractKeys.getHistory(membershipId),
    queryFn: () => fetchContractHistory(membershipId),
    meta: { topics: ['members', 'organisation'] },
  });
}

function useHistoryMutation(membershipId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (history) => queryClient.setQueryData(contractKeys.getHistory(membershipId), history),
  });
}

export const useSaveContractMutation = (membershipId) =>
  useHistoryMutation(membershipId, (contract) => saveContract(membershipId, contract));

export const useDeleteContractMutation = (membershipId) => useHistoryMutation(membershipId, deleteContract);
