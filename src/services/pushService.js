import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { hasNotificationPermission, requestNotificationPermission } from './notificationPermission';

/**
 * @typedef {object} PushMessage
 * @property {{ notificationId?: string, path?: string }} data A push has `notificationId`; a reminder has `path`.
 * @property {boolean} isTapped False when the message has only arrived, with the app in the foreground.
 *
 * @typedef {object} PushService
 * @property {'ios' | 'android'} platform
 * @property {() => Promise<string | null>} register Resolves to the device token, or null without permission.
 * @property {() => Promise<void>} unregister Invalidates the device token.
 * @property {() => Promise<boolean>} hasPermission
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Returns the function that unsubscribes.
 */

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const getData = (notification) => notification.request.content.data ?? {};

/** @type {PushService} */
export const pushService = {
  platform: Platform.OS,
  hasPermission: hasNotificationPermission,

  async register() {
    if (!(await requestNotificationPermission())) return null;
    const { data: pushToken } = await Notifications.getDevicePushTokenAsync();
    return pushToken;
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onMessage(handler) {
    function reportTap({ notification }) {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      handler({ data: getData(notification), isTapped: true });
    }

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler({ data: getData(notification), isTapped: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    // The tap that launched the app precedes the subscription.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
