import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchOrganisation, fetchOrganisationOptions, saveOrganisation } from '../api/organisationRequests';

const organisationKeys = { current: ['organisations', 'current'], options: ['organisations', 'options'] };

export function useOrganisationOptionsQuery() {
  return useQuery({
    queryKey: organisationKeys.options,
    queryFn: fetchOrganisationOptions,
    staleTime: Infinity,
  });
}

export function useOrganisationQuery() {
  return useQuery({
    queryKey: organisationKeys.current,
    queryFn: fetchOrganisation,
    meta: { topics: ['organisation', 'rota', 'time'] },
  });
}

export function useSaveOrganisationMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveOrganisation,
    onSuccess: (organisation) => queryClient.setQueryData(organisationKeys.current, organisation),
    meta: { topics: ['organisation'] },
  });
}
