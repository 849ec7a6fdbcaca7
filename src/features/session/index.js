export {
  useSignInMutation,
  useSignOutMutation,
  useSignUpMutation,
  useStartSessionMutation,
} from './hooks/sessionMutations';
export { useCurrentTime, useToday } from './hooks/useCurrentTime';
export { ProfileContext, useHasPermission, useProfile, useProfileQuery } from './hooks/useProfile';
export { useSessionRevocation } from './hooks/useSessionRevocation';
export { setCachedProfile } from './lib/profileCache';
