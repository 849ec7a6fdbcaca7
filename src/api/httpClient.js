import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError } from 'axios';
import { clearTokens, selectTokens, setTokens } from '../store/authSessionSlice';
import { createOfflineError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sends the access token unless the request config has `isPublic`. Rejects with an `ApiError`. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

const formatAuthorization = (tokens) => `Bearer ${tokens.accessToken}`;

export function configureHttpClient({ apiUrl, store }) {
  const getTokens = () => selectTokens(store.getState());
  let pendingRefresh = null;

  async function refreshTokens() {
    const tokens = getTokens();
    // The result is discarded when the user has signed out in the meantime.
    const dispatchIfCurrent = (action) => getTokens() === tokens && store.dispatch(action);
    try {
      const { data } = await httpClient.post(
        '/auth/refresh',
        { refreshToken: tokens.refreshToken },
        { isPublic: true },
      );
      dispatchIfCurrent(setTokens(data));
    } catch (error) {
      if (error.code === 'unauthenticated') dispatchIfCurrent(clearTokens());
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  function prepareRequest(config) {
    if (!onlineManager.isOnline()) throw createOfflineError();
    if (!config.isPublic && getTokens()) config.headers.Authorization = formatAuthorization(getTokens());
    return config;
  }

  async function handleFailure(error) {
    if (!isAxiosError(error)) throw error;
    const { config, response } = error;
    const canRefresh = response?.status === 401 && !config.isPublic && !config.isRetry && getTokens();
    if (!canRefresh) throw toApiError(error);

    // Concurrent requests share one refresh. A request sent before the last refresh only needs resending.
    if (config.headers.Authorization === formatAuthorization(getTokens())) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    return httpClient.request({ ...config, isRetry: true });
  }

  httpClient.defaults.baseURL = apiUrl;
  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();
  httpClient.interceptors.request.use(prepareRequest);
  httpClient.interceptors.response.use(null, handleFailure);
}
