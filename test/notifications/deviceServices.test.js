import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushService } from '../../src/services/pushService';
import { reminderService } from '../../src/services/reminderService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));

const data = { notificationId: 'notification-1' };
const notification = { request: { content: { data } } };
const reminder = { remindAt: '2027-01-13T08:00:00.000Z', title: 'Title', body: 'Body', path: '/shifts/1' };

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

function mockPermissionPrompt(granted) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

describe('pushService', () => {
  it.each([
    [true, 'device-token'],
    [false, null],
  ])('maps a prompt answered %s to the token %s', async (granted, expectedToken) => {
    mockPermissionPrompt(granted);

    expect(await pushService.register()).toBe(expectedToken);
  });

  it('creates notification channels only on Android', async () => {
    await pushService.register();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ['updates', 'reminders'] : []);
  });

  it('waits for an open prompt before it reports the permission', async () => {
    mockPermissionPrompt(true);
    pushService.register();

    expect(await pushService.hasPermission()).toBe(true);
  });

  it('distinguishes a received message from a tapped one', () => {
    const handler = jest.fn();
    pushService.onMessage(handler);

    Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

    expect(handler.mock.calls.flat()).toEqual([
      { data, isTapped: false },
      { data, isTapped: true },
    ]);
  });

  it('reports and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification });
    const handler = jest.fn();

    pushService.onMessage(handler);

    expect(handler).toHaveBeenCalledWith({ data, isTapped: true });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('reminderService', () => {
  let scheduledRequests;

  beforeEach(() => {
    scheduledRequests = [];
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
      scheduledRequests.push(request),
    );
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
      scheduledRequests.splice(0),
    );
  });

  it('schedules only future reminders', async () => {
    await reminderService.replaceReminders([{ ...reminder, remindAt: '2027-01-12T09:00:00.000Z' }, reminder]);

    expect(scheduledRequests).toMatchObject([
      {
        content: { title: 'Title', data: { path: '/shifts/1' } },
        trigger: { type: 'date', date: new Date(reminder.remindAt) },
      },
    ]);
  });

  it('cancels the reminders of a call that is still in progress', async () => {
    await Promise.all([
      reminderService.replaceReminders([reminder, reminder]),
      reminderService.replaceReminders([]),
    ]);

    expect(scheduledRequests).toEqual([]);
  });

  it('schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await reminderService.replaceReminders([reminder]);

    expect(scheduledRequests).toEqual([]);
  });
});
