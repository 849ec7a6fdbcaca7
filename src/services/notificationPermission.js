import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** The ids of the Android channels. `updates` is also the `defaultChannel` in app.json. */
export const CHANNEL_IDS = { updates: 'updates', reminders: 'reminders' };

async function createAndroidChannels() {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.updates, {
    name: 'Rota and team updates',
    importance,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.reminders, {
    name: 'Shift reminders',
    importance,
  });
}

async function requestUndeterminedPermission() {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

let pendingRequest = null;

/** Resolves to whether notifications are allowed. Concurrent callers share one system prompt. */
export function requestNotificationPermission() {
  pendingRequest ??= requestUndeterminedPermission().finally(() => {
    pendingRequest = null;
  });
  return pendingRequest;
}

/** Resolves to whether notifications are allowed. It never prompts, but waits for a prompt that is open. */
export async function hasNotificationPermission() {
  return pendingRequest ?? (await Notifications.getPermissionsAsync()).granted;
}
