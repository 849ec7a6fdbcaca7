import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useIsOnline } from '../../../api/connectivity';
import { useServices } from '../../../services/ServicesContext';
import { selectTokens } from '../../../store/authSessionSlice';
import { connectLiveUpdates } from '../lib/connectLiveUpdates';

export function useLiveUpdates() {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const store = useStore();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const getAccessToken = () => selectTokens(store.getState())?.accessToken;
    return connectLiveUpdates({ apiUrl, queryClient, getAccessToken });
  }, [apiUrl, isOnline, queryClient, store]);
}
