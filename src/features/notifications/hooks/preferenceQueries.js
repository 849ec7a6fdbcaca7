import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../services/ServicesContext';
import { fetchPreferences, savePreferences } from '../api/notificationRequests';
import { notificationKeys } from '../lib/notificationKeys';

// The query has no topic, because a refetch between two queued saves would undo the second on screen.
export const usePreferencesQuery = () =>
  useQuery({ queryKey: notificationKeys.preferences, queryFn: fetchPreferences });

/** Updates the cache optimistically. The shared scope sends rapid changes in order. */
export function useSavePreferencesMutation() {
  const queryClient = useQueryClient();
  const queryKey = notificationKeys.preferences;

  return useMutation({
    mutationFn: savePreferences,
    scope: { id: 'notificationPreferences' },
    meta: { topics: ['notifications'] },
    onMutate(preferences) {
      queryClient.cancelQueries({ queryKey });
      const previousPreferences = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, preferences);
      return previousPreferences;
    },
    onError(_error, _preferences, previousPreferences) {
      queryClient.setQueryData(queryKey, previousPreferences);
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** Whether the system allows notifications. It is read again when the user returns from the system settings. */
export function useNotificationPermissionQuery() {
  const { push } = useServices();
  return useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => push.hasPermission(),
    staleTime: 0,
  });
}
