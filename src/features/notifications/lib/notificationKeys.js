export const notificationKeys = {
  inbox: ['notifications', 'inbox'],
  unreadCount: ['notifications', 'unreadCount'],
  preferences: ['notifications', 'preferences'],
  permission: ['notifications', 'permission'],
  reminders: ['notifications', 'reminders'],
};
