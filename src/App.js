import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { subscribeToDeviceState } from './api/connectivity';
import { configureHttpClient } from './api/httpClient';
import { createQueryClient } from './api/queryClient';
import { createPersistOptions } from './api/queryPersistence';
import { ErrorBoundary, ToastHost } from './components';
import { RootNavigator } from './navigators/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { selectIsAuthSessionRestored } from './store/authSessionSlice';
import { createStore } from './store/createStore';
import { FONT_SOURCES } from './theme';

SplashScreen.preventAutoHideAsync();

function createClients({ apiUrl, tokenStorage }) {
  const queryClient = createQueryClient();
  const store = createStore({ tokenStorage, queryClient });
  configureHttpClient({ apiUrl, store });
  return { queryClient, store, persistOptions: createPersistOptions() };
}

/** Keeps the splash screen up until the fonts, tokens and cached data are read from the phone. */
function StartupGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isAuthSessionRestored = useSelector(selectIsAuthSessionRestored);
  const isRestoringCache = useIsRestoring();
  const isReady = (areFontsLoaded || Boolean(fontError)) && isAuthSessionRestored && !isRestoringCache;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}

export function App({ services }) {
  const [{ queryClient, store, persistOptions }] = useState(() => createClients(services));
  useEffect(() => subscribeToDeviceState(), []);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <StartupGate>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </StartupGate>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
