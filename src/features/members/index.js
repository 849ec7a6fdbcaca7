export { AddStaffForm } from './components/AddStaffForm';
export { JoinRequests } from './components/JoinRequests';
export { MemberAccessSheet } from './components/MemberAccessSheet';
export { MemberDetails } from './components/MemberDetails';
export { MemberDetailsSheet } from './components/MemberDetailsSheet';
export { MemberHero } from './components/MemberHero';
export { MemberRow } from './components/MemberRow';
export { MemberSearchBar } from './components/MemberSearchBar';
export { MemberStatusCard } from './components/MemberStatusCard';
export { RemoveMemberButton } from './components/RemoveMemberButton';
export {
  useApproveJoinRequestMutation,
  useDirectoryQuery,
  useMemberQuery,
  useMembersQuery,
} from './hooks/memberQueries';
export { searchMembers } from './lib/memberSearch';
