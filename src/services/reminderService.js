import * as Notifications from 'expo-notifications';
import { CHANNEL_IDS, hasNotificationPermission } from './notificationPermission';

function scheduleReminder({ remindAt, title, body, path }) {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(remindAt),
      channelId: CHANNEL_IDS.reminders,
    },
  });
}

async function rescheduleReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!(await hasNotificationPermission())) return;
  for (const reminder of reminders) {
    if (Date.parse(reminder.remindAt) > Date.now()) await scheduleReminder(reminder);
  }
}

let previousUpdate = Promise.resolve();

export const reminderService = {
  /**
   * Replaces all scheduled reminders. Calls run in order, so a sign-out also cancels reminders that an earlier
   * call is still scheduling.
   *
   * @param {import('../api/schema').components['schemas']['ShiftReminder'][]} reminders
   */
  replaceReminders(reminders) {
    const update = previousUpdate.then(() => rescheduleReminders(reminders));
    previousUpdate = update.catch(() => {});
    return update;
  },
};
