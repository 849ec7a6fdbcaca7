import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { useMarkAnnouncementsReadMutation } from './announcementQueries';

// An item is viewable when all of it is on screen, or when it covers this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40, minimumViewTime: 600 };

const subscribeToForeground = (listener) => focusManager.subscribe(listener);

/** Marks the announcements that the user sees as read. Spread the result on the feed's list. */
export function useReadTracking() {
  const { mutate: markRead } = useMarkAnnouncementsReadMutation();
  const [viewableUnreadIds, setViewableUnreadIds] = useState([]);
  // The list also reports viewable items while another screen covers it or the app is in the background.
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const canMarkRead = isFocused && isForeground && isOnline;

  useEffect(() => {
    if (canMarkRead && viewableUnreadIds.length > 0) markRead(viewableUnreadIds);
  }, [canMarkRead, markRead, viewableUnreadIds]);

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    setViewableUnreadIds(viewableItems.filter(({ item }) => item.isUnread).map(({ item }) => item.id));
  }, []);

  return { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged };
}
