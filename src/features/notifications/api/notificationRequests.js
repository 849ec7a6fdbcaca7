import { httpClient } from '../../../api/httpClient';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['Notification'][], nextCursor: string | null }>} */
export async function fetchInboxPage(cursor) {
  const { data } = await httpClient.get('/notifications', { params: { cursor } });
  return data;
}

/** @returns {Promise<number>} */
export async function fetchUnreadCount() {
  const { data } = await httpClient.get('/notifications/unread-count');
  return data.unreadCount;
}

/** @returns {Promise<Schemas['Notification']>} */
export async function markNotificationRead(notificationId) {
  const { data } = await httpClient.post(`/notifications/${notificationId}/read`);
  return data;
}

export async function markInboxRead() {
  await httpClient.post('/notifications/read-all');
}

/** @returns {Promise<Schemas['NotificationPreferences']>} */
export async function fetchPreferences() {
  const { data } = await httpClient.get('/notification-preferences');
  return data;
}

/** @param {Schemas['NotificationPreferencesBody']} body */
export async function savePreferences(body) {
  await httpClient.put('/notification-preferences', body);
}

/** @returns {Promise<Schemas['ShiftReminder'][]>} */
export async function fetchShiftReminders() {
  const { data } = await httpClient.get('/shift-reminders');
  return data;
}

/** @param {Schemas['DeviceBody']} body */
export async function registerDevice(body) {
  await httpClient.put('/device', body);
}
