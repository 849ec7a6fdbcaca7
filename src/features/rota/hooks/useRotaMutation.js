import { useMutation, useQueryClient } from '@tanstack/react-query';
import { rotaKeys } from '../lib/rotaKeys';

/** A mutation whose response has the changed `rotaWeek`, which replaces the cached one. */
export function useRotaMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn,
    meta: { topics: ['rota'] },
    onSuccess: ({ rotaWeek }) => queryClient.setQueryData(rotaKeys.getWeek(rotaWeek), rotaWeek),
  });
}
