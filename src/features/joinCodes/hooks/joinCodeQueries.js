import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import { useMembershipChangeMutation } from '../../organisations';
import {
  createJoinCode,
  fetchJoinCodes,
  issuePersonalCode,
  joinOrganisation,
  revokeJoinCode,
  revokePersonalCode,
} from '../api/joinCodeRequests';

const joinCodeKeys = { list: ['joinCodes'] };
const meta = { topics: ['joinCodes'] };

export function useJoinCodesQuery() {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: joinCodeKeys.list,
    queryFn: ({ pageParam }) => fetchJoinCodes(pageParam),
    meta: { topics: ['joinCodes', 'organisation', 'members'] },
  });
}

export const useCreateJoinCodeMutation = () => useMutation({ mutationFn: createJoinCode, meta });

export const useRevokeJoinCodeMutation = () => useMutation({ mutationFn: revokeJoinCode, meta });

export const useJoinOrganisationMutation = () => useMembershipChangeMutation(joinOrganisation);

export const useIssuePersonalCodeMutation = () => useMutation({ mutationFn: issuePersonalCode });

export const useRevokePersonalCodeMutation = () => useMutation({ mutationFn: revokePersonalCode });
