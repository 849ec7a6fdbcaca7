import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { clearTokens } from '../../../store/authSessionSlice';
import { useFlushClockQueue } from '../../clock';
import { setCachedProfile, useStartSessionMutation } from '../../session';
import {
  changePassword,
  deleteAccount,
  issueResetCode,
  resetPassword,
  saveAccount,
} from '../api/accountRequests';

export function useSaveAccountMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveAccount,
    onSuccess: (profile) => setCachedProfile(queryClient, profile),
    meta: { topics: ['members'] },
  });
}

export function useDeleteAccountMutation() {
  const dispatch = useDispatch();
  const flushClockQueue = useFlushClockQueue();
  return useMutation({
    async mutationFn(body) {
      await flushClockQueue();
      await deleteAccount(body);
    },
    onSuccess: () => dispatch(clearTokens()),
  });
}

export const useChangePasswordMutation = () => useMutation({ mutationFn: changePassword });

export const useIssueResetCodeMutation = () => useMutation({ mutationFn: issueResetCode });

export const useResetPasswordMutation = () => useStartSessionMutation(resetPassword);
