import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useStore } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { clearTokens, selectTokens, setTokens } from '../../../store/authSessionSlice';
import { signInUser, signUpUser } from '../api/sessionRequests';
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

/** Works offline; `useSessionRevocation` tells the server. */
export function useSignOutMutation() {
  const { tokenStorage } = useServices();
  const store = useStore();
  return useMutation({
    async mutationFn() {
      await tokenStorage.saveUnrevokedToken(selectTokens(store.getState()).refreshToken);
      store.dispatch(clearTokens());
    },
  });
}
