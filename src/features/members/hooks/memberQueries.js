import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  addMembers,
  admitMember,
  declineMember,
  fetchMember,
  fetchMembers,
  previewNameList,
  reinstateMember,
  removeMember,
  saveMemberAccess,
  saveMemberDetails,
} from '../api/memberRequests';

const memberKeys = { list: ['members'], getDetail: (membershipId) => ['members', membershipId] };
const queryMeta = { topics: ['members', 'organisation'] };
const meta = { topics: ['members'] };

const directoryQueryOptions = { queryKey: memberKeys.list, queryFn: fetchMembers, meta: queryMeta };
const selectActiveMembers = (members) => members.filter((member) => member.status === 'active');

/** The members of the user's branches by name, with pending and former ones where the user may see them. */
export const useDirectoryQuery = () => useQuery(directoryQueryOptions);

/** The active members of the user's branches, by name. */
export const useMembersQuery = () => useQuery({ ...directoryQueryOptions, select: selectActiveMembers });

export function useMemberQuery(membershipId) {
  return useQuery({
    queryKey: memberKeys.getDetail(membershipId),
    queryFn: () => fetchMember(membershipId),
    meta: queryMeta,
  });
}

function useProfileMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (member) => queryClient.setQueryData(memberKeys.getDetail(member.id), member),
  });
}

export const useSaveMemberDetailsMutation = () => useProfileMutation(saveMemberDetails);

export const useSaveMemberAccessMutation = () => useProfileMutation(saveMemberAccess);

export const usePreviewNameListMutation = () => useMutation({ mutationFn: previewNameList });

export const useAddMembersMutation = () => useMutation({ mutationFn: addMembers, meta });

export const useApproveJoinRequestMutation = () => useMutation({ mutationFn: admitMember, meta });

export const useDeclineJoinRequestMutation = () => useMutation({ mutationFn: declineMember, meta });

export const useRemoveMemberMutation = () =>
  useMutation({
    mutationFn: removeMember,
    meta: { topics: ['members', 'rota', 'absences', 'swaps', 'time'] },
  });

export const useReinstateMemberMutation = () => useMutation({ mutationFn: reinstateMember, meta });
