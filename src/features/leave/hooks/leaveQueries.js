import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { prependPagedItem, replacePagedItem } from '../../../api/pagedCache';
import { PAGED_QUERY_OPTIONS } from '../../../api/pagination';
import {
  adjustAllowance,
  changeLeave,
  createLeave,
  fetchLeaveBalance,
  fetchLeavePreview,
  fetchLeaveRequest,
  fetchLeaveRequests,
  fetchTeamBalances,
} from '../api/leaveRequests';

const leaveKeys = {
  getBalance: (filter) => ['leave', 'balance', filter],
  getTeamBalances: (filter) => ['leave', 'teamBalances', filter],
  getList: (filter) => ['leave', 'list', filter],
  getDetail: (requestId) => ['leave', 'detail', requestId],
  getPreview: (body) => ['leave', 'preview', body],
};
const balanceMeta = { topics: ['absences', 'members', 'organisation'] };
const impactMeta = { topics: [...balanceMeta.topics, 'rota', 'cover'] };
const mutationMeta = { topics: ['absences', 'rota'] };

/** @param {{ membershipId: string, date?: string }} filter `date` selects the leave year. Default: today. */
export function useLeaveBalanceQuery(filter) {
  return useQuery({
    queryKey: leaveKeys.getBalance(filter),
    queryFn: () => fetchLeaveBalance(filter),
    placeholderData: keepPreviousData,
    meta: balanceMeta,
  });
}

export function useTeamBalancesQuery(filter) {
  return useQuery({
    queryKey: leaveKeys.getTeamBalances(filter),
    queryFn: () => fetchTeamBalances(filter),
    placeholderData: keepPreviousData,
    meta: balanceMeta,
  });
}

export function useLeaveRequestsQuery(filter) {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: leaveKeys.getList(filter),
    queryFn: ({ pageParam }) => fetchLeaveRequests({ ...filter, cursor: pageParam }),
    meta: balanceMeta,
  });
}

export function useLeaveRequestQuery(requestId) {
  return useQuery({
    queryKey: leaveKeys.getDetail(requestId),
    queryFn: () => fetchLeaveRequest(requestId),
    meta: impactMeta,
  });
}

/** Runs once `body` has a member and dates. */
export function useLeavePreviewQuery(body) {
  return useQuery({
    queryKey: leaveKeys.getPreview(body),
    queryFn: () => fetchLeavePreview(body),
    enabled: Boolean(body.membershipId && body.startDate),
    placeholderData: keepPreviousData,
    // It has no topics, because a refetch after saving would report an overlap with the saved request.
    gcTime: 0,
  });
}

export function useCreateLeaveMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createLeave,
    onSuccess: (request) =>
      prependPagedItem(queryClient, leaveKeys.getList({ membershipId: request.membershipId }), request),
    meta: mutationMeta,
  });
}

export function useChangeLeaveMutation() {
  const queryClient = useQueryClient();

  function updateCaches(request) {
    replacePagedItem(queryClient, leaveKeys.getList({ membershipId: request.membershipId }), request);
    queryClient.setQueryData(
      leaveKeys.getDetail(request.id),
      (detail) => detail && { ...detail, ...request, impact: null },
    );
  }

  return useMutation({ mutationFn: changeLeave, onSuccess: updateCaches, meta: mutationMeta });
}

export function useAdjustAllowanceMutation() {
  const queryClient = useQueryClient();

  function updateCaches(balance) {
    queryClient.setQueriesData(
      { queryKey: leaveKeys.getBalance({ membershipId: balance.membershipId }) },
      (cachedBalance) =>
        cachedBalance?.leaveYear.startDate === balance.leaveYear.startDate ? balance : cachedBalance,
    );
  }

  return useMutation({ mutationFn: adjustAllowance, onSuccess: updateCaches, meta: mutationMeta });
}
