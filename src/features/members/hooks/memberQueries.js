import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { removeListItem } from '../../../api/listCache';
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

/** `mutate` takes a membership id. On success the cached directory shows `status` before it is refetched. */
function useStatusMutation(mutationFn, status, topics = meta.topics) {
  const queryClient = useQueryClient();

  function setCachedStatus(_data, membershipId) {
    const updateMember = (member) =>
      member.id === membershipId ? { ...member, status, canAdmit: false } : member;
    queryClient.setQueryData(memberKeys.list, (members) => members?.map(updateMember));
  }

  return useMutation({ mutationFn, meta: { topics }, onSuccess: setCachedStatus });
}

export const useSaveMemberDetailsMutation = () => useProfileMutation(saveMemberDetails);

export const useSaveMemberAccessMutation = () => useProfileMutation(saveMemberAccess);

export const usePreviewNameListMutation = () => useMutation({ mutationFn: previewNameList });

export const useAddMembersMutation = () => useMutation({ mutationFn: addMembers, meta });

export const useApproveJoinRequestMutation = () => useStatusMutation(admitMember, 'active');

export const useReinstateMemberMutation = () => useStatusMutation(reinstateMember, 'active');

export const useRemoveMemberMutation = () =>
  useStatusMutation(removeMember, 'removed', ['members', 'rota', 'absences', 'swaps', 'time']);

export function useDeclineJoinRequestMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: declineMember,
    meta,
    onSuccess: (_data, membershipId) => removeListItem(queryClient, memberKeys.list, membershipId),
  });
}
