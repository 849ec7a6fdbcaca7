// A `PushService` with no vendor. server/dev/fakePushSender.js delivers its messages over a socket namespace.
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { showToast } from '../src/components';
import { requestNotificationPermission } from '../src/services/notificationPermission';
import { pushService } from '../src/services/pushService';

// Shift reminders are real notifications on a phone, so the permission and their taps are real there too.
const isPhone = Platform.OS !== 'web';

/** @returns {import('../src/services/pushService').PushService} */
export function createFakePushService(apiUrl) {
  const pushToken = `fake-${Math.random().toString(36).slice(2)}`;
  const socket = io(`${apiUrl}/fake-push`, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    auth: { pushToken },
  });

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    hasPermission: async () => !isPhone || pushService.hasPermission(),

    async register() {
      if (isPhone) await requestNotificationPermission();
      socket.connect();
      return pushToken;
    },

    async unregister() {
      socket.disconnect();
    },

    onMessage(handler) {
      function presentMessage({ title, body, data }) {
        handler({ data, isTapped: false });
        showToast(`Push: ${title}\n${body}`, {
          label: 'Open',
          onPress: () => handler({ data, isTapped: true }),
        });
      }

      socket.on('message', presentMessage);
      const unsubscribeFromDevice = isPhone ? pushService.onMessage(handler) : null;
      return () => {
        unsubscribeFromDevice?.();
        socket.off('message', presentMessage);
      };
    },
  };
}
