import { useEffect } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { useServices } from '../../../services/ServicesContext';
import { revokeAuthSession } from '../api/sessionRequests';

async function revokeSignedOutSession(tokenStorage) {
  const refreshToken = await tokenStorage.loadUnrevokedToken();
  if (!refreshToken) return;
  await revokeAuthSession(refreshToken);
  await tokenStorage.deleteUnrevokedToken();
}

/** Reports a sign-out to the server, which stops the session's pushes, as soon as the server is reachable. */
export function useSessionRevocation() {
  const { tokenStorage } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    // After a failure the token stays stored, for the next reconnect or launch.
    if (isOnline) revokeSignedOutSession(tokenStorage).catch(() => {});
  }, [isOnline, tokenStorage]);
}
