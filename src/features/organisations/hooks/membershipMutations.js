import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFlushClockQueue } from '../../clock';
import { setCachedProfile } from '../../session';
import { createOrganisation, leaveOrganisation, switchMembership } from '../api/organisationRequests';

/** @param {Function} changeMembership Changes the session's active membership, and resolves to the profile. */
export function useMembershipChangeMutation(changeMembership) {
  const queryClient = useQueryClient();
  const flushClockQueue = useFlushClockQueue();
  return useMutation({
    async mutationFn(variables) {
      // Queued clock events can be sent only while their membership is the active one.
      await flushClockQueue();
      return changeMembership(variables);
    },
    onSuccess: (profile) => setCachedProfile(queryClient, profile),
    meta: { topics: ['profile'] },
  });
}

export const useCreateOrganisationMutation = () => useMembershipChangeMutation(createOrganisation);

export const useSwitchMembershipMutation = () => useMembershipChangeMutation(switchMembership);

export const useLeaveOrganisationMutation = () => useMembershipChangeMutation(leaveOrganisation);
