import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { eraseQueryCache } from '../api/queryPersistence';
import { authSessionSlice, clearTokens, restoreTokens, selectTokens, setTokens } from './authSessionSlice';
import { clockQueueSlice } from './clockQueueSlice';

/** Creates the store and starts restoring the auth session. Token changes are mirrored to `tokenStorage`. */
export function createStore({ tokenStorage, queryClient }) {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: setTokens,
    effect: (_action, { getState }) => tokenStorage.saveTokens(selectTokens(getState())),
  });
  listeners.startListening({
    actionCreator: clearTokens,
    effect: () => Promise.all([tokenStorage.deleteTokens(), eraseQueryCache(queryClient)]),
  });

  const store = configureStore({
    reducer: combineSlices(authSessionSlice, clockQueueSlice),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().prepend(listeners.middleware),
  });

  tokenStorage
    .loadTokens()
    // An unreadable keystore entry leads to sign-in instead of a permanent splash screen.
    .catch(() => null)
    .then((tokens) => store.dispatch(restoreTokens(tokens)));
  return store;
}
