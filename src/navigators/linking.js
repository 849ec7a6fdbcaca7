import { createURL } from 'expo-linking';
import { TABS_ROUTE_NAME } from './resolveRoutes';

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export function buildLinkingOptions({ initialRouteName, tabRoutes, stackRoutes }) {
  const screens = mapPathsByName(stackRoutes);
  if (tabRoutes.length > 0) screens[TABS_ROUTE_NAME] = { screens: mapPathsByName(tabRoutes) };
  return { prefixes: [createURL('')], config: { initialRouteName, screens } };
}
