import { useNavigation } from '@react-navigation/native';

/** Whether the user may open the stack route `routeName`. Routes that they may not open are not registered. */
export function useCanOpenRoute(routeName) {
  const navigation = useNavigation();
  const stackNavigation = navigation.getParent() ?? navigation;
  return stackNavigation.getState().routeNames.includes(routeName);
}
