import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { invalidateTopics } from '../../../api/queryClient';
import { showErrorToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useMarkNotificationReadMutation } from './inboxQueries';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useOpenPath } from './useOpenPath';

/** Registers the device, and opens the item of a tapped push or reminder. */
export function usePushMessages() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const markReadMutation = useMarkNotificationReadMutation();
  const openPath = useOpenPath();
  useDeviceRegistration();

  const handleMessage = useEffectEvent(({ data, isTapped }) => {
    if (!isTapped) {
      invalidateTopics(queryClient, ['notifications']);
    } else if (data.notificationId) {
      // A push carries no path, because a path can disclose sickness to the push provider.
      markReadMutation.mutate(data.notificationId, {
        onSuccess: ({ path }) => openPath(path),
        onError: showErrorToast,
      });
    } else if (data.path) {
      openPath(data.path);
    }
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}
