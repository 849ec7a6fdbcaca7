export { useApproveJoinRequestMutation, useMembersQuery } from './hooks/memberQueries';
