import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useStore } from 'react-redux';
import { clearTokens, selectTokens, setTokens } from '../../../store/authSessionSlice';
import { revokeAuthSession, signInUser, signUpUser } from '../api/sessionRequests';
import { setCachedProfile } from '../lib/profileCache';

/** @param {Function} mutationFn Resolves to a `SignInResult`. */
export function useStartSessionMutation(mutationFn) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess({ profile, ...tokens }) {
      setCachedProfile(queryClient, profile);
      dispatch(setTokens(tokens));
    },
  });
}

export const useSignUpMutation = () => useStartSessionMutation(signUpUser);

export const useSignInMutation = () => useStartSessionMutation(signInUser);

export function useSignOutMutation() {
  const store = useStore();
  return useMutation({
    async mutationFn() {
      // The phone signs out even when the server is unreachable; the unused session then expires.
      revokeAuthSession(selectTokens(store.getState()).refreshToken).catch(() => {});
      store.dispatch(clearTokens());
    },
  });
}
