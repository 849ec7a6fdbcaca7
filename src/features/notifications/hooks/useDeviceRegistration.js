import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { useIsOnline } from '../../../api/connectivity';
import { useServices } from '../../../services/ServicesContext';
import { selectIsSignedIn } from '../../../store/authSessionSlice';
import { registerDevice } from '../api/notificationRequests';
import { useNotificationPermissionQuery } from './preferenceQueries';

/**
 * Registers the push token at each launch. After a refusal or failure the app works without push, and retries
 * when the connection returns or the permission is granted.
 */
export function useDeviceRegistration() {
  const { push } = useServices();
  const store = useStore();
  const {
    mutate: registerPushToken,
    data: pushToken,
    isError,
  } = useMutation({
    async mutationFn() {
      const token = await push.register();
      if (token) await registerDevice({ pushToken: token, platform: push.platform });
      return token;
    },
  });

  useEffect(() => {
    registerPushToken();
    return () => {
      // An offline sign-out does not reach the server, so the phone invalidates its token too.
      if (!selectIsSignedIn(store.getState())) push.unregister().catch(() => {});
    };
  }, [push, registerPushToken, store]);

  const isOnline = useIsOnline();
  const { data: hasPermission } = useNotificationPermissionQuery();
  const retryRegistration = useEffectEvent(() => {
    if (isError || pushToken === null) registerPushToken();
  });

  useEffect(() => {
    if (isOnline && hasPermission) retryRegistration();
  }, [isOnline, hasPermission]);
}
