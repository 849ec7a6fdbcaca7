import { useMutation, useQuery } from '@tanstack/react-query';
import { admitMember, fetchMembers } from '../api/memberRequests';

const memberKeys = { list: ['members'] };
const queryMeta = { topics: ['members', 'organisation'] };
const meta = { topics: ['members'] };

const directoryQueryOptions = { queryKey: memberKeys.list, queryFn: fetchMembers, meta: queryMeta };
const selectActiveMembers = (members) => members.filter((member) => member.status === 'active');

/** The active members of the user's branches, by name. */
export const useMembersQuery = () => useQuery({ ...directoryQueryOptions, select: selectActiveMembers });

export const useApproveJoinRequestMutation = () => useMutation({ mutationFn: admitMember, meta });
