import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { TABS_ROUTE_NAME } from './resolveRoutes';

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

let hasReadLaunchUrl = false;

// The navigator remounts when the membership changes, and must not reopen the link that launched the app.
function readLaunchUrlOnce() {
  if (hasReadLaunchUrl) return null;
  hasReadLaunchUrl = true;
  return Linking.getInitialURL();
}

export function buildLinkingOptions({ initialRouteName, tabRoutes, stackRoutes }) {
  const screens = mapPathsByName(stackRoutes);
  if (tabRoutes.length > 0) screens[TABS_ROUTE_NAME] = { screens: mapPathsByName(tabRoutes) };
  return {
    prefixes: [createURL('')],
    getInitialURL: readLaunchUrlOnce,
    config: { initialRouteName, screens },
  };
}
