import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** Clock and Leave are tabs for staff and stack screens for managers, so layout follows the navigator. */
export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
