import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, useState } from 'react';
import { ProfileContext } from '../features/session';
import { useTheme } from '../theme';
import { buildLinkingOptions } from './linking';
import { getStage, resolveRoutes, TABS_ROUTE_NAME } from './resolveRoutes';
import { SessionEffects } from './SessionEffects';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// A link to another record reuses an open screen of the same name. The key discards that screen's state, so
// that a form opened for one record cannot be submitted for the other.
const renderScreenLayout = ({ route, children }) => <Fragment key={route.path}>{children}</Fragment>;

function buildNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/**
 * @param {object} props
 * @param {object | null} props.profile Null when signed out.
 * @param {boolean} props.opensLaunchLink Whether to start at the link that launched the app.
 */
export function AppNavigator({ profile, opensLaunchLink, onReady }) {
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  const routes = useMemo(() => resolveRoutes(profile), [profile]);
  const linking = useMemo(() => buildLinkingOptions(routes), [routes]);

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <ProfileContext value={profile}>
      <NavigationContainer
        linking={linking}
        theme={buildNavigationTheme(theme)}
        initialState={opensLaunchLink ? undefined : { routes: [{ name: routes.initialRouteName }] }}
        onReady={handleReady}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator initialRouteName={routes.initialRouteName} screenOptions={{ headerShown: false }}>
            {routes.tabRoutes.length > 0 && (
              <Stack.Screen name={TABS_ROUTE_NAME}>
                {() => <TabNavigator routes={routes.tabRoutes} initialRouteName={routes.initialTabName} />}
              </Stack.Screen>
            )}
            {routes.stackRoutes.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} layout={renderScreenLayout} />
            ))}
          </Stack.Navigator>
          {isReady && <SessionEffects stage={getStage(profile)} />}
        </BottomSheetModalProvider>
      </NavigationContainer>
    </ProfileContext>
  );
}
